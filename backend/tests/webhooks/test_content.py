from datetime import datetime, timedelta

import pytest

from crewline.core.clock import get_current_time
from dev.simulator.payloads import build_message_item
from tests.support.api import get_error, list_conversation_ids, post_message


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("unsupported", None),
        ("future_type", {"value": 1}),
        ("interactive", None),
        ("text", {"body": ["not", "text"]}),
    ],
)
async def test_unknown_content_is_stored_as_a_placeholder(
    post_items, customer, list_threads, message_type, content
):
    await post_items(build_message_item(customer, message_type, content))

    assert await list_threads("kind") == [["unsupported"]]


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("button", {"payload": "1", "text": "Yes"}),
        ("interactive", {"type": "button_reply", "button_reply": {"id": "1", "title": "Yes"}}),
        ("interactive", {"type": "list_reply", "list_reply": {"id": "1", "title": "Yes"}}),
    ],
)
async def test_button_and_list_replies_are_stored_as_their_title(
    post_items, customer, list_threads, message_type, content
):
    await post_items(build_message_item(customer, message_type, content))

    assert await list_threads() == [["Yes"]]


async def test_unstorable_characters_do_not_lose_the_text(send_customer_text, list_threads):
    await send_customer_text("Le\0ak \ud83d in 🏠")

    assert await list_threads() == [["Leak ? in 🏠"]]


@pytest.mark.parametrize("timestamp", ["", "yesterday", "9" * 30, None])
async def test_invalid_timestamp_does_not_lose_the_message(
    post_items, customer, list_threads, timestamp
):
    item = build_message_item(customer, "text", {"body": "Hello"})

    await post_items(item | {"timestamp": timestamp})

    assert await list_threads() == [["Hello"]]


async def test_late_message_keeps_the_time_it_was_sent(send_customer_text, list_threads):
    sent_at = get_current_time().replace(microsecond=0) - timedelta(days=3)

    await send_customer_text("Hello", sent_at=sent_at)

    [[stored_time]] = await list_threads("providerSentAt")
    assert datetime.fromisoformat(stored_time) == sent_at


async def test_late_message_does_not_open_the_window(send_customer_text, agent_client):
    await send_customer_text("Hello", sent_at=get_current_time() - timedelta(days=3))
    [conversation_id] = await list_conversation_ids(agent_client)

    response = await post_message(agent_client, conversation_id)

    assert get_error(response) == (409, "service_window_closed")


async def test_late_message_does_not_close_the_window(
    send_customer_text, agent_client, conversation_id
):
    await send_customer_text("Hello", sent_at=get_current_time() - timedelta(days=3))

    assert (await post_message(agent_client, conversation_id)).status_code == 200


async def test_late_message_is_last_in_the_thread(send_customer_text, list_threads):
    await send_customer_text("On time")

    await send_customer_text("Late", sent_at=get_current_time() - timedelta(days=3))

    assert await list_threads() == [["On time", "Late"]]
