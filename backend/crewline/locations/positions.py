"""Stores and lists positions. No coordinate may enter an event, a job, an error or a log line."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.identity import Member
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.geography import GeoPoint
from crewline.features.models import FeatureKey
from crewline.features.service import is_feature_enabled
from crewline.locations.schemas import PositionResponse
from crewline.locations.windows import WindowLoader
from crewline.positions.models import LocationShare, Position, SharingMode

MAX_POSITION_AGE = timedelta(hours=2)


async def store_position(session: AsyncSession, user: Member, point: GeoPoint) -> None:
    # The lock orders this upload with a concurrent change of the mode.
    share = await session.get(LocationShare, user.id, with_for_update=True)
    mode = share.mode if share else SharingMode.OFF
    now = get_current_time()
    loader = WindowLoader(session, org_id=user.org_id, start=now, end=now + timedelta.resolution)
    if not await loader.list_windows(mode, user.id):
        detail = f"user_id={user.id} with mode={mode} has no active sharing window"
        raise ConflictError(ErrorCode.OUTSIDE_SHARING_WINDOW, detail)
    values = point.model_dump() | {"updated_at": now, "auth_session_id": user.auth_session_id}
    await session.execute(
        insert(Position)
        .values(user_id=user.id, org_id=user.org_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


async def list_visible_positions(session: AsyncSession, *, org_id: UUID) -> list[PositionResponse]:
    """Return the positions within MAX_POSITION_AGE that were uploaded in a still active window."""
    now = get_current_time()
    loader = WindowLoader(
        session, org_id=org_id, start=now - MAX_POSITION_AGE, end=now + MAX_POSITION_AGE
    )
    rows = await session.execute(
        select(
            Position.user_id, Position.lat, Position.lng, Position.updated_at, LocationShare.mode
        )
        .join_from(Position, LocationShare)
        .where(Position.org_id == org_id)
        .order_by(Position.updated_at.desc())
    )
    return [
        PositionResponse(
            **row._asdict(), visible_until=min(window.end, row.updated_at + MAX_POSITION_AGE)
        )
        for row in rows
        for window in await loader.list_windows(row.mode, row.user_id)
        if window.start <= row.updated_at and now < window.end
    ]


async def delete_hidden_positions(session: AsyncSession, *, org_id: UUID) -> None:
    # A locked row is being replaced or deleted by another transaction.
    query = select(Position.user_id).filter_by(org_id=org_id).with_for_update(skip_locked=True)
    hidden_user_ids = set(await session.scalars(query))
    if await is_feature_enabled(session, FeatureKey.TEAM_MAP, org_id=org_id):
        visible_positions = await list_visible_positions(session, org_id=org_id)
        hidden_user_ids -= {position.user_id for position in visible_positions}
    await session.execute(delete(Position).where(Position.user_id.in_(hidden_user_ids)))
