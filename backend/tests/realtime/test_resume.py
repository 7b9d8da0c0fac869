from datetime import timedelta

from crewline.realtime.tasks import prune_events


async def list_initial_frame_types(socket):
    return [frame["type"] for frame in await socket.receive_until("sync.ready")]


async def test_first_connection_starts_at_the_newest_event(
    open_socket, agent_client, conversation_id
):
    socket = await open_socket(agent_client)

    assert await socket.receive_until("sync.ready") == [{"type": "sync.ready", "lastEventId": 2}]


async def test_resume_replays_only_the_missed_events(
    open_socket, agent_client, conversation_id, send_customer_text
):
    await send_customer_text("Missed")

    socket = await open_socket(agent_client, last_event_id=2)

    frames = await socket.receive_until("sync.ready")
    assert [frame.get("id") for frame in frames] == [3, 4, None]


async def test_id_ahead_of_the_counter_gets_a_reset(open_socket, agent_client):
    socket = await open_socket(agent_client, last_event_id=99)

    assert await list_initial_frame_types(socket) == ["sync.reset", "sync.ready"]


async def test_id_older_than_the_retention_gets_a_reset(
    context, open_socket, agent_client, conversation_id, clock
):
    clock.shift(timedelta(days=8))
    await prune_events(context)

    socket = await open_socket(agent_client, last_event_id=1)

    assert await list_initial_frame_types(socket) == ["sync.reset", "sync.ready"]


async def test_client_that_saw_every_pruned_event_gets_no_reset(
    context, open_socket, agent_client, conversation_id, clock
):
    clock.shift(timedelta(days=8))
    await prune_events(context)

    socket = await open_socket(agent_client, last_event_id=2)

    assert await list_initial_frame_types(socket) == ["sync.ready"]
