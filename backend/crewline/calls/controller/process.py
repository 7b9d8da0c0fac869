"""Runs the controller while it holds the advisory lock, and reconnects after any failure."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewline.calls.controller.call_controller import CallController
from crewline.calls.controller.snapshots import DatabaseSnapshotStore
from crewline.calls.service import CONTROLLER_CHANNEL, CONTROLLER_LOCK_ID
from crewline.core.logging import describe_error
from crewline.providers.telephony.gateway import CallGateway, GatewayConnector
from crewline.runtime.context import ServerContext

CONTROLLER_POLL_SECONDS = 1
CONTROLLER_RECONNECT_SECONDS = 2
LOCK_CHECK_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


async def run_controller(context: ServerContext, connect_gateway: GatewayConnector) -> None:
    """Run until cancelled. A second process is a standby until the lock is released."""
    while True:
        try:
            async with context.engine.connect() as connection:
                try:
                    await connection.execution_options(isolation_level="AUTOCOMMIT")
                    if await connection.scalar(
                        select(func.pg_try_advisory_lock(CONTROLLER_LOCK_ID))
                    ):
                        await _control_calls(context, connection, connect_gateway)
                finally:
                    # A connection that returned to the pool would keep the lock and the listener.
                    await connection.invalidate()
        except* Exception as errors:
            logger.error("call_controller_disconnected", **describe_error(errors.exceptions[0]))
        await asyncio.sleep(CONTROLLER_RECONNECT_SECONDS)


async def _control_calls(
    context: ServerContext, connection: AsyncConnection, connect_gateway: GatewayConnector
) -> None:
    async with connect_gateway(DatabaseSnapshotStore(context)) as gateway:
        controller = CallController(context, gateway)
        await controller.resume_calls()
        await controller.registrar.sync_accounts()
        logger.info("call_controller_connected")
        try:
            async with asyncio.TaskGroup() as group:
                group.create_task(_receive_gateway_events(controller, gateway))
                group.create_task(_watch_database(controller, connection))
        finally:
            await controller.close()


async def _receive_gateway_events(controller: CallController, gateway: CallGateway) -> None:
    while True:
        controller.start_task(controller.handle_event(await gateway.receive_event()))


async def _watch_database(controller: CallController, connection: AsyncConnection) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, call_id: object) -> None:
        controller.start_task(controller.advance_call(UUID(str(call_id))))

    driver = (await connection.get_raw_connection()).driver_connection
    assert driver is not None
    await driver.add_listener(CONTROLLER_CHANNEL, handle_notification)
    while True:
        # This fails if the connection, and with it the lock, was lost.
        await driver.execute("SELECT 1", timeout=LOCK_CHECK_TIMEOUT_SECONDS)
        await controller.advance_calls()
        await asyncio.sleep(CONTROLLER_POLL_SECONDS)
        await controller.registrar.sync_accounts()
