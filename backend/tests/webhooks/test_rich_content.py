from datetime import timedelta

import pytest

from crewline.core.clock import get_current_time
from tests.support.api import get_conversation, list_messages, post_message


@pytest.fixture
def send_content(simulator, customer, whatsapp_number):
    async def send_customer_content(message_type, content, **options):
        await simulator.send_message(customer, whatsapp_number, message_type, content, **options)

    return send_customer_content


@pytest.fixture
async def sent_reply_id(agent_client, conversation_id, run_jobs):
    """Meta's id of the reply "Is 11:30 fine?"."""
    await post_message(agent_client, conversation_id, "Is 11:30 fine?")
    await run_jobs()
    return (await list_messages(agent_client, conversation_id))[-1]["providerMessageId"]


async def list_reactions(client, conversation_id):
    return [message["reaction"] for message in await list_messages(client, conversation_id)]


async def test_location_keeps_its_coordinates_and_address(send_content, list_threads):
    location = {"latitude": 51.37, "longitude": 6.17, "name": None, "address": "Parkstraat 31"}

    await send_content("location", location)

    assert await list_threads("location") == [[location]]


async def test_location_without_coordinates_is_a_placeholder(send_content, list_threads):
    await send_content("location", {"latitude": "NaN", "longitude": 6.17})

    assert await list_threads("kind") == [["unsupported"]]


async def test_contact_card_keeps_its_name_and_numbers(send_content, list_threads):
    card = {"name": {"formatted_name": "Jan Smit"}, "phones": [{"phone": "+31 6 11223344"}]}

    await send_content("contacts", [card])

    expected_card = {"name": "Jan Smit", "phoneNumbers": ["+31 6 11223344"]}
    assert await list_threads("contactCards") == [[[expected_card]]]


async def test_quoted_reply_shows_the_quoted_text(
    send_customer_text, agent_client, conversation_id, sent_reply_id
):
    await send_customer_text("Yes", reply_to_id=sent_reply_id)

    message = (await list_messages(agent_client, conversation_id))[-1]
    assert message["quotedMessage"]["body"] == "Is 11:30 fine?"


async def test_reply_to_an_unknown_message_is_kept(send_customer_text, list_threads):
    await send_customer_text("Yes", reply_to_id="wamid.unknown")

    assert await list_threads() == [["Yes"]]


async def test_reaction_is_shown_on_its_message(
    send_content, agent_client, conversation_id, sent_reply_id
):
    await send_content("reaction", {"message_id": sent_reply_id, "emoji": "👍"})

    assert await list_reactions(agent_client, conversation_id) == [None, "👍"]


async def test_reaction_does_not_count_as_unread(
    send_content, agent_client, conversation_id, sent_reply_id
):
    await send_content("reaction", {"message_id": sent_reply_id, "emoji": "👍"})

    assert (await get_conversation(agent_client, conversation_id))["unreadCount"] == 1


async def test_empty_emoji_removes_the_reaction(
    send_content, agent_client, conversation_id, sent_reply_id
):
    await send_content("reaction", {"message_id": sent_reply_id, "emoji": "👍"})

    await send_content("reaction", {"message_id": sent_reply_id, "emoji": ""})

    assert await list_reactions(agent_client, conversation_id) == [None, None]


async def test_late_reaction_does_not_replace_a_newer_one(
    send_content, agent_client, conversation_id, sent_reply_id
):
    await send_content("reaction", {"message_id": sent_reply_id, "emoji": "👍"})

    sent_at = get_current_time() - timedelta(minutes=1)
    await send_content("reaction", {"message_id": sent_reply_id, "emoji": "😮"}, sent_at=sent_at)

    assert await list_reactions(agent_client, conversation_id) == [None, "👍"]


async def test_reaction_to_an_unknown_message_is_kept_as_text(send_content, list_threads):
    await send_content("reaction", {"message_id": "wamid.unknown", "emoji": "👍"})

    assert await list_threads() == [["👍"]]
