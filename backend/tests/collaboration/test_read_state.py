from tests.support.api import get_conversation


async def test_opening_the_thread_marks_the_message_read_on_whatsapp(
    agent_client, conversation_id, send_customer_text, run_jobs
):
    message = await send_customer_text("Are you there?")

    await agent_client.post(f"/conversations/{conversation_id}/read")
    await run_jobs()

    assert message.is_read


async def test_message_that_arrives_after_reading_stays_unread_on_whatsapp(
    agent_client, conversation_id, send_customer_text, run_jobs
):
    await agent_client.post(f"/conversations/{conversation_id}/read")

    message = await send_customer_text("Are you there?")
    await run_jobs()

    assert not message.is_read


async def test_marking_as_unread_shows_for_colleagues(
    agent_client, colleague_client, conversation_id
):
    await agent_client.post(f"/conversations/{conversation_id}/read")

    await agent_client.post(f"/conversations/{conversation_id}/unread")

    assert (await get_conversation(colleague_client, conversation_id))["unreadCount"] == 1
