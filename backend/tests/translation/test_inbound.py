import pytest

from crewline.providers.translator import Translation
from crewline.translation.detection import is_detection_reliable
from tests.support.api import get_conversation, list_messages, post_message
from tests.support.factories import update_entity

GERMAN_TEXT = "Meine Heizung ist kaputt"


@pytest.fixture
def receive_text(agent_client, conversation_id, send_customer_text, run_jobs):
    """Return a function that processes a customer's text and returns the conversation."""

    async def process_text(body):
        await send_customer_text(body)
        await run_jobs()
        return await get_conversation(agent_client, conversation_id)

    return process_text


async def test_message_is_translated_into_each_team_language(
    context, colleague, agent_client, conversation_id, receive_text
):
    await update_entity(context, colleague, language="nl")

    await receive_text(GERMAN_TEXT)

    message = (await list_messages(agent_client, conversation_id))[-1]
    assert message["translations"] == {"en": f"[en] {GERMAN_TEXT}", "nl": f"[nl] {GERMAN_TEXT}"}


async def test_original_is_kept_with_its_language(agent_client, conversation_id, receive_text):
    await receive_text(GERMAN_TEXT)

    message = (await list_messages(agent_client, conversation_id))[-1]
    assert (message["body"], message["langOriginal"]) == (GERMAN_TEXT, "de")


async def test_preview_has_the_translations(receive_text):
    conversation = await receive_text(GERMAN_TEXT)

    assert conversation["lastMessage"]["translations"] == {"en": f"[en] {GERMAN_TEXT}"}


async def test_note_is_not_translated(agent_client, conversation_id, run_jobs):
    await post_message(agent_client, conversation_id, GERMAN_TEXT, kind="note")

    await run_jobs()

    assert (await list_messages(agent_client, conversation_id))[-1]["translations"] is None


async def test_contact_language_follows_a_confident_detection(receive_text):
    assert (await receive_text(GERMAN_TEXT))["contact"]["language"] == "de"


async def test_language_chosen_by_staff_is_kept(agent_client, conversation_id, receive_text):
    contact_id = (await get_conversation(agent_client, conversation_id))["contactId"]
    await agent_client.patch(f"/contacts/{contact_id}", json={"language": "pl"})

    assert (await receive_text(GERMAN_TEXT))["contact"]["language"] == "pl"


@pytest.mark.parametrize(
    "text",
    ["ok", "👍", "Ketelstraat 18, 5911 AB Venlo", "Am alten Markt 12", "https://shop.example/item"],
)
def test_text_that_is_not_prose_gives_no_reliable_detection(text):
    translation = Translation(detected_language="de", is_confident=True, text=text)

    assert not is_detection_reliable(text, translation)
