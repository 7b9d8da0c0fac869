"""Detects a revoked token before a reply fails on it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from crewline.core.jobs import JobPayload, JobQueue, enqueue_job
from crewline.numbers.health import NUMBER_ERRORS_BY_PROVIDER_CODE, set_number_error
from crewline.numbers.models import BusinessNumber, NumberErrorCode, NumberStatus
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppRefusalError
from crewline.providers.whatsapp.numbers import list_phone_numbers
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


class CheckNumberTokenJob(JobPayload):
    job_name = "check_number_token"
    queue = JobQueue.MEDIA

    number_id: UUID


@tasks.run_every(timedelta(hours=1))
async def schedule_token_checks(context: ServerContext) -> None:
    async with context.begin_transaction() as session:
        query = select(BusinessNumber.id).filter_by(status=NumberStatus.ACTIVE)
        for number_id in await session.scalars(query):
            enqueue_job(session, CheckNumberTokenJob(number_id=number_id))


@tasks.handle_job(CheckNumberTokenJob)
async def check_number_token(context: ServerContext, job: CheckNumberTokenJob) -> None:
    query = select(BusinessNumber).filter_by(id=job.number_id, status=NumberStatus.ACTIVE)
    async with context.begin_transaction() as session:
        number = await session.scalar(query)
    if number is None or (error_code := await _fetch_token_error(context, number)) is None:
        return
    async with context.begin_transaction() as session:
        # An admin can replace the token during the request.
        query = query.filter_by(encrypted_access_token=number.encrypted_access_token)
        if unchanged_number := await session.scalar(query.with_for_update(key_share=True)):
            await set_number_error(session, unchanged_number.id, error_code)


async def _fetch_token_error(
    context: ServerContext, number: BusinessNumber
) -> NumberErrorCode | None:
    try:
        await list_phone_numbers(
            context.providers.whatsapp,
            account_id=number.wa_business_account_id,
            access_token=decrypt_credentials(context.settings, number).access_token,
        )
    except WhatsAppError as error:
        if isinstance(error, WhatsAppRefusalError):
            return NUMBER_ERRORS_BY_PROVIDER_CODE.get(error.code)
    return None
