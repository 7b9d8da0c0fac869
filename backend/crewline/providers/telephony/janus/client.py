"""Requests and events of one session of Janus's WebSocket API."""

import asyncio
import json
from collections.abc import Callable, Mapping
from contextlib import suppress
from uuid import uuid4

from pydantic import AliasPath, BaseModel, Field
from websockets.asyncio.client import ClientConnection

from crewline.providers.telephony.gateway import GatewayError

JANUS_TIMEOUT_SECONDS = 10
KEEPALIVE_INTERVAL_SECONDS = 20


class SipResult(BaseModel):
    event: str = ""
    code: int = 0
    master_id: int | None = None
    # The From URI is username in incomingcall, and caller in missed_call.
    username: str = ""
    caller: str = ""
    headers: dict[str, str] = {}


class PluginData(BaseModel):
    call_id: str | None = None
    result: SipResult = SipResult()
    error_code: int | None = None
    error: str = ""


class JanusFrame(BaseModel):
    janus: str
    transaction: str = ""
    sender: int = 0
    receiving: bool = False
    created_id: int = Field(0, validation_alias=AliasPath("data", "id"))
    error_code: int | None = Field(None, validation_alias=AliasPath("error", "code"))
    sdp: str | None = Field(None, validation_alias=AliasPath("jsep", "sdp"))
    plugin: PluginData = Field(PluginData(), validation_alias=AliasPath("plugindata", "data"))


class JanusError(GatewayError):
    def __init__(self, frame: JanusFrame) -> None:
        super().__init__(f"Janus returned error code={frame.error_code or frame.plugin.error_code}")
        # It can contain a phone number, so it is not part of the message.
        self.plugin_reason = frame.plugin.error


class JanusClient:
    def __init__(self, connection: ClientConnection, api_secret: str | None) -> None:
        self.session_id: int | None = None
        self._connection = connection
        self._api_secret = api_secret
        self._responses_by_transaction: dict[str, asyncio.Queue[JanusFrame]] = {}

    async def read_frames(self, handle_event: Callable[[JanusFrame], None]) -> None:
        """Pass on responses and events, and raise when the connection or the session ends."""
        while True:
            frame = JanusFrame.model_validate_json(await self._connection.recv())
            if frame.janus == "timeout":
                raise ConnectionError(f"Janus session_id={self.session_id} timed out")
            if frame.sender:
                handle_event(frame)
            if responses := self._responses_by_transaction.get(frame.transaction):
                responses.put_nowait(frame)

    async def send_keepalives(self) -> None:
        while True:
            await self.send_request("keepalive")
            await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)

    async def open_session(self, previous_session_id: int | None) -> int:
        """Claim previous_session_id, or create a session if Janus no longer has that one."""
        if previous_session_id is not None:
            with suppress(JanusError):
                await self.send_request("claim", session_id=previous_session_id)
                self.session_id = previous_session_id
        self.session_id = self.session_id or (await self.send_request("create")).created_id
        return self.session_id

    async def attach_handle(self) -> int:
        return (await self.send_request("attach", plugin="janus.plugin.sip")).created_id

    async def send_plugin_request(
        self, handle_id: int, body: Mapping[str, object], jsep: Mapping[str, object] | None = None
    ) -> JanusFrame:
        """Send body to the SIP plugin and return its first event."""
        return await self.send_request(
            "message", awaits_event=True, handle_id=handle_id, body=body, jsep=jsep
        )

    async def send_request(
        self, request_type: str, *, awaits_event: bool = False, **fields: object
    ) -> JanusFrame:
        transaction = uuid4().hex
        request = {
            "janus": request_type,
            "transaction": transaction,
            "apisecret": self._api_secret,
            "session_id": self.session_id,
            **fields,
        }
        responses = self._responses_by_transaction[transaction] = asyncio.Queue[JanusFrame]()
        try:
            async with asyncio.timeout(JANUS_TIMEOUT_SECONDS):
                await self._connection.send(
                    json.dumps({key: value for key, value in request.items() if value is not None})
                )
                frame = await responses.get()
                if awaits_event and frame.janus == "ack":
                    frame = await responses.get()
        finally:
            del self._responses_by_transaction[transaction]
        if frame.error_code or frame.plugin.error_code:
            raise JanusError(frame)
        return frame
