from uuid import uuid4

from crewline.labels.models import Label
from tests.routes.registry import Id
from tests.support.api import get_conversation, list_messages
from tests.support.factories import save_entity
from tests.support.images import upload_image
from tests.support.queries import find_conversation_id

MESSAGE = {"id": str(uuid4()), "attachmentId": Id("attachment_id")}

PUBLIC_OPERATIONS = {"check_health", "receive_webhook", "verify_webhook"}
AGENT_OPERATIONS = {
    "assign_conversation",
    "count_conversations",
    "create_message",
    "download_attachment",
    "get_conversation",
    "list_conversations",
    "list_labels",
    "list_messages",
    "mark_conversation_read",
    "register_device_token",
    "retry_attachment_download",
    "retry_message",
    "search_contacts",
    "search_conversations",
    "set_conversation_status",
    "upload_attachment",
    "add_conversation_label",
    "create_label",
    "follow_conversation",
    "list_contact_conversations",
    "mark_conversation_unread",
    "remove_conversation_label",
    "start_conversation",
    "unfollow_conversation",
    "update_contact",
    "update_label",
}
REQUEST_BODIES = {
    "start_conversation": [{"numberId": Id("number_id"), "contactId": Id("contact_id")}],
    "update_label": [{"name": "Fault", "colour": "red"}],
    "assign_conversation": [{"assigneeId": Id("user_id")}],
    "create_message": [
        MESSAGE | {"kind": "media"},
        MESSAGE | {"kind": "note", "body": "Can you look?", "mentionedUserIds": [Id("user_id")]},
        MESSAGE | {"kind": "template", "templateId": Id("template_id")},
    ],
}


async def create_conversation(tenant):
    await tenant.get_id("number_id")
    simulator = tenant.simulator
    message = await simulator.send_text(simulator.add_customer(), tenant.whatsapp_number, "Hello")
    return await find_conversation_id(tenant.context, provider_message_id=message.id)


async def get_contact_id(tenant):
    conversation = await get_conversation(tenant.client, await tenant.get_id("conversation_id"))
    return conversation["contactId"]


async def get_message_id(tenant):
    return (await list_messages(tenant.client, await tenant.get_id("conversation_id")))[0]["id"]


async def create_label(tenant):
    label = Label(org_id=tenant.admin.org_id, name=tenant.admin.id.hex[:8], colour="red")
    return (await save_entity(tenant.context, label)).id


ID_FACTORIES = {
    "attachment_id": lambda tenant: upload_image(tenant.client),
    "contact_id": get_contact_id,
    "conversation_id": create_conversation,
    "label_id": create_label,
    "message_id": get_message_id,
}
