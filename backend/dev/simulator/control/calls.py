"""Forwards the call routes to dev/carrier, the process that has the fake gateway."""

import httpx
from fastapi import APIRouter, Request, Response

from dev.settings import CARRIER_PORT

router = APIRouter()
carrier_client = httpx.AsyncClient(
    base_url=f"http://127.0.0.1:{CARRIER_PORT}", timeout=30, trust_env=False
)


@router.api_route("/calls{subpath:path}", methods=["GET", "POST"])
async def forward_call_request(request: Request) -> Response:
    response = await carrier_client.request(
        request.method,
        request.url.path,
        params=request.url.query,
        content=await request.body(),
        headers={"Content-Type": "application/json"},
    )
    return Response(response.content, response.status_code, media_type="application/json")
