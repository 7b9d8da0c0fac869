from datetime import timedelta

from crewline.calls.tasks import detect_stopped_controller
from tests.support.calls import CUSTOMER_PHONE, fetch_call_result


async def test_answered_call_survives_a_restart(calls, answered_call, agent_client):
    await calls.restart_controller()

    assert await fetch_call_result(agent_client, answered_call) == ("answered", None)
    assert answered_call.state == "connected"


async def test_ringing_call_can_be_answered_after_a_restart(calls, ringing_call, agent_client):
    await calls.restart_controller()

    await calls.answer_call(agent_client, ringing_call)

    assert ringing_call.state == "connected"


async def test_call_that_ended_during_a_restart_stops_ringing(calls, ringing_call, agent_client):
    calls.gateway.end_customer_call(ringing_call)

    await calls.restart_controller()

    assert await fetch_call_result(agent_client, ringing_call) == ("missed", "connection_lost")


async def test_call_whose_offer_was_lost_is_hung_up(calls):
    call = calls.gateway.start_customer_call(calls.number.id, CUSTOMER_PHONE)

    await calls.restart_controller()

    assert call.state == "ended"


async def test_outbound_call_whose_answer_was_lost_fails(calls, agent_client):
    call = await calls.start_outbound_call(agent_client)
    calls.gateway.answer_customer_call(call)

    await calls.restart_controller()

    assert await fetch_call_result(agent_client, call) == ("failed", "connection_lost")


async def test_recording_interrupted_by_a_crash_is_a_missed_call(
    calls, closed_office, agent_client
):
    call = await calls.start_inbound_call()

    await calls.restart_controller()

    assert await fetch_call_result(agent_client, call) == ("missed", "connection_lost")


async def test_worker_ends_a_ringing_call_while_no_controller_runs(
    ringing_call, context, agent_client, clock
):
    clock.shift(timedelta(minutes=1))

    await detect_stopped_controller(context)

    assert await fetch_call_result(agent_client, ringing_call) == ("missed", "no_answer")
