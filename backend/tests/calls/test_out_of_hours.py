from datetime import timedelta

import pytest

from crewline.providers.telephony.pcm import decode_audio
from dev.fakes.fake_transcriber import VOICEMAIL_DIRECTORY
from tests.support.calls import fetch_call_card
from tests.support.hours import build_shift


@pytest.fixture(autouse=True)
async def _select_template(admin_client, business_number, template, customer):
    response = await admin_client.patch(
        f"/numbers/{business_number.id}", json={"outOfHoursTemplateId": template["id"]}
    )
    response.raise_for_status()


async def fetch_result(client, call):
    return (await fetch_call_card(client, call))["outOfHoursResult"]


async def test_unanswered_caller_gets_the_template(
    calls, closed_office, agent_client, simulator, customer, run_jobs
):
    call = await calls.miss_call()
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Hi customer, see you tomorrow."]
    assert await fetch_result(agent_client, call) == "sent"


async def test_caller_gets_nothing_within_opening_hours(calls, simulator, customer, run_jobs):
    await calls.miss_call()
    await run_jobs()

    assert simulator.list_received_texts(customer) == []


async def test_answered_caller_gets_nothing(
    calls, closed_office, admin_client, agent_client, agent
):
    await admin_client.post("/shifts", json=build_shift(agent))
    call = await calls.start_inbound_call()
    await calls.answer_call(agent_client, call)

    await calls.end_call(call)

    assert await fetch_result(agent_client, call) is None


@pytest.mark.parametrize(("hours", "expected_result"), [(11, "sent_recently"), (12, "sent")])
async def test_template_is_sent_once_in_12_hours(
    calls, closed_office, agent_client, clock, hours, expected_result
):
    await calls.miss_call()
    clock.shift(timedelta(hours=hours))

    assert await fetch_result(agent_client, await calls.miss_call()) == expected_result


async def test_simultaneous_calls_send_one_template(
    calls, closed_office, simulator, customer, run_jobs
):
    for call in [await calls.start_inbound_call() for _ in range(4)]:
        calls.gateway.end_customer_call(call)

    await calls.run_controller()
    await run_jobs()

    assert len(simulator.list_received_texts(customer)) == 1


async def test_withheld_caller_gets_nothing(calls, closed_office, agent_client):
    assert await fetch_result(agent_client, await calls.miss_call(None)) == "withheld"


async def test_opted_out_caller_gets_nothing(
    calls, closed_office, agent_client, send_customer_text, run_jobs
):
    await send_customer_text("STOP")
    await run_jobs()

    assert await fetch_result(agent_client, await calls.miss_call()) == "opted_out"


async def test_card_reports_a_missing_template(calls, closed_office, admin_client):
    await admin_client.patch(f"/numbers/{calls.number.id}", json={"outOfHoursTemplateId": None})

    assert await fetch_result(admin_client, await calls.miss_call()) == "no_template"


async def test_card_reports_a_failed_delivery(
    calls, closed_office, agent_client, simulator, whatsapp_number, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131026)

    call = await calls.miss_call()
    await run_jobs()
    await simulator.flush_webhooks()
    await run_jobs()

    assert await fetch_result(agent_client, call) == "not_delivered"


async def test_voicemail_card_has_the_transcript_and_reports_the_template(
    calls, closed_office, agent_client, run_jobs
):
    recording = decode_audio(VOICEMAIL_DIRECTORY / "en.m4a", "mp4")

    call = await calls.end_call(await calls.start_inbound_call(), recording=recording)
    await run_jobs()

    card = await fetch_call_card(agent_client, call)
    assert (card["transcriptStatus"], card["outOfHoursResult"]) == ("ready", "sent")
