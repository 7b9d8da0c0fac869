from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from crewline.broadcasts.jobs import StartBroadcastJob, UploadBroadcastMediaJob
from crewline.broadcasts.tasks import start_broadcast, upload_broadcast_media
from crewline.conversations.models import ConversationStatus
from crewline.core.clock import get_current_time
from tests.support.api import get_conversation, get_error, list_items
from tests.support.factories import create_conversation, create_number, update_entity
from tests.support.templates import DOCUMENT_HEADER, build_body, upload_pdf

DELAY = timedelta(minutes=5)


async def test_contact_name_has_a_fallback(
    add_recipient, post_broadcast, run_jobs, list_sent_texts
):
    await add_recipient(name="Ana")
    await add_recipient(name=None)

    await post_broadcast()
    await run_jobs()

    assert list_sent_texts() == ["Hi Ana, see you tomorrow.", "Hi there, see you tomorrow."]


async def test_only_chosen_conversations_receive_it(
    add_recipient, post_broadcast, run_jobs, list_sent_texts
):
    chosen = await add_recipient(name="Ana")
    await add_recipient(name="Bram")

    await post_broadcast(labelId=None, conversationIds=[str(chosen.id)] * 2)
    await run_jobs()

    assert list_sent_texts() == ["Hi Ana, see you tomorrow."]


async def test_preview_counts_the_skipped_contacts(agent_client, add_recipient, template, label):
    await add_recipient()
    await add_recipient(is_opted_out=True)
    await add_recipient(phone_e164=None)

    response = await agent_client.post(
        "/broadcasts/preview", json={"templateId": template["id"], "labelId": str(label.id)}
    )

    assert response.json() == {"receivingCount": 1, "skippedCount": 2, "optedOutCount": 1}


async def test_opted_out_contact_is_reported_as_skipped(
    agent_client, add_recipient, post_broadcast, get_broadcast, run_jobs
):
    await add_recipient(is_opted_out=True)

    await post_broadcast()
    await run_jobs()

    broadcast = await get_broadcast()
    [recipient] = await list_items(agent_client, f"/broadcasts/{broadcast['id']}/recipients")
    assert (broadcast["status"], broadcast["skippedCount"]) == ("done", 1)
    assert recipient["skipReason"] == "opted_out"


async def test_audience_is_evaluated_at_send_time(
    context, add_recipient, post_broadcast, clock, run_jobs, list_sent_texts
):
    conversation = await add_recipient(name="Ana")
    await post_broadcast(scheduledAt=(get_current_time() + DELAY).isoformat())
    await run_jobs()
    await update_entity(context, conversation.contact, is_opted_out=True)
    await add_recipient(name="Bram")

    clock.shift(DELAY)
    await run_jobs()

    assert list_sent_texts() == ["Hi Bram, see you tomorrow."]


async def test_contact_on_two_numbers_is_one_recipient(
    context, label, add_recipient, post_broadcast, get_broadcast, run_jobs
):
    contact = (await add_recipient()).contact
    other_number = await create_number(context, org_id=label.org_id)
    await create_conversation(context, other_number, contact=contact, label_ids=[label.id])

    await post_broadcast()
    await run_jobs()

    broadcast = await get_broadcast()
    assert (broadcast["recipientCount"], broadcast["sentCount"]) == (1, 1)


async def test_conversation_is_not_reopened_assigned_or_reordered(
    context, simulator, agent_client, add_recipient, post_broadcast, run_jobs
):
    conversation = await add_recipient()
    await update_entity(context, conversation, status=ConversationStatus.CLOSED)
    expected = await get_conversation(agent_client, conversation.id)

    await post_broadcast()
    await run_jobs()
    await simulator.flush_webhooks()

    assert await get_conversation(agent_client, conversation.id) == expected


async def test_header_file_is_uploaded_once(
    simulator, agent_client, add_template, add_recipient, post_broadcast, run_jobs
):
    template = await add_template(DOCUMENT_HEADER, build_body("New rates"), name="rates")
    await add_recipient()
    await add_recipient()

    attachment_id = await upload_pdf(agent_client)
    await post_broadcast(templateId=template["id"], variables={}, attachmentId=attachment_id)
    await run_jobs()

    [media_id] = simulator.state.media
    assert [message.media_id for message in simulator.state.messages.values()] == [media_id] * 2


@pytest.mark.parametrize(
    "audience", [{"labelId": str(uuid4())}, {"labelId": None, "conversationIds": [str(uuid4())]}]
)
async def test_unknown_audience_is_not_found(post_broadcast, audience):
    assert get_error(await post_broadcast(**audience)) == (404, "not_found")


async def test_empty_fallback_is_refused(post_broadcast):
    response = await post_broadcast(variables={"1": {"source": "contactName", "fallback": ""}})

    assert get_error(response) == (422, "template_values_invalid")


@pytest.mark.parametrize(("id_count", "expected_status"), [(10_000, 200), (10_001, 422)])
async def test_request_has_at_most_10000_conversation_ids(
    post_broadcast, conversation_id, id_count, expected_status
):
    response = await post_broadcast(labelId=None, conversationIds=[conversation_id] * id_count)

    assert response.status_code == expected_status


async def test_header_file_is_not_uploaded_for_an_unlinked_number(
    context, admin_client, business_number, add_template, add_recipient, post_broadcast, monkeypatch
):
    template = await add_template(DOCUMENT_HEADER, build_body("New rates"), name="rates")
    await add_recipient()
    attachment_id = await upload_pdf(admin_client)
    response = await post_broadcast(
        templateId=template["id"], variables={}, attachmentId=attachment_id
    )
    job_fields = {"org_id": business_number.org_id, "broadcast_id": response.json()["id"]}
    await start_broadcast(context, StartBroadcastJob(**job_fields))
    await admin_client.delete(f"/numbers/{business_number.id}")
    request_upload = AsyncMock()
    monkeypatch.setattr("crewline.broadcasts.media.request_upload", request_upload)

    await upload_broadcast_media(context, UploadBroadcastMediaJob(**job_fields))

    request_upload.assert_not_called()
