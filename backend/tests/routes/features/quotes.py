from tests.routes.registry import Id, OwnValue
from tests.support.api import get_json
from tests.support.templates import upload_pdf

LINE = {"description": "Boiler service", "qty": "2", "unitPrice": "100.00", "vatPct": "21"}

AGENT_OPERATIONS = {
    "create_quote",
    "delete_quote",
    "duplicate_quote",
    "get_quote",
    "get_quote_defaults",
    "get_quote_document",
    "list_quotes",
    "send_quote",
    "update_quote",
}
REQUEST_BODIES = {
    "send_quote": [
        {
            "revision": OwnValue("quote_revision"),
            "attachmentId": Id("pdf_id"),
            "template": {"templateId": Id("document_template_id")},
        }
    ]
}


async def create_quote(tenant):
    await tenant.get_id("company_details_id")
    path = f"/conversations/{await tenant.get_id('conversation_id')}/quotes"
    return await tenant.create_resource(path, {"lines": [LINE]})


async def get_quote_revision(tenant):
    document = await get_json(tenant.client, f"/quotes/{await tenant.get_id('quote_id')}/document")
    return document["revision"]


ID_FACTORIES = {
    "pdf_id": lambda tenant: upload_pdf(tenant.client),
    "quote_id": create_quote,
    "quote_revision": get_quote_revision,
}
