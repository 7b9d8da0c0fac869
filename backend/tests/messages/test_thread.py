from tests.support.api import get_error, list_messages
from tests.support.factories import create_conversation


async def test_pages_cover_the_thread_in_arrival_order(
    agent_client, conversation_id, send_customer_text
):
    bodies = [f"Message {index}" for index in range(55)]
    for body in bodies:
        await send_customer_text(body)

    messages = await list_messages(agent_client, conversation_id)

    assert [message["body"] for message in messages[1:]] == bodies


async def test_conversation_without_messages_has_an_empty_thread(
    context, business_number, agent_client
):
    conversation = await create_conversation(context, business_number)

    assert await list_messages(agent_client, conversation.id) == []


async def test_thread_of_another_organisation_is_not_found(other_org_client, conversation_id):
    response = await other_org_client.get(f"/conversations/{conversation_id}/messages")

    assert get_error(response) == (404, "not_found")
