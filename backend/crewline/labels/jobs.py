from uuid import UUID

from crewline.core.jobs import JobPayload


class RemoveDeletedLabelJob(JobPayload):
    """Remove label_id from its conversations, in batches, so that no lock is held for long."""

    job_name = "remove_deleted_label"

    org_id: UUID
    label_id: UUID
