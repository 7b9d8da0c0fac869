import json
from io import BytesIO
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest

from crewline.attachments.file_store import get_file_path
from crewline.domains import load_metadata
from crewline.privacy.ownership import build_row_conditions
from tests.support.api import get_conversation, list_conversations, post_message
from tests.support.dump import dump_database
from tests.support.images import upload_image
from tests.support.queries import list_event_data


@pytest.fixture
async def contact_id(admin_client, conversation_id):
    return (await get_conversation(admin_client, conversation_id))["contactId"]


@pytest.fixture
async def attachment_id(admin_client, conversation_id):
    image_id = await upload_image(admin_client)
    response = await post_message(
        admin_client, conversation_id, kind="media", attachmentId=image_id
    )
    response.raise_for_status()
    return image_id


@pytest.fixture
async def other_customer_message(simulator, whatsapp_number):
    await simulator.send_text(simulator.add_customer(name="Piotr"), whatsapp_number, "No heating")


async def export_contact(client, contact_id):
    response = await client.get(f"/contacts/{contact_id}/export")
    return ZipFile(BytesIO(response.raise_for_status().content))


def test_every_table_that_refers_to_a_contact_is_exported_and_erased():
    reference_names = {"contact_id", "conversation_id", "message_id"}
    tables = [
        table for table in load_metadata().sorted_tables if reference_names & set(table.c.keys())
    ]

    assert [table.name for table in tables if table not in build_row_conditions(uuid4())] == []


async def test_export_has_only_the_messages_of_the_contact(
    admin_client, contact_id, other_customer_message
):
    archive = await export_contact(admin_client, contact_id)

    messages = json.loads(archive.read("messages.json"))
    assert [message["body"] for message in messages] == ["My boiler is leaking"]


async def test_export_includes_files(admin_client, contact_id, attachment_id):
    archive = await export_contact(admin_client, contact_id)

    assert archive.read(f"files/{attachment_id}/logo.png").startswith(b"\x89PNG")


async def test_erasure_deletes_pending_jobs(
    admin_client, contact_id, conversation_id, database_connection
):
    await post_message(admin_client, conversation_id)

    await admin_client.delete(f"/contacts/{contact_id}")

    assert dump_database(database_connection)["jobs"] == []


async def test_erasure_deletes_files(context, admin_client, contact_id, attachment_id, run_jobs):
    await admin_client.delete(f"/contacts/{contact_id}")
    await run_jobs()

    assert not get_file_path(context.settings, UUID(attachment_id)).exists()


async def test_erasure_keeps_other_contacts(
    context, admin_client, contact_id, other_customer_message
):
    await admin_client.delete(f"/contacts/{contact_id}")

    assert [item["contact"]["name"] for item in await list_conversations(admin_client)] == ["Piotr"]
    assert [item["body"] for item in await list_event_data(context, "message.new")] == [
        "No heating"
    ]


async def test_erasure_records_an_event(context, admin_client, contact_id, conversation_id):
    await admin_client.delete(f"/contacts/{contact_id}")

    expected = [{"contactId": contact_id, "conversationIds": [conversation_id]}]
    assert await list_event_data(context, "contact.erased") == expected
