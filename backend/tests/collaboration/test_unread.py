from tests.support.api import get_conversation


async def test_each_inbound_message_counts_as_unread(
    agent_client, conversation_id, send_customer_text
):
    await send_customer_text("Are you there?")

    assert (await get_conversation(agent_client, conversation_id))["unreadCount"] == 2


async def test_reading_clears_the_count_for_colleagues(
    agent_client, colleague_client, conversation_id
):
    await agent_client.post(f"/conversations/{conversation_id}/read")

    assert (await get_conversation(colleague_client, conversation_id))["unreadCount"] == 0
