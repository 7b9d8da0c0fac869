"""The handles of a Janus session. Its JSON form is the snapshot that a restart resumes from."""

import time
from uuid import UUID

from pydantic import BaseModel

# Janus keeps a handle busy for about a second after a hangup.
HANDLE_REUSE_DELAY_SECONDS = 3


class HandleCall(BaseModel):
    id: UUID
    sip_call_id: str | None
    # An inbound call that is not accepted yet must be declined instead of hung up.
    is_offered: bool = False


class SipHandle(BaseModel):
    """A plugin handle, which carries one call at a time."""

    id: int
    number_id: UUID
    call: HandleCall | None = None
    release_time: float = 0

    @property
    def is_available(self) -> bool:
        return self.call is None and time.time() > self.release_time + HANDLE_REUSE_DELAY_SECONDS


class JanusAccount(BaseModel):
    credentials_hash: str
    master_handle_id: int
    # The id with which helper handles join the registration, while it is valid.
    master_id: int | None = None


class JanusState(BaseModel):
    session_id: int | None = None
    accounts: dict[UUID, JanusAccount] = {}
    handles: dict[int, SipHandle] = {}

    def list_handles(self, number_id: UUID) -> list[SipHandle]:
        return [handle for handle in self.handles.values() if handle.number_id == number_id]

    def find_call_handle(self, call_id: UUID) -> SipHandle | None:
        return next(
            (item for item in self.handles.values() if item.call and item.call.id == call_id), None
        )
