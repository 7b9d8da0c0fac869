from sqlalchemy.dialects.postgresql import insert

from crewline.calls.models import GatewaySnapshot
from crewline.runtime.context import ServerContext

SNAPSHOT_KEY = "gateway"


class DatabaseSnapshotStore:
    def __init__(self, context: ServerContext) -> None:
        self._context = context

    async def load_snapshot(self) -> str | None:
        async with self._context.begin_transaction() as session:
            row = await session.get(GatewaySnapshot, SNAPSHOT_KEY)
        return row.value if row else None

    async def save_snapshot(self, snapshot: str) -> None:
        query = insert(GatewaySnapshot).values(key=SNAPSHOT_KEY, value=snapshot)
        async with self._context.begin_transaction() as session:
            await session.execute(
                query.on_conflict_do_update(index_elements=["key"], set_={"value": snapshot})
            )
