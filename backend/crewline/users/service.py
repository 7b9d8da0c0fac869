from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode, NotFoundError
from crewline.core.events import record_event
from crewline.users.models import User
from crewline.users.schemas import UserUpdatedEvent


async def list_users(session: AsyncSession, *, org_id: UUID) -> Sequence[User]:
    """Return all members. Deactivated members are included, since history names them."""
    result = await session.scalars(select(User).filter_by(org_id=org_id).order_by(User.name))
    return result.all()


async def get_active_user(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> User:
    user = await get_org_entity(session, User, org_id=org_id, entity_id=user_id)
    if not user.is_active:
        raise NotFoundError(f"user_id={user_id} is deactivated")
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock and reload the user. A change to credentials or membership takes this lock first."""
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def is_email_in_use(session: AsyncSession, email: str) -> bool:
    return await session.scalar(select(User.id).filter_by(email=email)) is not None


async def require_unused_email(session: AsyncSession, email: str) -> None:
    if await is_email_in_use(session, email):
        raise ConflictError(ErrorCode.EMAIL_IN_USE, "email belongs to an existing account")


def record_user_update(session: AsyncSession, user: User) -> None:
    if user.org_id is not None:
        record_event(session, UserUpdatedEvent(data=user), org_id=user.org_id)
