"""What the call controller requires of a gateway."""

from collections.abc import Callable, Collection
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class SipTransport(StrEnum):
    UDP = auto()
    TCP = auto()


class RegistrationErrorCode(StrEnum):
    CREDENTIALS_REJECTED = auto()
    ACCOUNT_NOT_FOUND = auto()
    CARRIER_UNREACHABLE = auto()
    CARRIER_REFUSED = auto()
    # The gateway or the call controller is not running.
    GATEWAY_UNAVAILABLE = auto()


class GatewayError(Exception):
    """The gateway refused a request."""


@dataclass(frozen=True, kw_only=True)
class SipCredentials:
    number_id: UUID
    caller_id: str
    domain: str
    username: str
    auth_username: str
    password: str = field(repr=False)
    # Changes with password and does not reveal it.
    password_revision: str
    proxy: str | None
    transport: SipTransport


@dataclass(frozen=True)
class RegistrationChanged:
    number_id: UUID
    # None if the account is registered.
    error_code: RegistrationErrorCode | None


@dataclass(frozen=True)
class CallOffered:
    call_id: UUID
    number_id: UUID
    # As the carrier formats it, or None if it is withheld.
    caller_number: str | None
    # None if the gateway cannot connect the call.
    sdp: str | None


@dataclass(frozen=True)
class CallProgressed:
    """An outbound call has early media or was answered. Only the first such event has sdp."""

    call_id: UUID
    sdp: str | None
    is_answered: bool


@dataclass(frozen=True)
class MediaChanged:
    call_id: UUID
    is_receiving: bool


@dataclass(frozen=True)
class CallDisconnected:
    call_id: UUID
    sip_status: int


GatewayEvent = RegistrationChanged | CallOffered | CallProgressed | MediaChanged | CallDisconnected


class SnapshotStore(Protocol):
    async def load_snapshot(self) -> str | None: ...

    async def save_snapshot(self, snapshot: str) -> None: ...


class CallGateway(Protocol):
    """A refused request raises GatewayError, and a lost connection any other exception."""

    async def resume_calls(self) -> dict[UUID, bool]:
        """Return the calls that outlived the previous connection, and whether each is answered."""
        ...

    async def receive_event(self) -> GatewayEvent: ...

    async def register_account(self, credentials: SipCredentials) -> None:
        """Start or repeat a registration. RegistrationChanged reports the result."""
        ...

    async def retain_accounts(self, number_ids: Collection[UUID]) -> None:
        """Unregister every account that is not in number_ids."""
        ...

    async def dial_call(
        self, call_id: UUID, *, number_id: UUID, phone_e164: str, sdp: str
    ) -> None: ...

    async def accept_call(self, call_id: UUID, sdp: str) -> None: ...

    async def record_voicemail(self, call_id: UUID, *, sdp: str, greeting: bytes) -> bytes:
        """Answer the offer in sdp, play greeting, and return what follows until the call ends.

        Both are PCM in the format of the pcm module.
        """
        ...

    async def send_tones(self, call_id: UUID, tones: str) -> None: ...

    async def hang_up_call(self, call_id: UUID) -> None:
        """End the call in any state. An unknown call_id is ignored."""
        ...


GatewayConnector = Callable[[SnapshotStore], AbstractAsyncContextManager[CallGateway]]
