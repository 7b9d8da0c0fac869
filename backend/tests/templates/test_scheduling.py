from datetime import timedelta
from uuid import uuid4

import pytest

from crewline.core.clock import get_current_time
from tests.support.api import get_error, list_items, post_message

DELAY = timedelta(minutes=5)


@pytest.fixture
def schedule_path(conversation_id):
    return f"/conversations/{conversation_id}/scheduled-messages"


@pytest.fixture
def schedule_message(agent_client, schedule_path, template):
    message_id = str(uuid4())

    async def post_request(delay=DELAY):
        request_body = {
            "id": message_id,
            "templateId": template["id"],
            "variables": {"1": "Anna"},
            "scheduledAt": (get_current_time() + delay).isoformat(),
        }
        return await agent_client.post(schedule_path, json=request_body)

    return post_request


async def test_repeated_request_schedules_once(agent_client, schedule_path, schedule_message):
    await schedule_message()
    await schedule_message()

    items = await list_items(agent_client, schedule_path)
    assert [item["body"] for item in items] == ["Hi Anna, see you tomorrow."]


async def test_message_is_sent_at_its_time(simulator, customer, schedule_message, clock, run_jobs):
    await schedule_message()

    clock.shift(DELAY)
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Hi Anna, see you tomorrow."]


async def test_reply_does_not_wait_for_a_scheduled_message(
    simulator, customer, agent_client, conversation_id, schedule_message, run_jobs
):
    await schedule_message()

    await post_message(agent_client, conversation_id, "Right away")
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Right away"]


async def test_cancelled_message_is_not_sent(
    simulator, customer, colleague_client, schedule_message, clock, run_jobs
):
    message_id = (await schedule_message()).json()["id"]

    await colleague_client.delete(f"/scheduled-messages/{message_id}")
    clock.shift(DELAY)
    await run_jobs()

    assert simulator.list_received_texts(customer) == []


async def test_sent_message_cannot_be_cancelled(agent_client, schedule_message, clock, run_jobs):
    message_id = (await schedule_message()).json()["id"]
    clock.shift(DELAY)
    await run_jobs()

    response = await agent_client.delete(f"/scheduled-messages/{message_id}")

    assert get_error(response) == (404, "not_found")


async def test_past_time_is_refused(schedule_message):
    assert get_error(await schedule_message(-DELAY)) == (422, "invalid_schedule_time")


@pytest.mark.parametrize(("day_count", "expected_status"), [(366, 200), (367, 422)])
async def test_time_is_at_most_366_days_ahead(schedule_message, day_count, expected_status):
    assert (await schedule_message(timedelta(days=day_count))).status_code == expected_status
