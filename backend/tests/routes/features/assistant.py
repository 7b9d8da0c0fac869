from datetime import timedelta

from crewline.core.clock import get_current_time
from tests.routes.registry import Id

CALLBACK = {"dueAt": (get_current_time() + timedelta(days=1)).isoformat()}
KNOWLEDGE_NOTE = {"kind": "note", "title": "Rates", "content": "A call-out costs 85 euros."}

AGENT_OPERATIONS = {
    "create_callback",
    "draft_quote_with_ai",
    "get_capabilities",
    "get_knowledge_source",
    "list_callbacks",
    "translate_text",
    "update_callback",
}
REQUEST_BODIES = {
    "create_callback": [CALLBACK | {"assigneeId": Id("user_id")}],
    "update_callback": [{"assigneeId": Id("user_id")}],
}


async def create_callback(tenant):
    path = f"/conversations/{await tenant.get_id('conversation_id')}/callbacks"
    return await tenant.create_resource(path, CALLBACK)


ID_FACTORIES = {
    "callback_id": create_callback,
    "source_id": lambda tenant: tenant.create_resource("/knowledge-sources", KNOWLEDGE_NOTE),
}
