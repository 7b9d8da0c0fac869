from uuid import UUID

from crewline.core.jobs import JobPayload
from crewline.notifications.schemas import NotificationText


class SendNotificationJob(JobPayload):
    job_name = "send_notification"

    org_id: UUID
    conversation_id: UUID
    # None addresses every member of the organisation.
    user_ids: list[UUID] | None
    text: NotificationText
