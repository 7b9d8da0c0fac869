"""Registrations, and the helper handles that let one account have several calls."""

import asyncio
from contextlib import suppress
from uuid import UUID

from crewline.core.secrets import hash_token
from crewline.providers.telephony.gateway import SipCredentials
from crewline.providers.telephony.janus.client import JanusClient, JanusError
from crewline.providers.telephony.janus.state import JanusAccount, JanusState, SipHandle

SPARE_HANDLE_COUNT = 12
MAX_HANDLE_COUNT = 50


class JanusAccounts:
    def __init__(self, client: JanusClient, state: JanusState) -> None:
        self.credentials_by_number_id: dict[UUID, SipCredentials] = {}
        self._client = client
        self._state = state
        self._lock = asyncio.Lock()

    def requires_new_handles(self, credentials: SipCredentials) -> bool:
        """Whether the account's handles have other credentials, or failed and carry no call."""
        account = self._state.accounts.get(credentials.number_id)
        if account is None or account.credentials_hash != hash_token(repr(credentials)):
            return True
        handles = self._state.list_handles(credentials.number_id)
        return account.master_id is None and not any(handle.call for handle in handles)

    async def send_registration(self, credentials: SipCredentials) -> None:
        number_id = credentials.number_id
        self.credentials_by_number_id[number_id] = credentials
        account = self._state.accounts.get(number_id)
        if account is None:
            handle_id = await self._client.attach_handle()
            account = JanusAccount(
                credentials_hash=hash_token(repr(credentials)), master_handle_id=handle_id
            )
            self._state.accounts[number_id] = account
            self._state.handles[handle_id] = SipHandle(id=handle_id, number_id=number_id)
        body = _build_register_request(credentials) | {"refresh": account.master_id is not None}
        try:
            await self._client.send_plugin_request(account.master_handle_id, body)
        except JanusError:
            account.master_id = None
            raise

    async def remove_account(self, number_id: UUID) -> None:
        """Detach the account's handles, which unregisters it."""
        async with self._lock:
            self.credentials_by_number_id.pop(number_id, None)
            self._state.accounts.pop(number_id, None)
            handles = self._state.list_handles(number_id)
            for handle in handles:
                del self._state.handles[handle.id]
            # The master handle goes last: Janus 1.1.2 crashes if it still has helpers.
            for handle in reversed(handles):
                with suppress(JanusError):
                    await self._client.send_request("detach", handle_id=handle.id)

    async def attach_spare_handles(self) -> None:
        async with self._lock:
            for number_id, account in list(self._state.accounts.items()):
                handles = self._state.list_handles(number_id)
                call_count = sum(handle.call is not None for handle in handles)
                expected_count = min(call_count + SPARE_HANDLE_COUNT, MAX_HANDLE_COUNT)
                if master_id := account.master_id:
                    for _ in range(expected_count - len(handles)):
                        await self._attach_helper(number_id, master_id)

    async def _attach_helper(self, number_id: UUID, master_id: int) -> None:
        handle_id = await self._client.attach_handle()
        # Janus requires a username and replaces it with the master's.
        body = {
            "request": "register",
            "type": "helper",
            "username": "helper",
            "master_id": master_id,
        }
        await self._client.send_plugin_request(handle_id, body)
        self._state.handles[handle_id] = SipHandle(id=handle_id, number_id=number_id)


def _build_register_request(credentials: SipCredentials) -> dict[str, object]:
    server_uri = f"sip:{credentials.proxy or credentials.domain};transport={credentials.transport}"
    return {
        "request": "register",
        "username": f"sip:{credentials.username}@{credentials.domain}",
        "authuser": credentials.auth_username,
        "secret": credentials.password,
        "display_name": credentials.caller_id,
        "proxy": f"sip:{credentials.domain}",
        "outbound_proxy": server_uri,
        f"force_{credentials.transport}": True,
        "incoming_header_prefixes": ["P-Asserted-Identity", "Privacy"],
    }
