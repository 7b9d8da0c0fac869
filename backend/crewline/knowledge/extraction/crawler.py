"""Reads the pages of one website, breadth first."""

import asyncio
import mimetypes
from collections import deque
from contextlib import suppress
from http import HTTPStatus

import httpx
from protego import Protego

from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.extraction.html import parse_html_page
from crewline.knowledge.models import KnowledgeErrorCode
from crewline.providers.public_web import (
    USER_AGENT,
    NonPublicAddressError,
    PublicWebClient,
    WebFetchError,
    WebResponse,
)

MAX_PAGE_COUNT = 200
MAX_REDIRECT_COUNT = 5
CRAWL_TIMEOUT_SECONDS = 600
PAGE_CONTENT_TYPES = ("text/html", "application/xhtml+xml", "application/x-httpd-php")


class WebsiteCrawler:
    def __init__(self, client: PublicWebClient, start_url: str) -> None:
        self._client = client
        self._start_url = httpx.URL(start_url)
        self._known_urls = {self._start_url}
        self._pending_urls = deque[httpx.URL]()
        self._robots_by_url: dict[httpx.URL, Protego] = {}
        self._crawl_delay_seconds = 0.0

    async def read_page_texts(self) -> list[str]:
        """Return the distinct page texts. Only a failure of the start page raises an error."""
        texts = [await self._read_page(self._start_url)]
        with suppress(TimeoutError):
            async with asyncio.timeout(CRAWL_TIMEOUT_SECONDS):
                while self._pending_urls:
                    await asyncio.sleep(self._crawl_delay_seconds)
                    with suppress(ExtractionError):
                        texts.append(await self._read_page(self._pending_urls.popleft()))
        return list(dict.fromkeys(texts))

    async def _read_page(self, url: httpx.URL) -> str:
        url, response = await self._fetch_with_redirects(url, should_check_robots=True)
        if response.status_code != HTTPStatus.OK:
            raise ExtractionError(KnowledgeErrorCode.WEBSITE_UNREACHABLE)
        if not response.content_type.lower().startswith(PAGE_CONTENT_TYPES):
            raise ExtractionError(KnowledgeErrorCode.NO_TEXT)
        page = parse_html_page(response.content, response.charset)
        for link in page.links:
            if link_url := self._resolve_site_url(url, link):
                self._add_pending_url(link_url)
        return page.text

    def _add_pending_url(self, url: httpx.URL) -> None:
        is_page = mimetypes.guess_type(url.path)[0] in (None, *PAGE_CONTENT_TYPES)
        if is_page and url not in self._known_urls and len(self._known_urls) < MAX_PAGE_COUNT:
            self._known_urls.add(url)
            self._pending_urls.append(url)

    def _resolve_site_url(self, base_url: httpx.URL, link: str) -> httpx.URL | None:
        """Return link as an absolute URL, or None if it is invalid or leaves the site."""
        try:
            url = base_url.join(link.strip()).copy_with(fragment=None)
        except (httpx.InvalidURL, ValueError):
            return None
        is_same_site = url.host.removeprefix("www.") == self._start_url.host.removeprefix("www.")
        is_same_port = url.port == self._start_url.port
        return url if is_same_site and is_same_port and url.scheme in ("http", "https") else None

    async def _fetch_with_redirects(
        self, url: httpx.URL, *, should_check_robots: bool
    ) -> tuple[httpx.URL, WebResponse]:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if should_check_robots:
                await self._apply_robots_rules(url)
            try:
                response = await self._client.fetch_url(url)
            except NonPublicAddressError as error:
                raise ExtractionError(KnowledgeErrorCode.WEBSITE_NOT_PUBLIC) from error
            except WebFetchError as error:
                raise ExtractionError(KnowledgeErrorCode.WEBSITE_UNREACHABLE) from error
            if response.redirect_location is None:
                return url, response
            next_url = self._resolve_site_url(url, response.redirect_location)
            if next_url is None:
                raise ExtractionError(KnowledgeErrorCode.WEBSITE_REDIRECTS_ELSEWHERE)
            url = next_url
        raise ExtractionError(KnowledgeErrorCode.WEBSITE_UNREACHABLE)

    async def _apply_robots_rules(self, url: httpx.URL) -> None:
        robots_url = url.join("/robots.txt")
        if robots_url not in self._robots_by_url:
            self._robots_by_url[robots_url] = await self._fetch_robots_rules(robots_url)
        rules = self._robots_by_url[robots_url]
        if not rules.can_fetch(str(url), USER_AGENT):
            raise ExtractionError(KnowledgeErrorCode.BLOCKED_BY_ROBOTS)
        self._crawl_delay_seconds = rules.crawl_delay(USER_AGENT) or 0

    async def _fetch_robots_rules(self, robots_url: httpx.URL) -> Protego:
        """As in RFC 9309, a missing file allows everything and a server error allows nothing."""
        _, response = await self._fetch_with_redirects(robots_url, should_check_robots=False)
        if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            raise ExtractionError(KnowledgeErrorCode.WEBSITE_UNREACHABLE)
        has_rules = response.status_code == HTTPStatus.OK
        return Protego.parse(response.content.decode("utf-8-sig", "replace") if has_rules else "")
