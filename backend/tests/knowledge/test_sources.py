from crewline.attachments.models import Attachment
from tests.support.api import get_error
from tests.support.knowledge import (
    get_source_state,
    list_indexed_lines,
    post_note_source,
    upload_document,
)
from tests.support.queries import count_rows


async def test_new_source_is_pending(admin_client):
    assert (await post_note_source(admin_client, "A call-out costs €65."))["status"] == "pending"


async def test_indexed_source_is_ready(admin_client, run_jobs):
    await post_note_source(admin_client, "A call-out costs €65.")

    await run_jobs()

    assert await get_source_state(admin_client) == ("ready", None)


async def test_edit_replaces_the_passages(context, admin_client, run_jobs):
    source = await post_note_source(admin_client, "A call-out costs €65.")
    await run_jobs()

    await admin_client.patch(f"/knowledge-sources/{source['id']}", json={"content": "Now €70."})
    await run_jobs()

    assert await list_indexed_lines(context) == ["Now €70."]


async def test_note_cannot_be_given_a_url(admin_client):
    source = await post_note_source(admin_client, "A call-out costs €65.")

    response = await admin_client.patch(
        f"/knowledge-sources/{source['id']}", json={"url": "firm.example"}
    )

    assert get_error(response) == (422, "invalid_request")


async def test_deletion_removes_the_passages(context, admin_client, run_jobs):
    source = await post_note_source(admin_client, "A call-out costs €65.")
    await run_jobs()

    await admin_client.delete(f"/knowledge-sources/{source['id']}")

    assert await list_indexed_lines(context) == []


async def test_deletion_removes_the_document(context, admin_client):
    source = (await upload_document(admin_client, "rates.txt", b"Rates")).json()

    await admin_client.delete(f"/knowledge-sources/{source['id']}")

    assert await count_rows(context, Attachment) == 0


async def test_address_without_a_scheme_is_accepted(admin_client):
    request_body = {"kind": "website", "url": " WWW.Firm.example "}

    response = await admin_client.post("/knowledge-sources", json=request_body)

    assert response.json()["url"] == "https://www.firm.example/"
