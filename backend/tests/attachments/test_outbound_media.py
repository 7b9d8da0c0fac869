from datetime import timedelta
from unittest.mock import patch

import httpx
import pytest

from tests.support.api import get_error, get_message, post_message
from tests.support.attachments import PDF_BYTES, upload_attachment


@pytest.fixture
async def document(agent_client, conversation_id):
    """A queued message with a PDF and the caption "The manual"."""
    attachment_id = await upload_attachment(
        agent_client, PDF_BYTES, kind="document", filename="Manual.pdf"
    )
    response = await post_message(
        agent_client, conversation_id, "The manual", kind="media", attachmentId=attachment_id
    )
    return response.json()


def list_sent_messages(simulator):
    return [item for item in simulator.state.messages.values() if item.sender == "business"]


async def test_customer_receives_the_file(document, simulator, run_jobs):
    await run_jobs()

    [received] = list_sent_messages(simulator)
    assert simulator.state.media[received.media_id].data == PDF_BYTES


async def test_document_is_sent_by_id_with_its_name_and_caption(document, simulator, run_jobs):
    await run_jobs()

    [received] = list_sent_messages(simulator)
    assert received.content == {
        "id": received.media_id,
        "filename": "Manual.pdf",
        "caption": "The manual",
    }


async def test_later_text_waits_for_the_upload(
    document, agent_client, conversation_id, simulator, customer, run_jobs
):
    await post_message(agent_client, conversation_id, "See page 3")

    await run_jobs()

    assert simulator.list_received_texts(customer) == ["The manual", "See page 3"]


async def test_upload_without_a_response_is_repeated(
    document, context, simulator, customer, run_jobs, clock
):
    http_client = context.providers.whatsapp.http_client
    with patch.object(http_client, "request", side_effect=httpx.ReadTimeout("timeout")):
        await run_jobs()

    clock.shift(timedelta(seconds=30))
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["The manual"]


async def test_refused_upload_fails_the_message(
    document, agent_client, conversation_id, simulator, whatsapp_account, run_jobs
):
    simulator.revoke_token(whatsapp_account)

    await run_jobs()

    message = await get_message(agent_client, conversation_id, document["id"])
    assert (message["status"], message["errorCode"]) == ("failed", "number_unavailable")


async def test_attachment_of_another_organisation_is_not_found(
    agent_client, other_org_client, conversation_id
):
    attachment_id = await upload_attachment(other_org_client)

    response = await post_message(
        agent_client, conversation_id, kind="media", attachmentId=attachment_id
    )

    assert response.status_code == 404


async def test_attachment_of_a_note_cannot_be_sent(agent_client, conversation_id):
    attachment_id = await upload_attachment(agent_client)
    await post_message(agent_client, conversation_id, kind="note", attachmentId=attachment_id)

    response = await post_message(
        agent_client, conversation_id, kind="media", attachmentId=attachment_id
    )

    assert get_error(response) == (409, "conflict")


async def test_caption_on_audio_is_refused(agent_client, conversation_id):
    attachment_id = await upload_attachment(agent_client, kind="audio", filename="noise.mp3")

    response = await post_message(
        agent_client, conversation_id, "Listen", kind="media", attachmentId=attachment_id
    )

    assert get_error(response) == (422, "invalid_request")
