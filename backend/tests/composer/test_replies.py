import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import (
    assign_conversation,
    get_conversation,
    get_error,
    list_conversation_ids,
    list_messages,
    post_message,
)
from tests.support.factories import create_conversation


async def test_reply_is_stored_as_queued(agent_client, conversation_id):
    assert (await post_message(agent_client, conversation_id)).json()["status"] == "queued"


async def test_reply_becomes_the_preview(agent_client, conversation_id):
    await post_message(agent_client, conversation_id, "On our\nway")

    conversation = await get_conversation(agent_client, conversation_id)
    assert conversation["lastMessage"]["body"] == "On our way"


async def test_reply_changes_status_new_to_open(agent_client, conversation_id):
    await post_message(agent_client, conversation_id)

    assert (await get_conversation(agent_client, conversation_id))["status"] == "open"


async def test_reply_assigns_an_unassigned_conversation_to_the_author(
    agent_client, conversation_id
):
    await post_message(agent_client, conversation_id)

    assert await list_conversation_ids(agent_client, "assignedToMe") == [conversation_id]


async def test_reply_keeps_an_existing_assignee(agent_client, colleague, conversation_id):
    await assign_conversation(agent_client, conversation_id, colleague)

    await post_message(agent_client, conversation_id)

    conversation = await get_conversation(agent_client, conversation_id)
    assert conversation["assigneeId"] == str(colleague.id)


async def test_repeated_id_returns_the_stored_message(agent_client, conversation_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_message(agent_client, conversation_id, id=message_id) for _ in range(3))
    )

    [_, stored_reply] = await list_messages(agent_client, conversation_id)
    assert [response.json() for response in responses] == [stored_reply] * 3


async def test_id_of_another_conversation_is_refused(
    context, business_number, agent_client, conversation_id
):
    message_id = (await post_message(agent_client, conversation_id)).json()["id"]
    other_conversation = await create_conversation(context, business_number)

    response = await post_message(agent_client, other_conversation.id, id=message_id)

    assert get_error(response) == (409, "conflict")


@pytest.mark.parametrize("body", ["", " \n"], ids=["empty", "whitespace"])
async def test_blank_body_is_refused(agent_client, conversation_id, body):
    response = await post_message(agent_client, conversation_id, body)

    assert get_error(response) == (422, "invalid_request")


async def test_text_is_refused_after_24_hours(agent_client, conversation_id, clock):
    clock.shift(timedelta(hours=24))

    response = await post_message(agent_client, conversation_id)

    assert get_error(response) == (409, "service_window_closed")
