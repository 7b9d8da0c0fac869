"""A gateway and carrier in memory. It opens no connection and carries no audio."""

import asyncio
import time
from collections import defaultdict
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from crewline.providers.telephony.gateway import (
    CallDisconnected,
    CallGateway,
    CallOffered,
    CallProgressed,
    GatewayError,
    GatewayEvent,
    MediaChanged,
    RegistrationChanged,
    RegistrationErrorCode,
    SipCredentials,
    SnapshotStore,
)
from dev.simulator.models import SimulatorModel

FAKE_SDP = "v=0\r\no=- 0 0 IN IP4 0.0.0.0\r\ns=fake-call-gateway\r\nt=0 0\r\n"
# These values make a registration fail, so that each reason can be tried.
REJECTED_PASSWORD = "wrong"
UNREACHABLE_DOMAIN = "unreachable.example"


class FakeCall(SimulatorModel):
    id: UUID = Field(default_factory=uuid4)
    direction: Literal["in", "out"]
    # The number that the customer dialled, or the caller id that they see.
    business_number: str
    customer_phone: str | None
    state: Literal["ringing", "connected", "voicemail", "ended"] = "ringing"
    tones: str = ""
    timestamp: float = Field(default_factory=lambda: time.time())
    greeting: bytes = Field(b"", exclude=True)
    recording: bytes = Field(b"", exclude=True)


class FakeCallGateway:
    def __init__(self) -> None:
        self.accounts: dict[UUID, SipCredentials] = {}
        self.calls: dict[UUID, FakeCall] = {}
        self.events = asyncio.Queue[GatewayEvent]()
        self._end_signals = defaultdict[UUID, asyncio.Event](asyncio.Event)

    @asynccontextmanager
    async def connect(self, store: SnapshotStore) -> AsyncIterator[CallGateway]:
        yield self

    # The customer's side.

    def find_number_id(self, business_number: str) -> UUID | None:
        return next(
            (key for key, item in self.accounts.items() if item.caller_id == business_number), None
        )

    def start_customer_call(self, number_id: UUID, customer_phone: str | None) -> FakeCall:
        call = FakeCall(
            direction="in",
            business_number=self.accounts[number_id].caller_id,
            customer_phone=customer_phone,
        )
        self.calls[call.id] = call
        self.events.put_nowait(CallOffered(call.id, number_id, customer_phone, FAKE_SDP))
        return call

    def answer_customer_call(self, call: FakeCall) -> None:
        call.state = "connected"
        self.events.put_nowait(CallProgressed(call.id, FAKE_SDP, is_answered=True))
        self.events.put_nowait(MediaChanged(call.id, is_receiving=True))

    def end_customer_call(
        self, call: FakeCall, sip_status: int = 200, *, recording: bytes = b""
    ) -> None:
        if call.state != "ended":
            call.state, call.recording = "ended", recording
            self._end_signals[call.id].set()
            self.events.put_nowait(CallDisconnected(call.id, sip_status))

    # CallGateway.

    async def resume_calls(self) -> dict[UUID, bool]:
        return {
            call.id: call.state != "ringing"
            for call in self.calls.values()
            if call.state != "ended"
        }

    async def receive_event(self) -> GatewayEvent:
        return await self.events.get()

    async def register_account(self, credentials: SipCredentials) -> None:
        self.accounts.pop(credentials.number_id, None)
        error_code = None
        if credentials.password == REJECTED_PASSWORD:
            error_code = RegistrationErrorCode.CREDENTIALS_REJECTED
        elif credentials.domain == UNREACHABLE_DOMAIN:
            error_code = RegistrationErrorCode.CARRIER_UNREACHABLE
        else:
            self.accounts[credentials.number_id] = credentials
        self.events.put_nowait(RegistrationChanged(credentials.number_id, error_code))

    async def retain_accounts(self, number_ids: Collection[UUID]) -> None:
        self.accounts = {key: item for key, item in self.accounts.items() if key in number_ids}

    async def dial_call(self, call_id: UUID, *, number_id: UUID, phone_e164: str, sdp: str) -> None:
        if number_id not in self.accounts:
            raise GatewayError(f"number_id={number_id} is not registered")
        self.calls[call_id] = FakeCall(
            id=call_id,
            direction="out",
            business_number=self.accounts[number_id].caller_id,
            customer_phone=phone_e164,
        )

    async def accept_call(self, call_id: UUID, sdp: str) -> None:
        self._get_ringing_call(call_id).state = "connected"
        self.events.put_nowait(MediaChanged(call_id, is_receiving=True))

    async def record_voicemail(self, call_id: UUID, *, sdp: str, greeting: bytes) -> bytes:
        call = self._get_ringing_call(call_id)
        call.state, call.greeting = "voicemail", greeting
        await self._end_signals[call_id].wait()
        return call.recording

    async def send_tones(self, call_id: UUID, tones: str) -> None:
        self.calls[call_id].tones += tones

    async def hang_up_call(self, call_id: UUID) -> None:
        if call_id in self.calls:
            self.calls[call_id].state = "ended"
            self._end_signals[call_id].set()

    def _get_ringing_call(self, call_id: UUID) -> FakeCall:
        call = self.calls[call_id]
        if call.state != "ringing":
            raise GatewayError(f"call_id={call_id} has state={call.state}")
        return call
