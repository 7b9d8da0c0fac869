from datetime import timedelta
from unittest.mock import patch

from tests.support.api import get_conversation, get_error, list_conversation_ids, post_message
from tests.support.attachments import upload_attachment


async def post_mention(client, conversation_id, user):
    return await post_message(client, conversation_id, kind="note", mentionedUserIds=[str(user.id)])


async def test_note_and_its_attachment_cause_no_request_to_whatsapp(
    context, agent_client, conversation_id, run_jobs
):
    attachment_id = await upload_attachment(agent_client)

    with patch.object(context.providers.whatsapp.http_client, "send") as send:
        response = await post_message(
            agent_client, conversation_id, kind="note", attachmentId=attachment_id
        )
        await run_jobs()

    assert (response.status_code, send.call_count) == (200, 0)


async def test_reply_after_a_note_is_delivered_alone(
    agent_client, conversation_id, simulator, customer, run_jobs
):
    await post_message(agent_client, conversation_id, "Check the contract", kind="note")
    await post_message(agent_client, conversation_id, "On our way")

    await run_jobs()

    assert simulator.list_received_texts(customer) == ["On our way"]


async def test_note_cannot_be_queued_by_a_retry(agent_client, conversation_id):
    note = (await post_message(agent_client, conversation_id, kind="note")).json()

    response = await agent_client.post(f"/messages/{note['id']}/retry")

    assert get_error(response) == (409, "message_not_failed")


async def test_note_is_accepted_after_the_window_closes(agent_client, conversation_id, clock):
    clock.shift(timedelta(hours=25))

    assert (await post_message(agent_client, conversation_id, kind="note")).status_code == 200


async def test_note_does_not_assign_the_conversation(agent_client, conversation_id):
    await post_message(agent_client, conversation_id, kind="note")

    assert (await get_conversation(agent_client, conversation_id))["assigneeId"] is None


async def test_blank_note_is_refused(agent_client, conversation_id):
    response = await post_message(agent_client, conversation_id, " ", kind="note")

    assert get_error(response) == (422, "invalid_request")


async def test_mention_adds_the_conversation_to_mentions(
    agent_client, colleague, colleague_client, conversation_id
):
    await post_mention(agent_client, conversation_id, colleague)

    assert await list_conversation_ids(colleague_client, "mentions") == [conversation_id]


async def test_mention_is_read_when_that_user_opens_the_thread(
    agent_client, colleague, colleague_client, conversation_id
):
    await post_mention(agent_client, conversation_id, colleague)

    response = await colleague_client.post(f"/conversations/{conversation_id}/read")

    assert response.json()["unreadMentionUserIds"] == []
    assert await list_conversation_ids(colleague_client, "mentions") == []


async def test_mention_stays_unread_when_another_user_opens_the_thread(
    agent_client, colleague, colleague_client, conversation_id
):
    await post_mention(agent_client, conversation_id, colleague)

    await agent_client.post(f"/conversations/{conversation_id}/read")

    assert await list_conversation_ids(colleague_client, "mentions") == [conversation_id]


async def test_mentioned_user_receives_an_event(
    agent_client, colleague, colleague_client, conversation_id, open_socket
):
    socket = await open_socket(colleague_client)
    await socket.receive_frame("sync.ready")

    note = (await post_mention(agent_client, conversation_id, colleague)).json()

    assert (await socket.receive_frame("mention.new"))["data"]["messageId"] == note["id"]


async def test_user_of_another_organisation_cannot_be_mentioned(
    agent_client, other_org_admin, conversation_id
):
    assert (await post_mention(agent_client, conversation_id, other_org_admin)).status_code == 404
