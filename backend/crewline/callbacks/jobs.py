from uuid import UUID

from crewline.core.jobs import JobPayload


class RemindOfCallbackJob(JobPayload):
    job_name = "remind_of_callback"

    org_id: UUID
    conversation_id: UUID
