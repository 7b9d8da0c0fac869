"""Erases a contact who used every feature."""

from uuid import uuid4

import pytest

from crewline.assistant.service import DEBOUNCE_DELAY
from crewline.numbers.models import AiMode
from crewline.privacy.ownership import build_row_conditions
from crewline.providers.telephony.pcm import decode_audio
from dev.fakes.fake_transcriber import SAMPLE_VOICEMAILS, VOICEMAIL_DIRECTORY
from tests.support.api import get_conversation, get_json, post_message
from tests.support.attachments import JPEG_BYTES, upload_attachment
from tests.support.callbacks import format_future_time, post_callback
from tests.support.calls import SIP_ACCOUNT, CallHarness
from tests.support.closures import close_organisation
from tests.support.companies import create_company_details
from tests.support.dump import dump_database
from tests.support.factories import update_entity
from tests.support.knowledge import post_note_source
from tests.support.templates import upload_pdf

PERSONAL_TEXTS = {
    "name": "Weber",
    "phone number": "612345678",
    "first message": "My boiler is leaking",
    "question": "What does a Sunday call-out cost?",
    "assistant reply": "an AI assistant",
    "translation": "[en] Meine Heizung ist kaputt",
    "caption": "The gauge in my cellar",
    "filename": "weber-invoice",
    "shared address": "Parkstraat 31",
    "shared latitude": "51.3712345",
    "saved address": "Ketelstraat 18",
    "saved latitude": "51.3654321",
    "note": "She has a large dog",
    "callback note": "Call after her night shift",
    "quote line": "Radiator for the nursery",
    "scheduled value": "Annie",
    "transcript": SAMPLE_VOICEMAILS["de"].transcript,
    "summary": SAMPLE_VOICEMAILS["de"].summary,
    "queued reply": "The key is under the mat",
}


@pytest.fixture(autouse=True)
def file_store(context, tmp_path):
    context.settings = context.settings.model_copy(update={"attachment_directory": tmp_path})
    return tmp_path


@pytest.fixture
async def contact_path(admin_client, conversation_id):
    return f"/contacts/{(await get_conversation(admin_client, conversation_id))['contactId']}"


@pytest.fixture
async def assistant_reply(
    context, business_number, admin_client, conversation_id, send_customer_text, run_jobs, clock
):
    await update_entity(context, business_number, ai_mode=AiMode.ALWAYS)
    await post_note_source(admin_client, "A Sunday call-out for a leaking boiler costs €145.")
    await send_customer_text(PERSONAL_TEXTS["question"])
    await run_jobs()
    clock.shift(DEBOUNCE_DELAY)
    await run_jobs()


@pytest.fixture
async def inbound_content(simulator, customer, whatsapp_number, send_customer_text):
    await send_customer_text("Meine Heizung ist kaputt")
    await simulator.send_media(
        customer,
        whatsapp_number,
        "document",
        data=JPEG_BYTES,
        mime_type="image/jpeg",
        caption=PERSONAL_TEXTS["caption"],
        filename=PERSONAL_TEXTS["filename"],
    )
    location = {
        "latitude": float(PERSONAL_TEXTS["shared latitude"]),
        "longitude": 6.17,
        "address": PERSONAL_TEXTS["shared address"],
    }
    await simulator.send_message(customer, whatsapp_number, "location", location)


@pytest.fixture
async def saved_point(admin_client, contact_path):
    point = {
        "lat": float(PERSONAL_TEXTS["saved latitude"]),
        "lng": 6.17,
        "address": PERSONAL_TEXTS["saved address"],
    }
    await admin_client.put(f"{contact_path}/point", json=point)


@pytest.fixture
async def sent_quote(admin_client, conversation_id):
    await create_company_details(admin_client)
    line = {"description": PERSONAL_TEXTS["quote line"], "qty": 1, "unitPrice": 95, "vatPct": 21}
    response = await admin_client.post(
        f"/conversations/{conversation_id}/quotes", json={"lines": [line]}
    )
    quote_path = f"/quotes/{response.json()['id']}"
    request_body = {
        "revision": (await get_json(admin_client, f"{quote_path}/document"))["revision"],
        "attachmentId": await upload_pdf(admin_client),
    }
    (await admin_client.post(f"{quote_path}/send", json=request_body)).raise_for_status()


@pytest.fixture
async def template_sends(admin_client, conversation_id, template):
    scheduled_message = {
        "id": str(uuid4()),
        "templateId": template["id"],
        "variables": {"1": PERSONAL_TEXTS["scheduled value"]},
        "scheduledAt": format_future_time(days=1),
    }
    await admin_client.post(
        f"/conversations/{conversation_id}/scheduled-messages", json=scheduled_message
    )
    broadcast = {
        "templateId": template["id"],
        "conversationIds": [conversation_id],
        "variables": {"1": {"source": "contactName", "fallback": "there"}},
    }
    await admin_client.post("/broadcasts", json=broadcast)


@pytest.fixture
async def call_and_voicemail(context, organisation, business_number, admin_client):
    await admin_client.put(f"/numbers/{business_number.id}/sip-account", json=SIP_ACCOUNT)
    calls = CallHarness(context, business_number)
    await calls.run_controller()
    call = await calls.start_inbound_call()
    await calls.answer_call(admin_client, call)
    await calls.end_call(call)
    await close_organisation(context, organisation)
    recording = decode_audio(VOICEMAIL_DIRECTORY / "de.m4a", "mp4")
    await calls.end_call(await calls.start_inbound_call(), recording=recording)
    await calls.controller.close()


@pytest.fixture
async def pending_jobs(admin_client, colleague, conversation_id, run_jobs):
    await run_jobs()
    await admin_client.put(f"/conversations/{conversation_id}/follow")
    await post_callback(admin_client, conversation_id, note=PERSONAL_TEXTS["callback note"])
    await post_message(admin_client, conversation_id, PERSONAL_TEXTS["queued reply"])
    await post_message(
        admin_client,
        conversation_id,
        PERSONAL_TEXTS["note"],
        kind="note",
        mentionedUserIds=[str(colleague.id)],
        attachmentId=await upload_attachment(admin_client),
    )


def search_personal_data(database_connection, file_store):
    """Return whether each text, each table of a contact's rows and the file store has a match."""
    dump = dump_database(database_connection)
    all_rows = "\n".join(row for rows in dump.values() for row in rows)
    return {
        **{name: text in all_rows for name, text in PERSONAL_TEXTS.items()},
        **{table.name: bool(dump[table.name]) for table in build_row_conditions(uuid4())},
        "file store": any(path.is_file() for path in file_store.rglob("*")),
    }


@pytest.mark.usefixtures(
    "assistant_reply",
    "inbound_content",
    "saved_point",
    "sent_quote",
    "template_sends",
    "call_and_voicemail",
    "pending_jobs",
)
async def test_erasure_leaves_no_personal_data(
    admin_client, contact_path, database_connection, file_store, run_jobs
):
    matches_before = search_personal_data(database_connection, file_store)

    await admin_client.delete(contact_path)
    await run_jobs()

    assert matches_before == dict.fromkeys(matches_before, True)
    assert search_personal_data(database_connection, file_store) == dict.fromkeys(
        matches_before, False
    )
