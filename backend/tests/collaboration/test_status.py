from tests.support.api import (
    assign_conversation,
    get_conversation,
    list_conversation_ids,
    set_conversation_status,
)


async def test_closing_adds_to_closed(agent_client, conversation_id):
    await set_conversation_status(agent_client, conversation_id, "closed")

    assert await list_conversation_ids(agent_client, "closed") == [conversation_id]


async def test_reopening_without_assignee_adds_to_new(agent_client, conversation_id):
    await set_conversation_status(agent_client, conversation_id, "closed")

    await set_conversation_status(agent_client, conversation_id, "open")

    assert await list_conversation_ids(agent_client, "new") == [conversation_id]


async def test_inbound_message_reopens_for_the_same_assignee(
    agent_client, agent, conversation_id, send_customer_text
):
    await assign_conversation(agent_client, conversation_id, agent)
    await set_conversation_status(agent_client, conversation_id, "closed")

    await send_customer_text("It leaks again")

    assert await list_conversation_ids(agent_client, "assignedToMe") == [conversation_id]


async def test_change_increments_the_version(agent_client, conversation_id):
    previous_version = (await get_conversation(agent_client, conversation_id))["version"]

    response = await set_conversation_status(agent_client, conversation_id, "closed")

    assert response.json()["version"] == previous_version + 1
