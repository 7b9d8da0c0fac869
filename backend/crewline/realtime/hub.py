"""Distributes committed events to this process's sockets over one LISTEN connection."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from sqlalchemy import NullPool, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from crewline.auth.models import AuthSession
from crewline.auth.sessions import REVOCATIONS_CHANNEL
from crewline.core.database import build_engine_url
from crewline.core.events import EVENTS_CHANNEL
from crewline.realtime.event_log import BATCH_SIZE, read_event_frames
from crewline.realtime.schemas import CloseCode
from crewline.realtime.subscription import Subscription
from crewline.users.models import User

# Polling detects a dead connection and recovers from a missed notification.
POLL_INTERVAL_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5

SESSION_ROLES_QUERY = (
    select(AuthSession.id, User.role).join(User).where(AuthSession.id == any_(bindparam("ids")))
)

logger = structlog.get_logger()


@dataclass
class OrgChannel:
    last_event_id: int
    subscriptions: set[Subscription] = field(default_factory=set)


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._engine = create_async_engine(
            build_engine_url(database_url),
            poolclass=NullPool,
            isolation_level="AUTOCOMMIT",
            connect_args={
                "command_timeout": QUERY_TIMEOUT_SECONDS,
                "server_settings": {"application_name": "crewline-event-hub"},
            },
        )
        self._channels: dict[UUID, OrgChannel] = {}
        self._changed_org_ids: set[UUID] = set()
        self._is_session_check_due = False
        self._has_work = asyncio.Event()

    @contextmanager
    def add_subscription(self, subscription: Subscription, last_event_id: int) -> Iterator[None]:
        """Queue new events for subscription. last_event_id is a recent value of the counter."""
        org_id = subscription.member.org_id
        channel = self._channels.setdefault(org_id, OrgChannel(last_event_id))
        channel.subscriptions.add(subscription)
        self._schedule_event_read(org_id)
        try:
            yield
        finally:
            channel.subscriptions.remove(subscription)
            if not channel.subscriptions:
                del self._channels[org_id]

    async def run_forever(self) -> None:
        while True:
            try:
                async with self._engine.connect() as connection, asyncio.TaskGroup() as group:
                    await self._add_listeners(connection)
                    group.create_task(self._poll_forever())
                    group.create_task(self._process_work_forever(connection))
            except Exception as error:
                logger.warning("event_listener_disconnected", error=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _add_listeners(self, connection: AsyncConnection) -> None:
        driver = (await connection.get_raw_connection()).driver_connection
        assert driver is not None
        await driver.add_listener(
            EVENTS_CHANNEL,
            lambda _connection, _pid, _channel, org_id: self._schedule_event_read(UUID(org_id)),
        )
        await driver.add_listener(REVOCATIONS_CHANNEL, lambda *_: self._schedule_session_check())
        # The check fails on the closed connection, which starts the reconnect at once.
        driver.add_termination_listener(lambda _connection: self._schedule_session_check())

    def _schedule_event_read(self, org_id: UUID) -> None:
        self._changed_org_ids.add(org_id)
        self._has_work.set()

    def _schedule_session_check(self) -> None:
        self._is_session_check_due = True
        self._has_work.set()

    async def _poll_forever(self) -> None:
        while True:
            self._changed_org_ids.update(self._channels)
            self._schedule_session_check()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _process_work_forever(self, connection: AsyncConnection) -> None:
        while await self._has_work.wait():
            self._has_work.clear()
            if self._is_session_check_due:
                self._is_session_check_due = False
                await self._close_revoked_subscriptions(connection)
            org_ids, self._changed_org_ids = self._changed_org_ids, set()
            for org_id in org_ids:
                await self._distribute_events(connection, org_id)

    async def _distribute_events(self, connection: AsyncConnection, org_id: UUID) -> None:
        channel = self._channels.get(org_id)
        if channel is None:
            return
        frames = await read_event_frames(connection, org_id=org_id, after_id=channel.last_event_id)
        for frame in frames:
            channel.last_event_id = frame.id
            for subscription in channel.subscriptions:
                subscription.push_frame(frame)
        if len(frames) == BATCH_SIZE:
            self._schedule_event_read(org_id)

    async def _close_revoked_subscriptions(self, connection: AsyncConnection) -> None:
        subscriptions = [
            subscription
            for channel in self._channels.values()
            for subscription in channel.subscriptions
        ]
        session_ids = [subscription.member.auth_session_id for subscription in subscriptions]
        rows = await connection.execute(SESSION_ROLES_QUERY, {"ids": session_ids})
        roles_by_session_id = {row.id: row.role for row in rows}
        for subscription in subscriptions:
            role = roles_by_session_id.get(subscription.member.auth_session_id)
            if role is None:
                subscription.request_close(CloseCode.UNAUTHORIZED)
            elif role != subscription.member.role:
                subscription.request_close(CloseCode.FORBIDDEN)
