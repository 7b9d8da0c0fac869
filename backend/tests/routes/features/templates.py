from datetime import timedelta
from uuid import uuid4

from crewline.core.clock import get_current_time
from tests.routes.registry import Id
from tests.support.images import upload_image

SCHEDULED_AT = (get_current_time() + timedelta(days=1)).isoformat()
TEMPLATE = {"templateId": Id("template_id")}
CONTENT = TEMPLATE | {"attachmentId": Id("attachment_id"), "scheduledAt": SCHEDULED_AT}
AUDIENCES = [{"labelId": Id("label_id")}, {"conversationIds": [Id("conversation_id")]}]
DRAFT = {"name": "closed", "language": "en", "category": "utility", "body": "We are closed."}

AGENT_OPERATIONS = {
    "cancel_broadcast",
    "create_broadcast",
    "get_broadcast",
    "list_broadcast_recipients",
    "list_broadcasts",
    "preview_broadcast_audience",
    "cancel_scheduled_message",
    "list_scheduled_messages",
    "list_templates",
    "schedule_message",
}
REQUEST_BODIES = {
    "create_broadcast": [CONTENT | audience for audience in AUDIENCES],
    "preview_broadcast_audience": [TEMPLATE | audience for audience in AUDIENCES],
    "create_starter_templates": [{"numberId": Id("number_id")}],
    "create_template": [DRAFT | {"numberId": Id("number_id")}],
    "schedule_message": [CONTENT | {"id": str(uuid4())}],
}


async def create_template(tenant, header_format="IMAGE"):
    await tenant.get_id("number_id")
    name = header_format.lower()
    components = [{"type": "HEADER", "format": header_format}, {"type": "BODY", "text": "Hello"}]
    tenant.simulator.add_template(tenant.whatsapp_account, name=name, components=components)
    templates = (await tenant.client.post("/templates/sync")).json()["items"]
    return next(template["id"] for template in templates if template["name"] == name)


async def build_scheduled_content(tenant):
    return {
        "id": str(uuid4()),
        "templateId": await tenant.get_id("template_id"),
        "attachmentId": await upload_image(tenant.client),
        "scheduledAt": SCHEDULED_AT,
    }


async def create_scheduled_message(tenant):
    path = f"/conversations/{await tenant.get_id('conversation_id')}/scheduled-messages"
    return await tenant.create_resource(path, await build_scheduled_content(tenant))


async def create_broadcast(tenant):
    audience = {"conversationIds": [await tenant.get_id("conversation_id")]}
    return await tenant.create_resource(
        "/broadcasts", await build_scheduled_content(tenant) | audience
    )


ID_FACTORIES = {
    "broadcast_id": create_broadcast,
    "document_template_id": lambda tenant: create_template(tenant, "DOCUMENT"),
    "scheduled_message_id": create_scheduled_message,
    "template_id": create_template,
    "text_template_id": lambda tenant: create_template(tenant, "TEXT"),
}
