from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database import get_org_entity
from crewline.core.errors import NotFoundError
from crewline.users.models import User


async def list_users(session: AsyncSession, *, org_id: UUID) -> Sequence[User]:
    """Return all members. Deactivated members are included, since history names them."""
    result = await session.scalars(select(User).filter_by(org_id=org_id).order_by(User.name))
    return result.all()


async def get_active_user(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> User:
    user = await get_org_entity(session, User, org_id=org_id, entity_id=user_id)
    if not user.is_active:
        raise NotFoundError(f"user_id={user_id} is deactivated")
    return user
