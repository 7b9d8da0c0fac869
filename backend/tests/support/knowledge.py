from sqlalchemy import select

from crewline.knowledge.models import Passage
from tests.support.api import list_items


async def post_note_source(client, content, title="Call-out rates"):
    request_body = {"kind": "note", "title": title, "content": content}
    return (await client.post("/knowledge-sources", json=request_body)).raise_for_status().json()


async def upload_document(client, filename, content):
    return await client.post("/knowledge-sources/documents", files={"file": (filename, content)})


async def get_source_state(client):
    [source] = await list_items(client, "/knowledge-sources")
    return source["status"], source["errorCode"]


async def list_indexed_lines(context):
    async with context.begin_transaction() as session:
        return "\n".join(await session.scalars(select(Passage.text))).splitlines()
