from datetime import timedelta

import pytest

from crewline.providers.telephony.gateway import CallProgressed
from dev.fakes.fake_call_gateway import FAKE_SDP
from tests.support.api import get_error
from tests.support.calls import (
    CUSTOMER_PHONE,
    fetch_call,
    fetch_call_conversation,
    fetch_call_result,
)
from tests.support.providers import replace_providers


async def test_customer_sees_the_business_number(
    calls, agent_client, conversation_id, business_number
):
    call = await calls.start_outbound_call(agent_client, conversationId=str(conversation_id))

    assert (call.business_number, call.customer_phone) == (business_number.e164, CUSTOMER_PHONE)


async def test_typed_number_is_read_in_the_country_of_the_business_number(calls, agent_client):
    call = await calls.start_outbound_call(agent_client, phoneNumber="06-1234 5678")

    assert call.customer_phone == CUSTOMER_PHONE


async def test_only_the_calling_device_gets_the_answer(calls, agent_client, colleague_client):
    call = await calls.start_outbound_call(agent_client)

    calls.gateway.answer_customer_call(call)
    await calls.run_controller()

    assert (await fetch_call(agent_client, call))["remoteSdp"] == FAKE_SDP
    assert (await fetch_call(colleague_client, call))["remoteSdp"] is None


async def test_early_media_gives_the_answer_while_ringing(calls, agent_client):
    call = await calls.start_outbound_call(agent_client)

    await calls.controller.handle_event(CallProgressed(call.id, FAKE_SDP, is_answered=False))

    stored_call = await fetch_call(agent_client, call)
    assert (stored_call["state"], stored_call["remoteSdp"]) == ("ringing", FAKE_SDP)


@pytest.mark.parametrize(
    ("sip_status", "expected_result"),
    [
        (486, ("missed", "busy")),
        (480, ("missed", "no_answer")),
        (404, ("failed", "invalid_number")),
        (503, ("failed", "carrier_error")),
    ],
)
async def test_each_refusal_has_its_own_result(calls, agent_client, sip_status, expected_result):
    call = await calls.end_call(await calls.start_outbound_call(agent_client), sip_status)

    assert await fetch_call_result(agent_client, call) == expected_result


async def test_unanswered_call_ends_after_a_minute(calls, agent_client, clock):
    call = await calls.start_outbound_call(agent_client)
    clock.shift(timedelta(minutes=1))

    await calls.run_controller()

    assert await fetch_call_result(agent_client, call) == ("missed", "no_answer")
    assert call.state == "ended"


@pytest.mark.parametrize(
    ("phone", "expected_code"),
    [
        ("112", "emergency_number"),
        ("0906 1234567", "premium_rate_number"),
        ("+49 900 1234567", "premium_rate_number"),
        ("0612", "invalid_phone_number"),
        ("", "invalid_phone_number"),
    ],
)
async def test_forbidden_destination_is_refused(calls, agent_client, phone, expected_code):
    assert get_error(await calls.post_call(agent_client, phoneNumber=phone)) == (422, expected_code)


async def test_premium_rate_caller_cannot_be_called_back(calls, agent_client):
    conversation = await fetch_call_conversation(
        agent_client, await calls.miss_call("+499001234567")
    )

    response = await calls.post_call(agent_client, conversationId=conversation["id"])

    assert get_error(response) == (422, "premium_rate_number")


async def test_repeated_request_returns_the_same_call(calls, agent_client):
    call = await calls.start_outbound_call(agent_client)

    assert await calls.start_outbound_call(agent_client, id=str(call.id)) is call


async def test_call_cancelled_before_dialling_never_rings(calls, agent_client):
    call_id = (await calls.post_call(agent_client)).json()["id"]

    await agent_client.post(f"/calls/{call_id}/hang-up")
    await calls.run_controller()

    assert calls.gateway.calls == {}


async def test_number_without_a_sip_account_cannot_call(calls, agent_client, admin_client):
    await admin_client.delete(f"/numbers/{calls.number.id}/sip-account")

    assert get_error(await calls.post_call(agent_client)) == (409, "sip_not_registered")


async def test_call_is_refused_without_a_gateway(calls, agent_client, context):
    replace_providers(context, connect_call_gateway=None)

    assert get_error(await calls.post_call(agent_client)) == (503, "calls_not_configured")
