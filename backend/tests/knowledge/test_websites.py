from datetime import timedelta

import httpx
import pytest

from crewline.knowledge.tasks import refresh_websites
from crewline.providers.public_web import PublicWebClient
from dev.fakes.fake_web import PUBLIC_ADDRESS
from tests.support.knowledge import get_source_state, list_indexed_lines
from tests.support.providers import replace_providers


class FakeWebsite:
    """A resolver and a transport in memory, so that no test opens a connection."""

    def __init__(self):
        self.responses_by_path = {}
        self.addresses_by_host = {"firm.example": [PUBLIC_ADDRESS]}
        self.requests = []

    def add_page(self, path, html):
        self.responses_by_path[path] = {"status_code": 200, "html": html}

    def add_redirect(self, path, location):
        self.responses_by_path[path] = {"status_code": 302, "headers": {"Location": location}}

    async def resolve_host(self, host):
        return self.addresses_by_host[host]

    def handle_request(self, request):
        self.requests.append(request)
        return httpx.Response(**self.responses_by_path.get(request.url.path, {"status_code": 404}))


@pytest.fixture
async def website(context, admin_client):
    """A website source that is not indexed yet."""
    website = FakeWebsite()
    client = PublicWebClient(website.resolve_host, httpx.MockTransport(website.handle_request))
    replace_providers(context, public_web=client)
    await admin_client.post("/knowledge-sources", json={"kind": "website", "url": "firm.example"})
    return website


async def test_linked_pages_are_indexed_without_scripts(context, website, run_jobs):
    website.add_page("/", '<nav><a href="rates#top">Rates</a></nav><p>Welcome\n<b>home</b></p>')
    website.add_page("/rates", "<script>track()</script><p>A call-out costs €65.</p>")

    await run_jobs()

    assert await list_indexed_lines(context) == ["Welcome home", "A call-out costs €65."]


async def test_table_row_keeps_its_column_headings(context, website, run_jobs):
    website.add_page("/", "<table><tr><th>Item<th>Price<tr><td>Boiler<td>€1,640</table>")

    await run_jobs()

    assert "Item: Boiler; Price: €1,640" in await list_indexed_lines(context)


async def test_links_to_other_sites_are_not_followed(website, run_jobs):
    website.add_page("/", '<a href="https://other.example/">A</a><a href="//firm.example:81">B</a>')

    await run_jobs()

    assert {request.headers["Host"] for request in website.requests} == {"firm.example"}


async def test_disallowed_page_is_not_requested(website, run_jobs):
    website.add_page("/robots.txt", "User-agent: *\nDisallow: /*private")
    website.add_page("/", '<a href="/staff/private">Staff</a>')

    await run_jobs()

    assert [request.url.path for request in website.requests] == ["/robots.txt", "/"]


async def test_disallowed_site_reports_the_reason(admin_client, website, run_jobs):
    website.add_page("/robots.txt", "User-agent: *\nDisallow: /")

    await run_jobs()

    assert await get_source_state(admin_client) == ("error", "blocked_by_robots")


async def test_crawl_stops_at_200_pages(website, run_jobs):
    website.add_page("/", "".join(f'<a href="/{index}">Page</a>' for index in range(300)))

    await run_jobs()

    assert sum(request.url.path != "/robots.txt" for request in website.requests) == 200


async def test_page_above_5_megabytes_is_skipped(context, website, run_jobs):
    website.add_page("/", '<a href="/large">Home</a>')
    website.add_page("/large", "a" * (5 * 1024 * 1024 + 1))

    await run_jobs()

    assert await list_indexed_lines(context) == ["Home"]


@pytest.mark.parametrize(
    "address", ["127.0.0.1", "10.0.0.1", "100.64.0.1", "169.254.0.1", "::1", "::ffff:127.0.0.1"]
)
async def test_host_with_a_non_public_address_is_not_requested(website, run_jobs, address):
    website.addresses_by_host["firm.example"].append(address)

    await run_jobs()

    assert website.requests == []


async def test_redirect_to_a_non_public_address_is_refused(admin_client, website, run_jobs):
    website.addresses_by_host["www.firm.example"] = ["127.0.0.1"]
    website.add_redirect("/", "https://www.firm.example/home")

    await run_jobs()

    assert await get_source_state(admin_client) == ("error", "website_not_public")


async def test_request_goes_to_the_checked_address(website, run_jobs):
    await run_jobs()

    assert {request.url.host for request in website.requests} == {PUBLIC_ADDRESS}


@pytest.mark.parametrize(("day_count", "expected_line"), [(6, "Old"), (7, "New")])
async def test_website_is_read_again_after_a_week(
    context, website, run_jobs, clock, day_count, expected_line
):
    website.add_page("/", "Old")
    await run_jobs()
    website.add_page("/", "New")
    clock.shift(timedelta(days=day_count))

    await refresh_websites(context)
    await run_jobs()

    assert await list_indexed_lines(context) == [expected_line]


async def test_failed_refresh_keeps_the_passages(context, website, run_jobs, clock):
    website.add_page("/", "Old")
    await run_jobs()
    website.responses_by_path.clear()
    clock.shift(timedelta(days=7))

    await refresh_websites(context)
    await run_jobs()

    assert await list_indexed_lines(context) == ["Old"]


async def test_crawl_delay_beyond_the_timeout_keeps_the_start_page(
    context, website, run_jobs, monkeypatch
):
    monkeypatch.setattr("crewline.knowledge.extraction.crawler.CRAWL_TIMEOUT_SECONDS", 0)
    website.add_page("/robots.txt", "User-agent: *\nCrawl-delay: 86400")
    website.add_page("/", '<a href="/rates">Home</a>')

    await run_jobs()

    assert await list_indexed_lines(context) == ["Home"]


async def test_page_of_5_megabytes_is_indexed(context, website, run_jobs):
    website.add_page("/", "<p>Home</p>".ljust(5 * 1024 * 1024))

    await run_jobs()

    assert await list_indexed_lines(context) == ["Home"]
