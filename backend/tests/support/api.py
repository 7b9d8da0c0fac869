"""Requests that many tests make."""

from uuid import uuid4


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def list_items(client, path, **params):
    """Return the items of every page of a list."""
    page = await get_json(client, path, **params)
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + await list_items(client, path, **params | {"cursor": page["nextCursor"]})


def get_error(response):
    return response.status_code, response.json()["code"]


async def list_conversations(client, folder="new", **params):
    return await list_items(client, "/conversations", folder=folder, **params)


async def list_conversation_ids(client, folder="new", **params):
    return [item["id"] for item in await list_conversations(client, folder, **params)]


async def get_conversation(client, conversation_id):
    return await get_json(client, f"/conversations/{conversation_id}")


async def assign_conversation(client, conversation_id, assignee):
    request_body = {"assigneeId": assignee and str(assignee.id)}
    return await client.put(f"/conversations/{conversation_id}/assignee", json=request_body)


async def set_conversation_status(client, conversation_id, status):
    return await client.patch(f"/conversations/{conversation_id}", json={"status": status})


async def list_messages(client, conversation_id):
    """Return the whole thread, oldest first."""
    return (await list_items(client, f"/conversations/{conversation_id}/messages"))[::-1]


async def get_message(client, conversation_id, message_id):
    messages = await list_messages(client, conversation_id)
    return next(message for message in messages if message["id"] == message_id)


async def post_message(client, conversation_id, body="We are on our way", **fields):
    request_body = {"id": str(uuid4()), "kind": "text", "body": body, **fields}
    return await client.post(f"/conversations/{conversation_id}/messages", json=request_body)
