from tests.support.api import (
    assign_conversation,
    get_conversation,
    list_messages,
    set_conversation_status,
)


async def list_activities(client, conversation_id):
    messages = await list_messages(client, conversation_id)
    return [message["activity"] for message in messages if message["kind"] == "activity"]


async def test_assignment_names_the_actor_and_the_assignee(
    agent, agent_client, colleague, conversation_id
):
    await assign_conversation(agent_client, conversation_id, colleague)

    assert await list_activities(agent_client, conversation_id) == [
        {"type": "assigned", "actorId": str(agent.id), "assigneeId": str(colleague.id)}
    ]


async def test_only_closing_and_reopening_add_a_status_line(agent_client, conversation_id):
    for status in ("open", "closed", "closed", "open"):
        await set_conversation_status(agent_client, conversation_id, status)

    activities = await list_activities(agent_client, conversation_id)
    assert [activity["type"] for activity in activities] == ["closed", "reopened"]


async def test_activity_does_not_replace_the_preview(agent_client, conversation_id):
    await set_conversation_status(agent_client, conversation_id, "closed")

    conversation = await get_conversation(agent_client, conversation_id)
    assert conversation["lastMessage"]["body"] == "My boiler is leaking"
