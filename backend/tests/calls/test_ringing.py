import json
from datetime import timedelta
from uuid import UUID

import pytest

from dev.fakes.fake_call_gateway import FAKE_SDP
from tests.support.api import list_items
from tests.support.calls import CUSTOMER_PHONE, fetch_call
from tests.support.hours import build_shift
from tests.support.push import register_device


async def list_rung_user_ids(client, call):
    return set(map(UUID, (await fetch_call(client, call))["ringingUserIds"]))


async def test_call_rings_everyone_who_receives_calls(ringing_call, agent_client, agent, colleague):
    assert await list_rung_user_ids(agent_client, ringing_call) == {agent.id, colleague.id}


async def test_user_in_a_call_is_not_rung(calls, answered_call, agent_client, colleague):
    second_call = await calls.start_inbound_call("+31612340000")

    assert await list_rung_user_ids(agent_client, second_call) == {colleague.id}


async def test_only_users_on_call_are_rung_outside_opening_hours(
    calls, closed_office, admin_client, colleague
):
    await admin_client.post("/shifts", json=build_shift(colleague))

    call = await calls.start_inbound_call()

    assert await list_rung_user_ids(admin_client, call) == {colleague.id}


async def test_ringing_event_reaches_a_rung_user_without_sdp(calls, open_socket, agent_client):
    socket = await open_socket(agent_client)
    await socket.receive_frame("sync.ready")

    call = await calls.start_inbound_call()

    frame = await socket.receive_frame("call.ringing")
    assert frame["data"]["id"] == str(call.id)
    assert "v=0" not in json.dumps(frame)


async def test_only_a_rung_user_gets_the_offer(ringing_call, agent_client, admin_client):
    assert (await fetch_call(agent_client, ringing_call))["remoteSdp"] == FAKE_SDP
    assert (await fetch_call(admin_client, ringing_call))["remoteSdp"] is None


async def test_active_calls_lists_a_call_only_for_rung_users(
    ringing_call, agent_client, admin_client
):
    assert [item["id"] for item in await list_items(agent_client, "/calls/active")] == [
        str(ringing_call.id)
    ]
    assert await list_items(admin_client, "/calls/active") == []


async def test_declining_leaves_colleagues_ringing(calls, ringing_call, agent_client, colleague):
    await calls.post_action(agent_client, ringing_call, "decline")

    assert await list_rung_user_ids(agent_client, ringing_call) == {colleague.id}


async def test_voicemail_answers_when_everyone_declined(
    calls, ringing_call, agent_client, colleague_client
):
    await calls.post_action(agent_client, ringing_call, "decline")
    await calls.post_action(colleague_client, ringing_call, "decline")

    assert ringing_call.state == "voicemail"


@pytest.mark.parametrize(("seconds", "expected_state"), [(24, "ringing"), (25, "voicemail")])
async def test_voicemail_answers_after_25_seconds(
    frozen_clock, calls, ringing_call, seconds, expected_state
):
    frozen_clock.shift(timedelta(seconds=seconds))

    await calls.run_controller()

    assert ringing_call.state == expected_state


async def test_iphone_gets_a_voip_push(calls, relay, agent_client):
    await register_device(agent_client, "alert-token")
    await register_device(agent_client, "voip-token", kind="voip")

    call = await calls.start_inbound_call()

    [item] = relay.items
    assert (item["tokens"], item["topic"], item["push_type"]) == (
        ["voip-token"],
        "app.crewline.voip",
        "voip",
    )
    assert item["data"] == {
        "type": "call.ringing",
        "callId": str(call.id),
        "callerName": CUSTOMER_PHONE,
        "handle": CUSTOMER_PHONE,
    }


async def test_android_phone_gets_an_expiring_data_push(calls, relay, agent_client):
    await register_device(agent_client, "fcm-token", platform="android")

    call = await calls.start_inbound_call()

    [item] = relay.items
    assert item["android"] == {"priority": "high", "ttl": "25s"}
    assert json.loads(item["data"]["body"])["callId"] == str(call.id)


async def test_test_ring_pushes_only_to_the_requesting_user(
    relay, agent_client, colleague_client, clock, run_jobs
):
    await register_device(agent_client, "agent", kind="voip")
    await register_device(colleague_client, "colleague", kind="voip")

    response = await agent_client.post("/me/test-ring")
    clock.shift(timedelta(seconds=response.json()["delaySec"]))
    await run_jobs()

    assert [(item["tokens"], item["data"]["type"]) for item in relay.items] == [
        (["agent"], "call.test")
    ]
