from datetime import timedelta

import pytest

from tests.support.api import get_error, list_items
from tests.support.callbacks import format_future_time, post_callback
from tests.support.factories import create_conversation


@pytest.fixture
async def callback_path(agent_client, conversation_id):
    return f"/callbacks/{(await post_callback(agent_client, conversation_id)).json()['id']}"


async def test_pages_are_ordered_by_due_time(context, business_number, agent_client):
    for hour_count in range(55, 0, -1):
        conversation = await create_conversation(context, business_number)
        due_at = format_future_time(hours=hour_count)
        await post_callback(agent_client, conversation.id, dueAt=due_at, note=str(hour_count))

    callbacks = await list_items(agent_client, "/callbacks")

    assert [int(callback["note"]) for callback in callbacks] == list(range(1, 56))


async def test_overdue_callback_stays_listed(agent_client, callback_path, clock):
    clock.shift(timedelta(days=30))

    callbacks = await list_items(agent_client, "/callbacks", doneSince=format_future_time())

    assert len(callbacks) == 1


@pytest.mark.parametrize(("status", "expected_count"), [("done", 1), ("cancelled", 0)])
async def test_done_callback_is_listed_and_cancelled_is_not(
    agent_client, callback_path, status, expected_count
):
    await agent_client.patch(callback_path, json={"status": status})

    callbacks = await list_items(agent_client, "/callbacks", doneSince=format_future_time())
    assert len(callbacks) == expected_count


async def test_done_callback_names_who_completed_it(colleague, colleague_client, callback_path):
    response = await colleague_client.patch(callback_path, json={"status": "done"})

    assert response.json()["completedById"] == str(colleague.id)


async def test_past_time_is_refused(agent_client, conversation_id):
    response = await post_callback(
        agent_client, conversation_id, dueAt=format_future_time(hours=-1)
    )

    assert get_error(response) == (422, "callback_in_past")


async def test_note_of_an_overdue_callback_can_be_edited(agent_client, callback_path, clock):
    [callback] = await list_items(agent_client, "/callbacks")
    clock.shift(timedelta(days=1))

    response = await agent_client.patch(
        callback_path, json={"dueAt": callback["dueAt"], "note": "No answer"}
    )

    assert response.json()["note"] == "No answer"


async def test_second_open_callback_is_refused(agent_client, conversation_id, callback_path):
    response = await post_callback(agent_client, conversation_id)

    assert get_error(response) == (409, "callback_already_booked")


async def test_null_removes_the_assignee(agent, agent_client, callback_path):
    await agent_client.patch(callback_path, json={"assigneeId": str(agent.id)})

    response = await agent_client.patch(callback_path, json={"assigneeId": None})

    assert response.json()["assigneeId"] is None
