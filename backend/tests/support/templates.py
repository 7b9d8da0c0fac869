from uuid import uuid4

from crewline.templates.starters import EXAMPLE_PDF

DOCUMENT_HEADER = {"type": "HEADER", "format": "DOCUMENT"}


def build_body(text):
    return {"type": "BODY", "text": text}


async def post_template(client, conversation_id, template, variables, **fields):
    request_body = {
        "id": str(uuid4()),
        "kind": "template",
        "templateId": template["id"],
        "variables": variables,
        **fields,
    }
    return await client.post(f"/conversations/{conversation_id}/messages", json=request_body)


async def upload_pdf(client, content=EXAMPLE_PDF):
    files = {"file": ("Quote.pdf", content, "application/pdf")}
    response = await client.post("/attachments", params={"kind": "document"}, files=files)
    return response.raise_for_status().json()["id"]
