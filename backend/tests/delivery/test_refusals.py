from datetime import timedelta

import httpx
import pytest

from tests.support.api import get_error, list_items, post_message


def refuse_connection(request):
    raise httpx.ConnectError("connection refused")


@pytest.mark.parametrize("code", [4, 130429, 131056, 2, 131000])
async def test_temporary_refusal_is_sent_again_after_a_delay(
    simulator, whatsapp_number, customer, reply_id, run_jobs, clock, code
):
    simulator.fail_next_sends(whatsapp_number, code)
    await run_jobs()

    clock.shift(timedelta(seconds=1))
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First"]


async def test_failed_connection_is_sent_again_after_a_delay(
    context, simulator, customer, reply_id, run_jobs, clock, monkeypatch
):
    with monkeypatch.context() as patch:
        unreachable_client = httpx.AsyncClient(transport=httpx.MockTransport(refuse_connection))
        patch.setattr(context.providers.whatsapp, "http_client", unreachable_client)
        await run_jobs()

    clock.shift(timedelta(seconds=1))
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First"]


async def test_later_reply_waits_for_the_backoff_of_an_earlier_one(
    simulator, whatsapp_number, customer, agent_client, conversation_id, reply_id, run_jobs, clock
):
    simulator.fail_next_sends(whatsapp_number, 130429)
    await post_message(agent_client, conversation_id, "Second")
    await run_jobs()

    clock.shift(timedelta(seconds=1))
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First", "Second"]


async def test_reply_fails_after_the_last_backoff(
    simulator, whatsapp_number, get_reply_state, run_jobs, clock
):
    simulator.fail_next_sends(whatsapp_number, 130429, count=6)

    for _ in range(6):
        await run_jobs()
        clock.shift(timedelta(minutes=5))

    assert await get_reply_state() == ("failed", "rate_limited")


async def test_permanent_refusal_fails_the_reply(
    simulator, whatsapp_number, get_reply_state, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131009)

    await run_jobs()

    assert await get_reply_state() == ("failed", "provider_rejected")


async def test_failed_reply_does_not_block_the_next_one(
    simulator, whatsapp_number, customer, agent_client, conversation_id, reply_id, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131009)
    await post_message(agent_client, conversation_id, "Second")

    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Second"]


async def test_revoked_token_puts_the_number_in_error(
    simulator, whatsapp_account, agent_client, reply_id, run_jobs
):
    simulator.revoke_token(whatsapp_account)

    await run_jobs()

    [number] = await list_items(agent_client, "/numbers")
    assert (number["status"], number["errorCode"]) == ("error", "access_token_invalid")


async def test_retry_delivers_a_reply_that_meta_refused_inside_the_window(
    simulator, whatsapp_number, customer, agent_client, reply_id, run_jobs
):
    simulator.fail_next_sends(whatsapp_number, 131047)
    await run_jobs()
    await simulator.flush_webhooks()

    await agent_client.post(f"/messages/{reply_id}/retry")
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First"]


async def test_retry_of_a_sent_reply_is_refused(agent_client, reply_id, run_jobs):
    await run_jobs()

    response = await agent_client.post(f"/messages/{reply_id}/retry")

    assert get_error(response) == (409, "message_not_failed")
