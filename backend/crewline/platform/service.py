from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.images import replace_image
from crewline.auth.passwords import hash_password, verify_password
from crewline.auth.sessions import revoke_user_sessions
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import NotFoundError
from crewline.organisations.models import Organisation
from crewline.platform.schemas import PlatformUserRequest
from crewline.team.membership import update_membership
from crewline.users.models import User
from crewline.users.service import lock_user, require_unused_email


async def upsert_user(
    session: AsyncSession, external_id: str, request: PlatformUserRequest
) -> User:
    """Create or update the user. Repeating a request changes nothing and ends no session."""
    if request.org_id and await session.get(Organisation, request.org_id) is None:
        raise NotFoundError(f"org_id={request.org_id} not found")
    user = await _lock_or_create_user(session, external_id, request)
    user.name, user.language = request.name, request.language
    await _update_credentials(session, user, request)

    is_active = user.is_active if request.is_active is None else request.is_active
    if "org_id" in request.model_fields_set and request.org_id != user.org_id:
        await _move_user(session, user, request.org_id)
    await update_membership(session, user, role=request.role, is_active=is_active)
    return user


async def _lock_or_create_user(
    session: AsyncSession, external_id: str, request: PlatformUserRequest
) -> User:
    await acquire_advisory_lock(session, f"platform-user:{external_id}")
    if user_id := await session.scalar(select(User.id).filter_by(external_id=external_id)):
        return await lock_user(session, user_id)
    await require_unused_email(session, request.email)
    user = User(external_id=external_id, **request.model_dump(exclude={"password", "is_active"}))
    session.add(user)
    await session.flush()
    return user


async def _update_credentials(
    session: AsyncSession, user: User, request: PlatformUserRequest
) -> None:
    if request.email != user.email:
        await require_unused_email(session, request.email)
        user.email = request.email
        await revoke_user_sessions(session, user.id)
    if request.password and not await verify_password(request.password, user.password_hash):
        user.password_hash = await hash_password(request.password)
        await revoke_user_sessions(session, user.id)


async def _move_user(session: AsyncSession, user: User, org_id: UUID | None) -> None:
    """Deactivate user in the current organisation, then set org_id."""
    if user.org_id is not None:
        await replace_image(session, org_id=user.org_id, old_id=user.avatar_id, new_id=None)
        user.avatar_id = None
    await update_membership(session, user, role=None, is_active=False)
    user.org_id = org_id
