from uuid import UUID

from crewline.core.jobs import JobPayload


class DeliverNextMessageJob(JobPayload):
    """Send the conversation's oldest queued message."""

    job_name = "deliver_next_message"

    org_id: UUID
    conversation_id: UUID
