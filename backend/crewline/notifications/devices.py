from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import AuthSession
from crewline.core.database import acquire_advisory_lock
from crewline.notifications.models import DeviceToken, DeviceTokenKind
from crewline.notifications.schemas import DeviceTokenRequest
from crewline.providers.push.items import PushItem
from crewline.runtime.context import ServerContext
from crewline.users.models import User


async def register_device_token(
    session: AsyncSession, *, auth_session_id: UUID, request: DeviceTokenRequest
) -> None:
    """Replace the session's token of request.kind, and remove the token from any other session."""
    await acquire_advisory_lock(session, f"device_token:{auth_session_id}")
    is_replaced = or_(
        DeviceToken.auth_session_id == auth_session_id, DeviceToken.token == request.token
    )
    await session.execute(delete(DeviceToken).filter_by(kind=request.kind).where(is_replaced))
    session.add(DeviceToken(auth_session_id=auth_session_id, **request.model_dump()))


async def list_device_tokens(
    session: AsyncSession, *, org_id: UUID, user_ids: Collection[UUID] | None, kind: DeviceTokenKind
) -> Sequence[DeviceToken]:
    """Return the tokens of the active members in user_ids, or of all of them if it is None."""
    query = (
        select(DeviceToken)
        .join(AuthSession)
        .join(User, User.id == AuthSession.user_id)
        .where(DeviceToken.kind == kind, User.org_id == org_id, User.is_active)
    )
    if user_ids is not None:
        query = query.where(User.id.in_(user_ids))
    return (await session.scalars(query)).all()


async def send_push_items(context: ServerContext, items: Sequence[PushItem]) -> None:
    """Post items to the relay, if one is configured, and delete the unregistered tokens."""
    if context.providers.push_relay is None:
        return
    if unregistered_token_ids := await context.providers.push_relay.send_items(items):
        async with context.begin_transaction() as session:
            await session.execute(
                delete(DeviceToken).where(DeviceToken.id.in_(unregistered_token_ids))
            )
