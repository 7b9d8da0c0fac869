from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.images import replace_image
from crewline.auth.identity import Member
from crewline.auth.models import AuthSession
from crewline.auth.sessions import revoke_auth_sessions
from crewline.core.errors import NotFoundError
from crewline.core.rows import fetch_rows, get_response_columns
from crewline.core.schemas import Page
from crewline.profiles.schemas import DeviceSessionResponse, ProfileRequest
from crewline.users.models import User
from crewline.users.service import lock_user, record_user_update


async def update_profile(session: AsyncSession, member: Member, request: ProfileRequest) -> User:
    user = await lock_user(session, member.id)
    if "avatar_id" in request.model_fields_set:
        await replace_image(
            session, org_id=member.org_id, old_id=user.avatar_id, new_id=request.avatar_id
        )
        user.avatar_id = request.avatar_id
    user.name = request.name or user.name
    user.language = request.language or user.language
    record_user_update(session, user)
    return user


async def list_device_sessions(
    session: AsyncSession, member: Member
) -> Page[DeviceSessionResponse]:
    is_current = (AuthSession.id == member.auth_session_id).label("is_current")
    query = (
        select(*get_response_columns(AuthSession, DeviceSessionResponse), is_current)
        .where(AuthSession.user_id == member.id)
        .order_by(is_current.desc(), AuthSession.refreshed_at.desc())
    )
    return Page[DeviceSessionResponse](items=await fetch_rows(session, query))


async def revoke_device_session(session: AsyncSession, member: Member, session_id: UUID) -> None:
    auth_session = await session.get(AuthSession, session_id)
    if auth_session is None or auth_session.user_id != member.id:
        raise NotFoundError(f"session_id={session_id} not found for user_id={member.id}")
    await revoke_auth_sessions(session, AuthSession.id == session_id)
