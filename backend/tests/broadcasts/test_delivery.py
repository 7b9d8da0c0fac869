import asyncio
from datetime import timedelta
from itertools import pairwise
from uuid import uuid4

import pytest

from crewline.broadcasts.batches import BATCH_SIZE, claim_recipients, plan_batch
from crewline.broadcasts.jobs import SendBroadcastBatchJob
from crewline.broadcasts.pacing import reserve_send_times
from crewline.broadcasts.progress import lock_broadcast
from crewline.broadcasts.tasks import send_broadcast_batch, start_broadcast
from crewline.delivery.tasks import fail_unconfirmed_messages
from crewline.numbers.models import NumberStatus
from tests.support.api import list_items, post_message
from tests.support.factories import update_entity


@pytest.fixture
def start_sending(context, organisation, add_recipient, post_broadcast):
    """Return a function that starts a broadcast, sends nothing yet, and returns its job."""

    async def create_and_start(recipient_count):
        for index in range(recipient_count):
            await add_recipient(name=f"Customer {index}")
        broadcast_id = (await post_broadcast()).json()["id"]
        job = SendBroadcastBatchJob(org_id=organisation.id, broadcast_id=broadcast_id)
        await start_broadcast(context, job)
        return job

    return create_and_start


async def test_repeated_request_sends_once(
    add_recipient, post_broadcast, run_jobs, list_sent_texts
):
    await add_recipient()
    broadcast_id = str(uuid4())

    await asyncio.gather(post_broadcast(id=broadcast_id), post_broadcast(id=broadcast_id))
    await run_jobs()

    assert len(list_sent_texts()) == 1


async def test_two_schedulers_send_once_per_recipient(
    context, start_sending, run_jobs, list_sent_texts
):
    job = await start_sending(3)

    await asyncio.gather(send_broadcast_batch(context, job), send_broadcast_batch(context, job))
    await start_broadcast(context, job)
    await run_jobs()

    assert list_sent_texts() == [f"Hi Customer {index}, see you tomorrow." for index in range(3)]


async def test_killed_worker_leaves_one_unconfirmed_recipient(
    context, agent_client, start_sending, get_broadcast, clock, run_jobs, list_sent_texts
):
    job = await start_sending(3)
    async with context.begin_transaction() as session:
        batch = await plan_batch(session, await lock_broadcast(session, **job.model_dump()))
        await claim_recipients(session, batch, max_count=1)

    clock.shift(timedelta(minutes=3))
    await fail_unconfirmed_messages(context)
    await run_jobs()

    path = f"/broadcasts/{job.broadcast_id}/recipients"
    [failed] = await list_items(agent_client, path, status="failed")
    assert failed["errorCode"] == "delivery_unconfirmed"
    assert ((await get_broadcast())["status"], len(list_sent_texts())) == ("done", 2)


async def test_opt_out_during_the_broadcast_is_honoured(
    context, add_recipient, start_sending, get_broadcast, run_jobs
):
    conversation = await add_recipient()
    await start_sending(0)

    await update_entity(context, conversation.contact, is_opted_out=True)
    await run_jobs()

    assert (await get_broadcast())["skippedCount"] == 1


async def test_cancellation_stops_the_remaining_sends(
    context, agent_client, start_sending, get_broadcast, run_jobs
):
    job = await start_sending(BATCH_SIZE + 2)
    await send_broadcast_batch(context, job)

    await agent_client.post(f"/broadcasts/{job.broadcast_id}/cancel")
    await run_jobs()

    broadcast = await get_broadcast()
    assert (broadcast["sentCount"], broadcast["cancelledCount"]) == (BATCH_SIZE, 2)


async def test_paused_template_stops_the_broadcast(
    provider_template, start_sending, get_broadcast, run_jobs
):
    await start_sending(BATCH_SIZE + 2)
    provider_template.status = "PAUSED"

    await run_jobs()

    broadcast = await get_broadcast()
    assert (broadcast["errorCode"], broadcast["cancelledCount"]) == ("template_unavailable", 2)


async def test_spam_limit_stops_the_broadcast(
    simulator, whatsapp_number, start_sending, get_broadcast, run_jobs
):
    await start_sending(BATCH_SIZE + 2)
    simulator.fail_next_sends(whatsapp_number, 131048)

    await run_jobs()

    broadcast = await get_broadcast()
    assert (broadcast["status"], broadcast["errorCode"]) == ("failed", "sending_limit_reached")


async def test_unlinked_number_stops_the_broadcast(
    context, business_number, start_sending, get_broadcast, run_jobs
):
    await start_sending(1)
    await update_entity(context, business_number, status=NumberStatus.UNLINKED)

    await run_jobs()

    assert (await get_broadcast())["errorCode"] == "number_unavailable"


async def test_late_failure_corrects_the_counts(
    simulator, whatsapp_number, start_sending, get_broadcast, run_jobs
):
    await start_sending(2)
    simulator.fail_next_sends(whatsapp_number, 131026)
    await run_jobs()

    await simulator.flush_webhooks()
    await run_jobs()

    broadcast = await get_broadcast()
    assert (broadcast["sentCount"], broadcast["failedCount"]) == (1, 1)


async def test_throttled_message_is_sent_after_its_backoff(
    simulator, whatsapp_number, start_sending, get_broadcast, clock, run_jobs
):
    await start_sending(1)
    simulator.fail_next_sends(whatsapp_number, 130429)

    for _ in range(3):
        await run_jobs()
        clock.shift(timedelta(seconds=2))

    broadcast = await get_broadcast()
    assert (broadcast["status"], broadcast["sentCount"]) == ("done", 1)


async def test_reply_does_not_wait_for_an_unconfirmed_broadcast_message(
    simulator, customer, whatsapp_number, agent_client, conversation_id, post_broadcast, run_jobs
):
    simulator.lose_next_response(whatsapp_number, is_delivered=False)
    await post_broadcast(labelId=None, conversationIds=[conversation_id])
    await run_jobs()

    await post_message(agent_client, conversation_id, "Right away")
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Right away"]


async def test_concurrent_reservations_stay_within_80_a_second(context, business_number):
    async def reserve_batch():
        async with context.begin_transaction() as session:
            return await reserve_send_times(session, number_id=business_number.id, send_count=50)

    batches = await asyncio.gather(*(reserve_batch() for _ in range(4)))

    send_times = sorted(send_time for batch in batches for send_time in batch)
    assert min(end - start for start, end in pairwise(send_times)) >= timedelta(seconds=1 / 80)


async def test_recipient_pages_list_each_contact_once(agent_client, start_sending):
    job = await start_sending(52)

    recipients = await list_items(agent_client, f"/broadcasts/{job.broadcast_id}/recipients")

    assert len(recipients) == len({item["contact"]["name"] for item in recipients}) == 52
