import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import SecretStr
from websockets import Subprotocol
from websockets.asyncio.client import connect

from crewline.providers.telephony.gateway import CallGateway, SnapshotStore
from crewline.providers.telephony.janus.accounts import JanusAccounts
from crewline.providers.telephony.janus.client import JanusClient
from crewline.providers.telephony.janus.events import JanusEventReader
from crewline.providers.telephony.janus.gateway import JanusGateway
from crewline.providers.telephony.janus.state import JanusState


@asynccontextmanager
async def connect_janus(
    url: str, api_secret: SecretStr | None, store: SnapshotStore
) -> AsyncIterator[CallGateway]:
    """Resume the stored session or create one. It outlives the connection, with its calls."""
    state = JanusState.model_validate_json(await store.load_snapshot() or "{}")
    async with (
        connect(url, subprotocols=[Subprotocol("janus-protocol")], proxy=None) as connection,
        asyncio.TaskGroup() as group,
    ):
        client = JanusClient(connection, api_secret.get_secret_value() if api_secret else None)
        reader = JanusEventReader(state)
        accounts = JanusAccounts(client, state)
        tasks = [group.create_task(client.read_frames(reader.handle_frame))]
        session_id = await client.open_session(state.session_id)
        if session_id != state.session_id:
            state.session_id, state.accounts, state.handles = session_id, {}, {}
        tasks.append(group.create_task(client.send_keepalives()))
        tasks.append(
            group.create_task(
                _follow_state_changes(state, reader.has_state_changed, accounts, store)
            )
        )
        yield JanusGateway(client, state, reader, accounts)
        for task in tasks:
            task.cancel()


async def _follow_state_changes(
    state: JanusState, has_changed: asyncio.Event, accounts: JanusAccounts, store: SnapshotStore
) -> None:
    saved_snapshot = None
    while await has_changed.wait():
        has_changed.clear()
        while (snapshot := state.model_dump_json()) != saved_snapshot:
            await store.save_snapshot(snapshot)
            saved_snapshot = snapshot
            await accounts.attach_spare_handles()
