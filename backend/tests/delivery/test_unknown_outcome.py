from datetime import timedelta

import pytest

from crewline.delivery.tasks import fail_unconfirmed_messages
from tests.support.api import post_message


@pytest.fixture(autouse=True)
async def lost_response(frozen_clock, simulator, whatsapp_number, reply_id, run_jobs):
    simulator.lose_next_response(whatsapp_number)
    await run_jobs()


@pytest.fixture
def advance_time(context, frozen_clock, run_jobs):
    async def shift_clock_and_run_tasks(duration):
        frozen_clock.shift(duration)
        await fail_unconfirmed_messages(context)
        await run_jobs()

    return shift_clock_and_run_tasks


async def test_reply_is_never_sent_again(simulator, customer, advance_time):
    await advance_time(timedelta(hours=1))

    assert simulator.list_received_texts(customer) == ["First"]


async def test_reply_stays_queued_for_two_minutes(get_reply_state, advance_time):
    await advance_time(timedelta(seconds=119))

    assert await get_reply_state() == ("queued", None)


async def test_reply_fails_as_unconfirmed_after_two_minutes(get_reply_state, advance_time):
    await advance_time(timedelta(minutes=2))

    assert await get_reply_state() == ("failed", "delivery_unconfirmed")


async def test_late_status_advances_an_unconfirmed_reply(simulator, get_reply_state, advance_time):
    await advance_time(timedelta(minutes=2))

    await simulator.flush_webhooks(status="sent")

    assert await get_reply_state() == ("sent", None)


async def test_status_releases_the_next_reply(
    simulator, customer, agent_client, conversation_id, run_jobs
):
    await post_message(agent_client, conversation_id, "Second")
    await run_jobs()

    await simulator.flush_webhooks()
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First", "Second"]
