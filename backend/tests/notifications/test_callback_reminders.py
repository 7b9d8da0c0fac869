from datetime import timedelta

import pytest

from tests.support.callbacks import format_future_time, post_callback


@pytest.fixture
async def callback_path(deliver_pushes, agent_client, colleague, conversation_id):
    """The colleague's callback, due in one hour."""
    response = await post_callback(agent_client, conversation_id, assigneeId=str(colleague.id))
    return f"/callbacks/{response.json()['id']}"


async def test_assignee_is_notified_once_when_due(
    deliver_pushes, agent_client, callback_path, clock
):
    await agent_client.patch(callback_path, json={"note": "About the invoice"})

    clock.shift(timedelta(minutes=61))

    assert await deliver_pushes() == ["colleague"]


async def test_moved_callback_is_not_reported_at_its_old_time(
    deliver_pushes, agent_client, callback_path, clock
):
    await agent_client.patch(callback_path, json={"dueAt": format_future_time(hours=3)})

    clock.shift(timedelta(minutes=61))

    assert await deliver_pushes() == []


async def test_cancelled_callback_is_not_reported(
    deliver_pushes, agent_client, callback_path, clock
):
    await agent_client.patch(callback_path, json={"status": "cancelled"})

    clock.shift(timedelta(minutes=61))

    assert await deliver_pushes() == []
