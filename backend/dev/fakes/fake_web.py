"""A web with one site, maasveld.example. Nothing here opens a connection."""

import socket
from pathlib import Path

import httpx
from fastapi.staticfiles import StaticFiles
from starlette.applications import Starlette
from starlette.routing import Mount

from crewline.providers.public_web import PublicWebClient

WEBSITE_DIRECTORY = Path(__file__).parent / "website"
PUBLIC_ADDRESS = "93.184.216.34"


async def resolve_fake_host(host: str) -> list[str]:
    if host.removeprefix("www.") != "maasveld.example":
        raise socket.gaierror(f"host={host} does not exist in development")
    return [PUBLIC_ADDRESS]


def create_fake_web_client() -> PublicWebClient:
    website = Starlette(routes=[Mount("/", StaticFiles(directory=WEBSITE_DIRECTORY, html=True))])
    return PublicWebClient(resolve_fake_host, httpx.ASGITransport(website))
