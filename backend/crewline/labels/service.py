from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.events import record_event
from crewline.core.jobs import enqueue_job
from crewline.labels.jobs import RemoveDeletedLabelJob
from crewline.labels.models import Label
from crewline.labels.schemas import LabelDeletedEvent, LabelRequest, LabelUpdatedEvent


async def list_labels(session: AsyncSession, *, org_id: UUID) -> Sequence[Label]:
    query = select(Label).filter_by(org_id=org_id).order_by(func.lower(Label.name))
    return (await session.scalars(query)).all()


async def create_label(session: AsyncSession, *, org_id: UUID, request: LabelRequest) -> Label:
    return await _save_label(session, Label(id=uuid4(), org_id=org_id), request)


async def update_label(
    session: AsyncSession, *, org_id: UUID, label_id: UUID, request: LabelRequest
) -> Label:
    label = await get_org_entity(session, Label, org_id=org_id, entity_id=label_id, for_update=True)
    return await _save_label(session, label, request)


async def delete_label(session: AsyncSession, *, org_id: UUID, label_id: UUID) -> None:
    label = await get_org_entity(session, Label, org_id=org_id, entity_id=label_id, for_update=True)
    await session.delete(label)
    record_event(session, LabelDeletedEvent(data=label), org_id=org_id)
    enqueue_job(session, RemoveDeletedLabelJob(org_id=org_id, label_id=label_id))


async def _save_label(session: AsyncSession, label: Label, request: LabelRequest) -> Label:
    duplicate_query = select(Label.id).where(
        Label.org_id == label.org_id,
        Label.id != label.id,
        func.lower(Label.name) == func.lower(request.name),
    )
    if await session.scalar(duplicate_query):
        raise ConflictError(ErrorCode.LABEL_NAME_TAKEN, f"name={request.name!r} is already in use")
    label.name = request.name
    label.colour = request.colour
    session.add(label)
    record_event(session, LabelUpdatedEvent(data=label), org_id=label.org_id)
    return label
