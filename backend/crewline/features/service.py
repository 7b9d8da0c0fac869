from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.errors import ErrorCode, ForbiddenError
from crewline.core.events import record_event
from crewline.features.models import FeatureFlag, FeatureKey
from crewline.features.schemas import FeatureResponse, FeatureUpdatedEvent
from crewline.positions.models import Position


async def list_features(session: AsyncSession, *, org_id: UUID) -> list[FeatureResponse]:
    disabled_keys = await _list_disabled_keys(session, org_id)
    return [FeatureResponse(key=key, enabled=key not in disabled_keys) for key in FeatureKey]


async def is_feature_enabled(session: AsyncSession, key: FeatureKey, *, org_id: UUID) -> bool:
    return key not in await _list_disabled_keys(session, org_id)


async def require_feature(session: AsyncSession, key: FeatureKey, *, org_id: UUID) -> None:
    if not await is_feature_enabled(session, key, org_id=org_id):
        detail = f"feature key={key} is disabled in org_id={org_id}"
        raise ForbiddenError(ErrorCode.FEATURE_DISABLED, detail)


async def set_feature(
    session: AsyncSession, key: FeatureKey, *, org_id: UUID, enabled: bool
) -> FeatureResponse:
    await session.execute(
        insert(FeatureFlag)
        .values(org_id=org_id, key=key, enabled=enabled)
        .on_conflict_do_update(index_elements=["org_id", "key"], set_={"enabled": enabled})
    )
    if key == FeatureKey.TEAM_MAP and not enabled:
        await session.execute(delete(Position).filter_by(org_id=org_id))
    feature = FeatureResponse(key=key, enabled=enabled)
    record_event(session, FeatureUpdatedEvent(data=feature), org_id=org_id)
    return feature


async def _list_disabled_keys(session: AsyncSession, org_id: UUID) -> set[FeatureKey]:
    query = select(FeatureFlag.key).filter_by(org_id=org_id, enabled=False)
    return set(await session.scalars(query))
