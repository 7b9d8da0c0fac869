from tests.support.api import assign_conversation, get_error, list_conversation_ids
from tests.support.factories import update_entity


async def test_self_assignment_adds_to_assigned_to_me(agent_client, agent, conversation_id):
    await assign_conversation(agent_client, conversation_id, agent)

    assert await list_conversation_ids(agent_client, "assignedToMe") == [conversation_id]


async def test_assignment_changes_status_new_to_open(agent_client, colleague, conversation_id):
    response = await assign_conversation(agent_client, conversation_id, colleague)

    assert response.json()["status"] == "open"


async def test_unassigned_conversation_returns_to_new(agent_client, agent, conversation_id):
    await assign_conversation(agent_client, conversation_id, agent)

    await assign_conversation(agent_client, conversation_id, None)

    assert await list_conversation_ids(agent_client, "new") == [conversation_id]


async def test_user_of_another_organisation_cannot_be_assigned(
    agent_client, other_org_admin, conversation_id
):
    response = await assign_conversation(agent_client, conversation_id, other_org_admin)

    assert get_error(response) == (404, "not_found")


async def test_deactivated_user_cannot_be_assigned(
    context, agent_client, colleague, conversation_id
):
    await update_entity(context, colleague, is_active=False)

    response = await assign_conversation(agent_client, conversation_id, colleague)

    assert get_error(response) == (404, "not_found")
