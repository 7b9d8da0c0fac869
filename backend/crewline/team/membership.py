"""Changes a user's organisation, role and activation."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.sessions import request_socket_check
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import ConflictError, ErrorCode
from crewline.invitations.models import Invitation
from crewline.team.offboarding import offboard_member
from crewline.users.models import User, UserRole
from crewline.users.service import record_user_update


async def update_membership(
    session: AsyncSession, user: User, *, role: UserRole | None, is_active: bool | None
) -> None:
    """Apply role and is_active to the locked user. None keeps the current value."""
    was_admin, was_active = _is_active_admin(user), user.is_active
    user.role = role or user.role
    user.is_active = user.is_active if is_active is None else is_active
    if was_admin and not _is_active_admin(user) and user.org_id is not None:
        await _require_active_admin(session, user.org_id)
        # The user knows these links, and could regain access with them.
        await session.execute(delete(Invitation).filter_by(inviter_id=user.id))
    if was_active and not user.is_active:
        await offboard_member(session, user)
    await request_socket_check(session)
    record_user_update(session, user)


def _is_active_admin(user: User) -> bool:
    return user.is_active and user.role == UserRole.ADMIN


async def _require_active_admin(session: AsyncSession, org_id: UUID) -> None:
    # Without the lock, two admins could demote each other concurrently.
    await acquire_advisory_lock(session, f"admins:{org_id}")
    query = select(User.id).filter_by(org_id=org_id, role=UserRole.ADMIN, is_active=True)
    if await session.scalar(query) is None:
        raise ConflictError(ErrorCode.LAST_ADMIN, f"org_id={org_id} would have no active admin")
