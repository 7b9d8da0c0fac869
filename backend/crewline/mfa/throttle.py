from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.client_device import ClientDevice
from crewline.auth.throttle import clear_attempts, record_attempt
from crewline.runtime.context import ServerContext


@asynccontextmanager
async def count_code_attempt(
    context: ServerContext, session: AsyncSession, *, user_id: UUID, device: ClientDevice
) -> AsyncIterator[None]:
    """Commit session with a failed attempt, which is cleared unless the block raises."""
    # A separate counter, because a correct password clears the counter of the email address.
    account = f"TOTP:{user_id}"
    await record_attempt(session, account=account, client_address=device.address)
    await context.commit_transaction(session)
    yield
    await clear_attempts(session, account=account, client_address=device.address)
