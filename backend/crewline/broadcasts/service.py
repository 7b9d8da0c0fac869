from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.audience import count_audience, require_own_audience
from crewline.broadcasts.jobs import StartBroadcastJob
from crewline.broadcasts.models import Broadcast, BroadcastStatus
from crewline.broadcasts.personalisation import render_summary_text
from crewline.broadcasts.progress import lock_broadcast, record_broadcast_update, stop_broadcast
from crewline.broadcasts.schemas import AudienceRequest, AudienceResponse, BroadcastRequest
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.jobs import enqueue_job
from crewline.templates.scheduling import require_future_time
from crewline.templates.sending import get_sendable_template, retain_header_attachment


async def preview_audience(
    session: AsyncSession, request: AudienceRequest, *, org_id: UUID
) -> AudienceResponse:
    await require_own_audience(session, request, org_id=org_id)
    template = await get_sendable_template(session, org_id=org_id, template_id=request.template_id)
    return await count_audience(session, request, template)


async def create_broadcast(
    session: AsyncSession, request: BroadcastRequest, *, org_id: UUID, author_id: UUID
) -> Broadcast:
    """Store the broadcast of request, or return it if request.id is already stored."""
    broadcast_id = request.id or uuid4()
    await acquire_advisory_lock(session, f"broadcast:{broadcast_id}")
    if stored_broadcast := await session.get(Broadcast, broadcast_id):
        if stored_broadcast.org_id != org_id:
            raise ConflictError(ErrorCode.CONFLICT, f"id={broadcast_id} is already in use")
        return stored_broadcast

    await require_own_audience(session, request, org_id=org_id)
    template = await get_sendable_template(session, org_id=org_id, template_id=request.template_id)
    if request.scheduled_at is not None:
        require_future_time(request.scheduled_at)
    broadcast = Broadcast(
        id=broadcast_id,
        org_id=org_id,
        author_id=author_id,
        template_id=template.id,
        template_name=template.name,
        body=render_summary_text(template, request.variables),
        variables=request.variables,
        attachment=await retain_header_attachment(
            session, template, request.attachment_id, conversation_id=None
        ),
        label_id=request.label_id,
        conversation_ids=request.conversation_ids,
        status=BroadcastStatus.SCHEDULED if request.scheduled_at else BroadcastStatus.SENDING,
        scheduled_at=request.scheduled_at,
    )
    session.add(broadcast)
    await session.flush()
    job = StartBroadcastJob(org_id=org_id, broadcast_id=broadcast_id)
    enqueue_job(session, job, run_at=request.scheduled_at)
    record_broadcast_update(session, broadcast)
    return broadcast


async def cancel_broadcast(session: AsyncSession, *, org_id: UUID, broadcast_id: UUID) -> Broadcast:
    broadcast = await lock_broadcast(session, org_id=org_id, broadcast_id=broadcast_id)
    if broadcast.is_active:
        await stop_broadcast(session, broadcast, error_code=None)
    return broadcast
