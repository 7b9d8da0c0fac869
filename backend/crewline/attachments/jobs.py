from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class DeleteFilesJob(JobPayload):
    job_name = "delete_files"
    queue = JobQueue.MEDIA

    attachment_ids: list[UUID]
