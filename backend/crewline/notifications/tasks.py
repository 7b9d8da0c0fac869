from crewline.conversations.service import get_conversation
from crewline.notifications.devices import list_device_tokens, send_push_items
from crewline.notifications.jobs import SendNotificationJob
from crewline.notifications.models import DeviceTokenKind
from crewline.notifications.schemas import NotificationText
from crewline.providers.push.items import Alert, build_alert_item
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

UNKNOWN_CONTACT = NotificationText(en="Unknown contact", nl="Onbekend contact")

tasks = TaskRouter()


@tasks.handle_job(SendNotificationJob)
async def send_notification(context: ServerContext, job: SendNotificationJob) -> None:
    async with context.begin_transaction() as session:
        conversation = await get_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        devices = await list_device_tokens(
            session, org_id=job.org_id, user_ids=job.user_ids, kind=DeviceTokenKind.ALERT
        )
    contact_name = conversation.contact.name or conversation.contact.phone_e164
    items = []
    for device in devices:
        alert = Alert(
            title=contact_name or UNKNOWN_CONTACT.get_translation(device.language),
            message=job.text.get_translation(device.language),
            group_id=str(conversation.id),
            data={"conversationId": str(conversation.id)},
        )
        items.append(build_alert_item(device, alert, bundle_id=context.settings.app_bundle_id))
    await send_push_items(context, items)
