import asyncio
from datetime import timedelta

from tests.support.api import list_conversation_ids, list_messages, post_message
from tests.support.factories import create_conversation
from tests.support.templates import post_template


async def test_reply_reaches_the_customer(simulator, customer, reply_id, run_jobs):
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["First"]


async def test_accepted_reply_has_status_sent(get_reply_state, run_jobs):
    await run_jobs()

    assert await get_reply_state() == ("sent", None)


async def test_concurrent_workers_deliver_each_reply_once_and_in_order(
    simulator, customer, agent_client, conversation_id, run_jobs
):
    bodies = [f"Reply {index}" for index in range(8)]
    for body in bodies:
        await post_message(agent_client, conversation_id, body)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    assert simulator.list_received_texts(customer) == bodies


async def test_reply_reaches_a_customer_without_phone_number(
    simulator, whatsapp_number, agent_client, run_jobs
):
    customer = simulator.add_customer(phone=None)
    await simulator.send_text(customer, whatsapp_number, "Hello")
    [conversation_id] = await list_conversation_ids(agent_client)

    await post_message(agent_client, conversation_id, "Welcome")
    await run_jobs()

    assert simulator.list_received_texts(customer) == ["Welcome"]


async def test_window_is_checked_again_at_send_time(get_reply_state, run_jobs, clock):
    clock.shift(timedelta(hours=25))

    await run_jobs()

    assert await get_reply_state() == ("failed", "service_window_closed")


async def test_template_to_a_withheld_caller_fails_as_unreachable(
    context, business_number, agent_client, template, run_jobs
):
    conversation = await create_conversation(context, business_number)
    await post_template(agent_client, conversation.id, template, {"1": "Piotr"})

    await run_jobs()

    [message] = await list_messages(agent_client, conversation.id)
    assert message["errorCode"] == "recipient_unreachable"
