import json

import httpx


class FakePushRelay:
    """Answers as gorush does with core.sync enabled. errors_by_token selects failing tokens."""

    def __init__(self):
        self.items = []
        self.errors_by_token = {}

    def handle_request(self, request):
        items = json.loads(request.content)["notifications"]
        self.items += items
        logs = [
            {"notif_id": item["notif_id"], "type": "failed-push", "token": "***", "error": error}
            for item in items
            if (error := self.errors_by_token.get(item["tokens"][0]))
        ]
        return httpx.Response(200, json={"success": "ok", "counts": len(items), "logs": logs})

    def list_tokens(self):
        return sorted(item["tokens"][0] for item in self.items)


async def register_device(client, token, **fields):
    request_body = {"token": token, "kind": "alert", "platform": "ios", "language": "en"} | fields
    (await client.put("/me/device-token", json=request_body)).raise_for_status()
