"""Applies Janus's events to the session state and converts them to gateway events."""

import asyncio
import time
from uuid import UUID, uuid4

from crewline.providers.telephony.gateway import (
    CallDisconnected,
    CallOffered,
    CallProgressed,
    GatewayEvent,
    MediaChanged,
    RegistrationChanged,
)
from crewline.providers.telephony.janus.client import JanusFrame
from crewline.providers.telephony.janus.state import HandleCall, JanusState, SipHandle
from crewline.providers.telephony.sdp import add_static_rtpmaps, set_active_dtls_role
from crewline.providers.telephony.sip import get_caller_number, get_registration_error


class JanusEventReader:
    def __init__(self, state: JanusState) -> None:
        self.events = asyncio.Queue[GatewayEvent]()
        self.has_state_changed = asyncio.Event()
        # By call id, for the recordings that wait for the end of their call.
        self.end_signals: dict[UUID, asyncio.Event] = {}
        self._state = state

    def handle_frame(self, frame: JanusFrame) -> None:
        handle = self._state.handles.get(frame.sender)
        if handle and (
            event := self._read_account_event(handle, frame) or self._read_call_event(handle, frame)
        ):
            self.events.put_nowait(event)
            self.has_state_changed.set()

    def release_handle(self, handle: SipHandle) -> None:
        if handle.call and (end_signal := self.end_signals.pop(handle.call.id, None)):
            end_signal.set()
        handle.call = None
        handle.release_time = time.time()
        self.has_state_changed.set()

    def _read_account_event(self, handle: SipHandle, frame: JanusFrame) -> GatewayEvent | None:
        result = frame.plugin.result
        account = self._state.accounts[handle.number_id]
        match result.event:
            case "registered" if handle.id == account.master_handle_id:
                account.master_id = result.master_id
                return RegistrationChanged(handle.number_id, None)
            case "registration_failed":
                account.master_id = None
                return RegistrationChanged(handle.number_id, get_registration_error(result.code))
            case "incomingcall":
                handle.call = HandleCall(
                    id=uuid4(), sip_call_id=frame.plugin.call_id, is_offered=True
                )
                caller_number = get_caller_number(result.username, result.headers)
                sdp = set_active_dtls_role(add_static_rtpmaps(frame.sdp)) if frame.sdp else None
                return CallOffered(handle.call.id, handle.number_id, caller_number, sdp)
            case "missed_call":
                return CallOffered(
                    uuid4(), handle.number_id, get_caller_number(result.caller, {}), sdp=None
                )
        return None

    def _read_call_event(self, handle: SipHandle, frame: JanusFrame) -> GatewayEvent | None:
        call, result = handle.call, frame.plugin.result
        if call is None:
            return None
        if frame.janus == "media":
            return MediaChanged(call.id, frame.receiving)
        # A rejected INVITE produces a hangup on the handle of another call.
        if frame.plugin.call_id != call.sip_call_id:
            return None
        if result.event in ("progress", "accepted"):
            return CallProgressed(call.id, frame.sdp, is_answered=result.event == "accepted")
        if result.event == "hangup":
            self.release_handle(handle)
            return CallDisconnected(call.id, result.code)
        return None
