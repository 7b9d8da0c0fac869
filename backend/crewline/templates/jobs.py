from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class SyncTemplatesJob(JobPayload):
    job_name = "sync_templates"
    queue = JobQueue.BROADCASTS

    org_id: UUID
    wa_business_account_id: str


class QueueScheduledMessageJob(JobPayload):
    job_name = "queue_scheduled_message"

    org_id: UUID
    scheduled_message_id: UUID
