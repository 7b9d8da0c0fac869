from itertools import permutations

import pytest

from dev.simulator.payloads import build_number_entry, build_status_item
from tests.support.api import get_conversation
from tests.support.queries import list_event_data


@pytest.mark.parametrize("statuses", list(permutations(["sent", "delivered", "read"])))
async def test_highest_status_wins_in_any_order(post_status, get_reply_state, statuses):
    for status in statuses:
        await post_status(status)

    assert await get_reply_state() == ("read", None)


async def test_failure_after_acceptance_keeps_its_reason(
    simulator, whatsapp_number, get_reply_state, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131026)
    await run_jobs()

    await simulator.flush_webhooks()

    assert await get_reply_state() == ("failed", "recipient_unreachable")


async def test_late_sent_does_not_clear_a_failure(post_status, get_reply_state):
    await post_status("failed", error_code=131026)

    await post_status("sent")

    assert await get_reply_state() == ("failed", "recipient_unreachable")


async def test_status_that_overtakes_the_send_response_is_applied(
    context, simulator, get_reply_state, run_jobs
):
    async def deliver_status_first(_response):
        await simulator.flush_webhooks(status="delivered")

    context.providers.whatsapp.http_client.event_hooks = {"response": [deliver_status_first]}

    await run_jobs()

    assert await get_reply_state() == ("delivered", None)


async def test_repeated_status_records_one_event(context, post_status):
    await post_status("delivered")
    await post_status("delivered")

    assert len(await list_event_data(context, "message.status")) == 1


async def test_repeated_failure_of_an_earlier_attempt_is_ignored(
    agent_client, reply_id, post_status, get_reply_state
):
    await post_status("failed", error_code=131026)
    await agent_client.post(f"/messages/{reply_id}/retry")

    await post_status("failed", error_code=131026)

    assert await get_reply_state() == ("queued", None)


async def test_status_without_callback_data_or_profile_is_applied(
    simulator, whatsapp_number, customer, get_reply_state, run_jobs
):
    await run_jobs()
    [received] = simulator.list_received_messages(customer)
    item = build_status_item(customer, received.id, "delivered")
    contact = {"wa_id": customer.wa_id, "user_id": customer.id}

    await simulator.post_entry(
        build_number_entry(whatsapp_number, statuses=[item], contacts=[contact])
    )

    assert await get_reply_state() == ("delivered", None)


async def test_status_updates_the_preview(agent_client, conversation_id, post_status):
    await post_status("read")

    conversation = await get_conversation(agent_client, conversation_id)
    assert conversation["lastMessage"]["status"] == "read"
