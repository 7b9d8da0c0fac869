import pytest
from sqlalchemy import update

from crewline.messages.models import Message
from crewline.search import messages
from tests.support.api import get_json, list_items, post_message

TEXT = "Der Heizkörper in der Hauptstraße zeigt F.22, Łukasz kommt. Mail: info@firm.example"


async def list_matches(client, query):
    """Return the conversation ids of all results."""
    return [result["conversationId"] for result in await list_items(client, "/search", query=query)]


@pytest.mark.parametrize(
    "query",
    [
        "HEIZKORPER",
        "heizko\u0308rper",
        "heiz",
        "hauptstrasse",
        "lukasz",
        "f.22",
        "zeigt der heizk",
        "info@firm",
    ],
)
async def test_message_matches_ignoring_case_accents_and_order(
    agent_client, conversation_id, send_customer_text, query
):
    await send_customer_text(TEXT)

    assert await list_matches(agent_client, query) == [conversation_id]


@pytest.mark.parametrize(
    "query", ["web an", "ÁNNA", "06 1234 5678", "+31 (0)6-12345678", "0031612345678", "5678"]
)
async def test_contact_matches_by_name_or_phone_number(agent_client, conversation_id, query):
    assert await list_matches(agent_client, query) == [conversation_id]


@pytest.mark.parametrize("query", ["boiler invoice", "", "%", "_", "'&|!:*(\\", "🔥", "o'brien"])
async def test_query_without_a_match_returns_nothing(agent_client, conversation_id, query):
    assert await list_matches(agent_client, query) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "note", "body": "Bring a pump"},
        {"body": "Neue Umwälzpumpe", "bodyOriginal": "New pump"},
    ],
    ids=["note", "original"],
)
async def test_notes_and_originals_are_searched(agent_client, conversation_id, fields):
    message = (await post_message(agent_client, conversation_id, **fields)).json()

    [result] = await list_items(agent_client, "/search", query="pump")

    assert result["message"]["id"] == message["id"]


async def test_translation_that_is_stored_later_is_searched(context, agent_client, conversation_id):
    async with context.begin_transaction() as session:
        await session.execute(update(Message).values(translations={"nl": "Mijn\nketel lekt"}))

    [result] = await list_items(agent_client, "/search", query="ketel")

    assert result["message"]["excerpt"]["match"] == "ketel"


async def test_excerpt_surrounds_the_matching_word(agent_client, send_customer_text):
    await send_customer_text("Guten Morgen, seit gestern Abend ist leider der Heizkörper kalt")

    [result] = await list_items(agent_client, "/search", query="heizko")

    expected = {"before": "…gestern Abend ist leider der ", "match": "Heizkörper", "after": " kalt"}
    assert result["message"]["excerpt"] == expected


async def test_pages_list_every_match_newest_first(agent_client, send_customer_text):
    endings = [f" {index}" for index in range(messages.PAGE_SIZE + 3)]
    for ending in endings:
        await send_customer_text(f"Pump{ending}")

    results = await list_items(agent_client, "/search", query="pump")

    assert [result["message"]["excerpt"]["after"] for result in results] == endings[::-1]


async def test_oversized_word_does_not_lose_the_message(
    agent_client, conversation_id, send_customer_text
):
    await send_customer_text("я" * 4000 + " pump")

    assert await list_matches(agent_client, "pump") == [conversation_id]


@pytest.mark.parametrize("query", ["boiler", "anna", "0612345678"])
async def test_other_organisation_finds_nothing(other_org_client, conversation_id, query):
    assert await list_matches(other_org_client, query) == []


async def test_contact_search_returns_contacts(agent_client, conversation_id):
    page = await get_json(agent_client, "/search/contacts", query="weber")

    assert [contact["name"] for contact in page["items"]] == ["Anna Weber"]
