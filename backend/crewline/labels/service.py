from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.labels.models import Label


async def list_labels(session: AsyncSession, *, org_id: UUID) -> Sequence[Label]:
    query = select(Label).filter_by(org_id=org_id).order_by(func.lower(Label.name))
    return (await session.scalars(query)).all()
