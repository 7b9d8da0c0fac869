from crewline.callbacks.jobs import RemindOfCallbackJob
from crewline.callbacks.service import find_booked_callback
from crewline.conversations.service import lock_conversation
from crewline.core.clock import get_current_time
from crewline.notifications.schemas import NotificationText
from crewline.notifications.service import get_subscriber_ids, notify_users
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

REMINDER_TEXT = NotificationText(en="Time to call back", nl="Tijd om terug te bellen")

tasks = TaskRouter()


@tasks.handle_job(RemindOfCallbackJob)
async def send_callback_reminder(context: ServerContext, job: RemindOfCallbackJob) -> None:
    async with context.begin_transaction() as session:
        conversation = await lock_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        callback = await find_booked_callback(session, conversation)
        if callback is None or callback.is_reminder_sent or callback.due_at > get_current_time():
            return
        callback.is_reminder_sent = True
        assignee_id = callback.assignee_id
        user_ids = {assignee_id} if assignee_id else get_subscriber_ids(conversation)
        notify_users(session, conversation, REMINDER_TEXT, user_ids=user_ids)
