"""Fetches URLs that users supply, and connects only to public addresses."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address

import httpx

from crewline.core.middleware import MEGABYTE

HostResolver = Callable[[str], Awaitable[list[str]]]

USER_AGENT = "CrewlineBot"
MAX_RESPONSE_SIZE = 5 * MEGABYTE
REQUEST_TIMEOUT_SECONDS = 15


class WebFetchError(Exception):
    pass


class NonPublicAddressError(WebFetchError):
    pass


@dataclass(frozen=True)
class WebResponse:
    status_code: int
    content_type: str
    charset: str | None
    content: bytes
    redirect_location: str | None


async def resolve_host(host: str) -> list[str]:
    results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


def is_public_address(address_text: str) -> bool:
    address = ip_address(address_text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        address = address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not address.is_multicast and not address.is_reserved


class PublicWebClient:
    def __init__(
        self,
        resolver: HostResolver = resolve_host,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._resolver = resolver
        # Connections are pooled by address, so reuse would skip another host's certificate check.
        self._transport = transport or httpx.AsyncHTTPTransport(
            limits=httpx.Limits(max_keepalive_connections=0)
        )

    async def fetch_url(self, url: httpx.URL) -> WebResponse:
        """Make one request. The caller follows a redirect, so each hop is checked."""
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                request = await self._build_pinned_request(url)
                return await _read_response(await self._transport.handle_async_request(request))
        except (OSError, UnicodeError, httpx.HTTPError) as error:
            raise WebFetchError(f"GET from host={url.host}: {type(error).__name__}") from error

    async def _build_pinned_request(self, url: httpx.URL) -> httpx.Request:
        """Address the request to the checked IP address, so that no second lookup can differ."""
        host = url.raw_host.decode()
        addresses = await self._resolver(host)
        if not all(map(is_public_address, addresses)):
            raise NonPublicAddressError(f"host={host} resolves to a non-public address")
        return httpx.Request(
            "GET",
            url.copy_with(host=addresses[0]),
            headers={"Host": url.netloc.decode(), "User-Agent": USER_AGENT},
            extensions={"sni_hostname": host},
        )


async def _read_response(response: httpx.Response) -> WebResponse:
    content = bytearray()
    try:
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_RESPONSE_SIZE:
                raise WebFetchError(f"response exceeds {MAX_RESPONSE_SIZE} bytes")
    finally:
        await response.aclose()
    return WebResponse(
        status_code=response.status_code,
        content_type=response.headers.get("Content-Type", ""),
        charset=response.charset_encoding,
        content=bytes(content),
        redirect_location=response.headers["Location"] if response.has_redirect_location else None,
    )
