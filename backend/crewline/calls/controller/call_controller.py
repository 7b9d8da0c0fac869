"""Compares each call's row with the gateway, and performs the step that is due."""

import asyncio
from collections.abc import Coroutine
from datetime import datetime
from uuid import UUID
from weakref import WeakValueDictionary

import structlog

from crewline.calls.completion import end_call
from crewline.calls.controller.gateway_events import apply_gateway_event, resume_answered_call
from crewline.calls.controller.inbound import create_inbound_call
from crewline.calls.controller.registrar import Registrar
from crewline.calls.models import Call
from crewline.calls.pushes import push_ringing_call
from crewline.calls.service import list_live_call_ids, lock_live_call, record_call_update
from crewline.calls.state_machine import get_timeout_reason, is_voicemail_due, set_recording
from crewline.calls.voicemail.recording import take_voicemail
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection
from crewline.core.clock import get_current_time
from crewline.core.logging import describe_error
from crewline.providers.telephony.gateway import (
    CallDisconnected,
    CallGateway,
    CallOffered,
    GatewayError,
    GatewayEvent,
    RegistrationChanged,
)
from crewline.runtime.context import ServerContext

RECORDING_SHUTDOWN_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class CallController:
    def __init__(self, context: ServerContext, gateway: CallGateway) -> None:
        self.registrar = Registrar(context, gateway)
        self.recording_tasks: dict[UUID, asyncio.Task[None]] = {}
        self._context = context
        self._gateway = gateway
        self._gateway_call_ids: set[UUID] = set()
        self._call_locks = WeakValueDictionary[UUID, asyncio.Lock]()
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[None, None, None]) -> asyncio.Task[None]:
        """Run coroutine concurrently. Its failure is logged, and the next poll repairs the call."""
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)
        return task

    async def resume_calls(self) -> None:
        for call_id, is_answered in (await self._gateway.resume_calls()).items():
            self._gateway_call_ids.add(call_id)
            async with self._context.begin_transaction() as session:
                if is_answered and (call := await lock_live_call(session, call_id)):
                    await resume_answered_call(session, call)

    async def handle_event(self, event: GatewayEvent) -> None:
        if isinstance(event, RegistrationChanged):
            await self.registrar.store_result(event)
        elif isinstance(event, CallOffered):
            await self._handle_offer(event)
        else:
            async with self._get_lock(event.call_id), self._context.begin_transaction() as session:
                if isinstance(event, CallDisconnected):
                    self._gateway_call_ids.discard(event.call_id)
                if call := await lock_live_call(session, event.call_id):
                    await apply_gateway_event(session, call, event)

    async def advance_calls(self) -> None:
        async with self._context.begin_transaction() as session:
            call_ids = {*await list_live_call_ids(session), *self._gateway_call_ids}
        if call_ids:
            await asyncio.wait([self.start_task(self.advance_call(item)) for item in call_ids])

    async def advance_call(self, call_id: UUID) -> None:
        async with self._get_lock(call_id):
            try:
                is_live = await self._perform_due_step(call_id)
            except GatewayError as error:
                logger.warning("call_step_refused", call_id=str(call_id), reason=str(error))
                # The next poll ends the row, since the gateway no longer has the call.
                is_live = False
            if not is_live:
                await self._gateway.hang_up_call(call_id)
                self._gateway_call_ids.discard(call_id)

    async def close(self) -> None:
        """Store the recordings in progress. Other calls continue in the gateway."""
        for call_id in list(self.recording_tasks):
            self.start_task(self._gateway.hang_up_call(call_id))
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=RECORDING_SHUTDOWN_TIMEOUT_SECONDS)
        for task in self._tasks:
            task.cancel()

    async def _handle_offer(self, offer: CallOffered) -> None:
        async with self._get_lock(offer.call_id), self._context.begin_transaction() as session:
            self._gateway_call_ids.add(offer.call_id)
            call = await create_inbound_call(session, offer)
        if call.ringing_user_ids:
            await push_ringing_call(self._context, call)

    async def _perform_due_step(self, call_id: UUID) -> bool:
        """Return whether the call is still live. The row is committed before the gateway acts."""
        async with self._context.begin_transaction() as session:
            call = await lock_live_call(session, call_id)
            if call is None:
                return False
            now = get_current_time()
            if reason := self._get_end_reason(call, now):
                await end_call(session, call, reason)
                return False
            if should_record := is_voicemail_due(call, now):
                set_recording(call, now)
                record_call_update(session, call)
            sdp, tones = call.pending_sdp, call.pending_tones
            call.pending_sdp, call.pending_tones = None, ""

        if should_record:
            task = self.start_task(take_voicemail(self._context, self._gateway, call))
            self.recording_tasks[call_id] = task
            task.add_done_callback(lambda _: self.recording_tasks.pop(call_id))
        if sdp is not None:
            await self._connect_device(call, sdp)
        if tones and call.state == CallState.ANSWERED:
            await self._gateway.send_tones(call_id, tones)
        return True

    async def _connect_device(self, call: Call, sdp: str) -> None:
        if call.direction == MessageDirection.IN:
            await self._gateway.accept_call(call.id, sdp)
        elif phone_e164 := call.contact.phone_e164:
            self._gateway_call_ids.add(call.id)
            await self._gateway.dial_call(
                call.id, number_id=call.number_id, phone_e164=phone_e164, sdp=sdp
            )

    def _get_end_reason(self, call: Call, now: datetime) -> CallEndReason | None:
        if call.state == CallState.VOICEMAIL:
            is_connected = call.id in self.recording_tasks
        else:
            awaits_dialling = call.direction == MessageDirection.OUT and bool(call.pending_sdp)
            is_connected = awaits_dialling or call.id in self._gateway_call_ids
        return get_timeout_reason(call, now) if is_connected else CallEndReason.CONNECTION_LOST

    def _get_lock(self, call_id: UUID) -> asyncio.Lock:
        return self._call_locks.setdefault(call_id, asyncio.Lock())

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("call_task_failed", **describe_error(error))
