import asyncio

import pytest

from crewline.core.events import Event, record_event
from crewline.realtime.event_log import EventFrame
from crewline.realtime.subscription import MAX_QUEUED_FRAME_COUNT, Subscription
from tests.support.api import get_conversation


async def record_example_event(context, org_id, value, recipient_ids=None):
    async with context.begin_transaction() as session:
        event = Event(type="example", data=value)
        record_event(session, event, org_id=org_id, recipient_ids=recipient_ids)


@pytest.fixture
async def socket(open_socket, agent_client):
    socket = await open_socket(agent_client)
    await socket.receive_frame("sync.ready")
    return socket


async def test_inbound_message_is_streamed(socket, send_customer_text):
    await send_customer_text('Say "hello" \\ 👋')

    frame = await socket.receive_frame("message.new")
    assert frame["data"]["body"] == 'Say "hello" \\ 👋'


async def test_event_data_equals_a_fresh_fetch(socket, agent_client, send_customer_text):
    await send_customer_text("Hello")

    data = (await socket.receive_frame("conversation.updated"))["data"]
    assert data == await get_conversation(agent_client, data["id"])


async def test_concurrent_commits_are_streamed_with_consecutive_ids(context, organisation, socket):
    await asyncio.gather(
        *(record_example_event(context, organisation.id, index) for index in range(30))
    )

    event_ids = [(await socket.receive_frame("example"))["id"] for _ in range(30)]
    assert event_ids == list(range(1, 31))


async def test_event_of_another_organisation_is_not_streamed(
    context, organisation, other_org_admin, socket
):
    await record_example_event(context, other_org_admin.org_id, "foreign")
    await record_example_event(context, organisation.id, "own")

    assert (await socket.receive_frame("example"))["data"] == "own"


async def test_personal_event_reaches_only_its_recipients(context, agent, colleague, socket):
    await record_example_event(context, agent.org_id, "for colleague", [colleague.id])
    await record_example_event(context, agent.org_id, "for agent", [agent.id])

    assert (await socket.receive_frame("example"))["data"] == "for agent"


async def test_stream_continues_after_the_listener_reconnects(
    context, organisation, socket, database_connection
):
    await record_example_event(context, organisation.id, "before")
    await socket.receive_frame("example")
    database_connection.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'crewline-event-hub'"
    )

    await record_example_event(context, organisation.id, "after")

    assert (await socket.receive_frame("example"))["data"] == "after"


async def test_invalid_token_closes_the_socket(open_socket, client):
    socket = await open_socket(client)

    assert await socket.wait_for_close_code() == 4401


async def test_sign_out_closes_the_socket(socket, agent_client):
    await agent_client.post("/auth/logout")

    assert await socket.wait_for_close_code() == 4401


async def test_full_queue_requests_a_reconnect(agent):
    subscription = Subscription(agent)

    for event_id in range(MAX_QUEUED_FRAME_COUNT + 1):
        subscription.push_frame(EventFrame(event_id, "{}", None))

    assert subscription.close_code.result() == 1013
