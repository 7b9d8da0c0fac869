"""Sends one socket the events that it missed, and then the live ones."""

import asyncio

from fastapi import WebSocket

from crewline.auth.identity import Member
from crewline.core.events import EventCounter
from crewline.realtime.event_log import BATCH_SIZE, read_event_frames
from crewline.realtime.hub import EventHub
from crewline.realtime.schemas import HeartbeatFrame, SyncReadyFrame, SyncResetFrame
from crewline.realtime.subscription import Subscription
from crewline.runtime.context import ServerContext

HEARTBEAT_INTERVAL_SECONDS = 25


async def stream_events(
    websocket: WebSocket,
    context: ServerContext,
    subscription: Subscription,
    *,
    last_event_id: int | None,
) -> None:
    async with context.begin_transaction() as session:
        counter = await session.get(EventCounter, subscription.member.org_id)
    newest_id = counter.last_event_id if counter else 0
    last_pruned_id = counter.last_pruned_event_id if counter else 0

    if last_event_id is None:
        last_event_id = newest_id
    elif not last_pruned_id <= last_event_id <= newest_id:
        await websocket.send_text(SyncResetFrame().model_dump_json())
        last_event_id = newest_id

    hub: EventHub = websocket.app.state.event_hub
    # Subscribing before the replay leaves no gap. The overlap is removed by id.
    with hub.add_subscription(subscription, newest_id):
        last_event_id = await _replay_events(websocket, context, subscription.member, last_event_id)
        await websocket.send_text(SyncReadyFrame(last_event_id=last_event_id).model_dump_json())
        await _send_live_events(websocket, subscription, last_event_id)


async def _replay_events(
    websocket: WebSocket, context: ServerContext, member: Member, after_id: int
) -> int:
    """Send the stored events above after_id, and return the id of the last one."""
    while True:
        async with context.engine.connect() as connection:
            frames = await read_event_frames(connection, org_id=member.org_id, after_id=after_id)
        for frame in frames:
            after_id = frame.id
            if frame.is_visible_to(member.id):
                await websocket.send_text(frame.json_text)
        if len(frames) < BATCH_SIZE:
            return after_id


async def _send_live_events(
    websocket: WebSocket, subscription: Subscription, after_id: int
) -> None:
    async with asyncio.TaskGroup() as group:
        group.create_task(_send_heartbeats(websocket))
        while frame := await subscription.frames.get():
            if frame.id > after_id:
                await websocket.send_text(frame.json_text)


async def _send_heartbeats(websocket: WebSocket) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await websocket.send_text(HeartbeatFrame().model_dump_json())
