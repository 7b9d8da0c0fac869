import asyncio
import re
from collections.abc import Collection
from uuid import UUID, uuid4

from crewline.providers.telephony.gateway import (
    CallDisconnected,
    GatewayError,
    GatewayEvent,
    RegistrationChanged,
    RegistrationErrorCode,
    SipCredentials,
)
from crewline.providers.telephony.janus.accounts import JanusAccounts
from crewline.providers.telephony.janus.client import JanusClient, JanusError
from crewline.providers.telephony.janus.events import JanusEventReader
from crewline.providers.telephony.janus.state import HandleCall, JanusState, SipHandle
from crewline.providers.telephony.pcm import get_pcm_seconds
from crewline.providers.telephony.recorder import PcmTrack, answer_offer, record_after_greeting
from crewline.providers.telephony.sdp import restrict_to_carrier_codecs

TEMPORARILY_UNAVAILABLE = 480


class JanusGateway:
    def __init__(
        self,
        client: JanusClient,
        state: JanusState,
        reader: JanusEventReader,
        accounts: JanusAccounts,
    ) -> None:
        self._client = client
        self._state = state
        self._reader = reader
        self._accounts = accounts

    async def resume_calls(self) -> dict[UUID, bool]:
        calls = {}
        for handle in list(self._state.handles.values()):
            status = await self._probe_call_status(handle)
            if status in ("idle", "closing"):
                handle.call = None
            elif handle.call is None:
                # Its offer was lost while no controller was connected.
                await self._end_sip_call(handle, is_offered=status == "invited")
            else:
                handle.call.is_offered = status == "invited"
                calls[handle.call.id] = status.startswith("incall")
        return calls

    async def receive_event(self) -> GatewayEvent:
        return await self._reader.events.get()

    async def register_account(self, credentials: SipCredentials) -> None:
        if self._accounts.requires_new_handles(credentials):
            await self._remove_account(credentials.number_id)
        try:
            await self._accounts.send_registration(credentials)
        except JanusError:
            error_code = RegistrationErrorCode.CARRIER_UNREACHABLE
            self._reader.events.put_nowait(RegistrationChanged(credentials.number_id, error_code))

    async def retain_accounts(self, number_ids: Collection[UUID]) -> None:
        for number_id in self._state.accounts.keys() - number_ids:
            await self._remove_account(number_id)

    async def dial_call(self, call_id: UUID, *, number_id: UUID, phone_e164: str, sdp: str) -> None:
        credentials = self._accounts.credentials_by_number_id.get(number_id)
        handles = [item for item in self._state.list_handles(number_id) if item.is_available]
        if credentials is None or not handles:
            raise GatewayError(f"number_id={number_id} has no available handle")
        # Janus gives an inbound call to the first free handle, so the last avoids a collision.
        handle = handles[-1]
        handle.call = HandleCall(id=call_id, sip_call_id=uuid4().hex)
        self._reader.has_state_changed.set()
        identity = f"<sip:{credentials.caller_id}@{credentials.domain}>"
        body = {
            "request": "call",
            "call_id": handle.call.sip_call_id,
            "uri": f"sip:{phone_e164}@{credentials.domain}",
            "headers": {"P-Asserted-Identity": identity, "P-Preferred-Identity": identity},
        }
        jsep = {"type": "offer", "sdp": restrict_to_carrier_codecs(sdp), "trickle": False}
        await self._client.send_plugin_request(handle.id, body, jsep)

    async def accept_call(self, call_id: UUID, sdp: str) -> None:
        handle, call = self._get_call(call_id)
        jsep = {"type": "answer", "sdp": sdp, "trickle": False}
        await self._client.send_plugin_request(handle.id, {"request": "accept"}, jsep)
        call.is_offered = False

    async def record_voicemail(self, call_id: UUID, *, sdp: str, greeting: bytes) -> bytes:
        _, call = self._get_call(call_id)
        has_ended = self._reader.end_signals[call.id] = asyncio.Event()
        greeting_track = PcmTrack(greeting)
        async with answer_offer(sdp, greeting_track) as (answer_sdp, remote_track):
            await self.accept_call(call_id, answer_sdp)
            return await record_after_greeting(
                remote_track, greeting_track, has_ended, greeting_seconds=get_pcm_seconds(greeting)
            )

    async def send_tones(self, call_id: UUID, tones: str) -> None:
        handle, _ = self._get_call(call_id)
        for tone in tones:
            await self._client.send_plugin_request(
                handle.id, {"request": "dtmf_info", "digit": tone}
            )

    async def hang_up_call(self, call_id: UUID) -> None:
        handle = self._state.find_call_handle(call_id)
        if handle and (call := handle.call):
            self._reader.release_handle(handle)
            await self._end_sip_call(handle, is_offered=call.is_offered)

    def _get_call(self, call_id: UUID) -> tuple[SipHandle, HandleCall]:
        handle = self._state.find_call_handle(call_id)
        if handle is None or handle.call is None:
            raise GatewayError(f"call_id={call_id} has ended")
        return handle, handle.call

    async def _end_sip_call(self, handle: SipHandle, *, is_offered: bool) -> None:
        body = (
            {"request": "decline", "code": TEMPORARILY_UNAVAILABLE}
            if is_offered
            else {"request": "hangup"}
        )
        # The plugin sends no event if the call has just ended.
        await self._client.send_request("message", handle_id=handle.id, body=body)

    async def _probe_call_status(self, handle: SipHandle) -> str:
        """The plugin has no status request, but names the status when it refuses an accept."""
        try:
            await self._client.send_plugin_request(handle.id, {"request": "accept"})
        except JanusError as error:
            if match := re.search(r"status=(\w+)", error.plugin_reason):
                return match[1]
            if "Missing SDP" in error.plugin_reason:
                return "invited"
        return "idle"

    async def _remove_account(self, number_id: UUID) -> None:
        for handle in self._state.list_handles(number_id):
            if call := handle.call:
                await self.hang_up_call(call.id)
                self._reader.events.put_nowait(CallDisconnected(call.id, TEMPORARILY_UNAVAILABLE))
        await self._accounts.remove_account(number_id)
        self._reader.has_state_changed.set()
