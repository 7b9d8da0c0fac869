import asyncio
from datetime import timedelta

from crewline.providers.telephony.gateway import MediaChanged
from dev.fakes.fake_call_gateway import FAKE_SDP
from tests.support.api import assign_conversation, get_error
from tests.support.calls import fetch_call_card, fetch_call_conversation, fetch_call_result
from tests.support.clients import create_signed_in_client


async def test_answer_connects_the_caller(answered_call):
    assert answered_call.state == "connected"


async def test_one_of_two_simultaneous_answers_wins(ringing_call, agent_client, colleague_client):
    path = f"/calls/{ringing_call.id}/answer"

    responses = await asyncio.gather(
        *(client.post(path, json={"sdp": FAKE_SDP}) for client in (agent_client, colleague_client))
    )

    assert [get_error(item) for item in responses if item.is_error] == [
        (409, "call_already_answered")
    ]


async def test_repeated_answer_keeps_the_call(calls, answered_call, agent_client):
    response = await calls.answer_call(agent_client, answered_call)

    assert (response.status_code, answered_call.state) == (200, "connected")


async def test_second_device_of_the_same_user_cannot_take_over(calls, answered_call, app, agent):
    response = await calls.answer_call(await create_signed_in_client(app, agent), answered_call)

    assert get_error(response) == (409, "call_already_answered")


async def test_user_cannot_answer_two_calls(calls, ringing_call, agent_client):
    second_call = await calls.start_inbound_call("+31612340000")
    await calls.answer_call(agent_client, ringing_call)

    assert get_error(await calls.answer_call(agent_client, second_call)) == (409, "already_in_call")


async def test_answer_after_the_caller_hung_up_is_refused(calls, agent_client):
    call = await calls.miss_call()

    assert get_error(await calls.answer_call(agent_client, call)) == (409, "call_ended")


async def test_answer_assigns_an_unassigned_conversation(answered_call, agent_client, agent):
    assert (await fetch_call_conversation(agent_client, answered_call))["assigneeId"] == str(
        agent.id
    )


async def test_answer_keeps_an_existing_assignee(calls, conversation_id, agent_client, colleague):
    await assign_conversation(agent_client, conversation_id, colleague)
    call = await calls.start_inbound_call()

    await calls.answer_call(agent_client, call)

    assert (await fetch_call_conversation(agent_client, call))["assigneeId"] == str(colleague.id)


async def test_hang_up_disconnects_the_customer(calls, answered_call, agent_client):
    await calls.post_action(agent_client, answered_call, "hang-up")

    assert answered_call.state == "ended"


async def test_colleague_cannot_hang_up_the_call(calls, answered_call, colleague_client):
    response = await calls.post_action(colleague_client, answered_call, "hang-up")

    assert (response.status_code, answered_call.state) == (409, "connected")


async def test_card_names_the_user_and_the_duration(
    calls, answered_call, agent_client, agent, clock
):
    clock.shift(timedelta(minutes=3))

    await calls.end_call(answered_call)

    card = await fetch_call_card(agent_client, answered_call)
    assert (card["state"], card["userId"], card["durationSec"] // 60) == (
        "answered",
        str(agent.id),
        3,
    )


async def test_keypad_tones_arrive_once_and_in_order(calls, answered_call, agent_client):
    await calls.post_action(agent_client, answered_call, "tones", tones="12")
    await calls.post_action(agent_client, answered_call, "tones", tones="#")

    assert answered_call.tones == "12#"


async def test_call_ends_when_the_device_stops_sending_audio(
    calls, answered_call, agent_client, clock
):
    await calls.controller.handle_event(MediaChanged(answered_call.id, is_receiving=False))
    clock.shift(timedelta(seconds=20))

    await calls.run_controller()

    assert await fetch_call_result(agent_client, answered_call) == ("answered", "connection_lost")
    assert answered_call.state == "ended"
