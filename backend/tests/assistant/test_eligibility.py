from datetime import timedelta

import pytest

from crewline.assistant.eligibility import MAX_TURNS_PER_HOUR
from crewline.numbers.models import AiMode
from tests.support.api import list_messages, post_message
from tests.support.closures import close_organisation
from tests.support.factories import update_entity


@pytest.mark.parametrize(
    ("ai_mode", "is_open", "expected_reply_count"),
    [
        (AiMode.NEVER, False, 0),
        (AiMode.OUTSIDE_HOURS, True, 0),
        (AiMode.OUTSIDE_HOURS, False, 1),
        (AiMode.ALWAYS, True, 1),
    ],
)
async def test_ai_mode_decides_whether_to_reply(
    context, organisation, business_number, ask_assistant, ai_mode, is_open, expected_reply_count
):
    await update_entity(context, business_number, ai_mode=ai_mode)
    if not is_open:
        await close_organisation(context, organisation)

    assert len(await ask_assistant()) == expected_reply_count


@pytest.mark.parametrize(("minute_count", "expected_request_count"), [(29, 0), (31, 1)])
async def test_assistant_is_paused_for_30_minutes_after_a_colleague_writes(
    model_server,
    agent_client,
    conversation_id,
    ask_assistant,
    clock,
    minute_count,
    expected_request_count,
):
    await post_message(agent_client, conversation_id)
    clock.shift(timedelta(minutes=minute_count))

    await ask_assistant()

    assert len(model_server.requests) == expected_request_count


async def test_colleague_who_replies_while_the_model_works_cancels_the_answer(
    model_server, agent_client, conversation_id, ask_assistant
):
    model_server.before_response = lambda: post_message(agent_client, conversation_id, "I'll check")

    assert await ask_assistant() == ["I'll check"]


async def test_mode_switched_off_while_the_model_works_cancels_the_answer(
    context, model_server, business_number, ask_assistant
):
    model_server.before_response = lambda: update_entity(
        context, business_number, ai_mode=AiMode.NEVER
    )

    assert await ask_assistant() == []


async def test_burst_of_messages_gets_one_reply(ask_assistant):
    assert len(await ask_assistant("Hello", "A question", "What does Sunday cost?")) == 1


async def test_replies_stop_at_the_hourly_limit(ask_assistant):
    for _ in range(MAX_TURNS_PER_HOUR + 2):
        replies = await ask_assistant()

    assert len(replies) == MAX_TURNS_PER_HOUR


@pytest.mark.parametrize("keyword", ["STOP", "Start"])
async def test_opt_out_keyword_is_not_sent_to_the_model(model_server, ask_assistant, keyword):
    await ask_assistant(keyword)

    assert model_server.requests == []


async def test_number_unlinked_while_the_model_works_cancels_the_answer(
    admin_client, model_server, business_number, conversation_id, ask_assistant
):
    model_server.before_response = lambda: admin_client.delete(f"/numbers/{business_number.id}")

    await ask_assistant()

    messages = await list_messages(admin_client, conversation_id)
    assert {message["authorType"] for message in messages} == {"customer"}
