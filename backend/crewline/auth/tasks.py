from datetime import timedelta

from sqlalchemy import delete

from crewline.auth.models import AuthAttempt, AuthSession, SingleUseToken
from crewline.auth.sessions import SESSION_IDLE_TIMEOUT, revoke_auth_sessions
from crewline.auth.throttle import THROTTLE_WINDOW
from crewline.core.clock import get_current_time
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


@tasks.run_every(timedelta(hours=1))
async def delete_expired_auth_records(context: ServerContext) -> None:
    now = get_current_time()
    async with context.begin_transaction() as session:
        await revoke_auth_sessions(session, AuthSession.refreshed_at < now - SESSION_IDLE_TIMEOUT)
        await session.execute(
            delete(AuthAttempt).where(AuthAttempt.created_at < now - THROTTLE_WINDOW)
        )
        await session.execute(delete(SingleUseToken).where(SingleUseToken.expires_at < now))
