from datetime import timedelta

from crewline.core.clock import get_current_time


def format_future_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


async def post_callback(client, conversation_id, **fields):
    request_body = {"dueAt": format_future_time(hours=1), **fields}
    return await client.post(f"/conversations/{conversation_id}/callbacks", json=request_body)
