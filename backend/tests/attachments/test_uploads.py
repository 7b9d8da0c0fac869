from datetime import timedelta
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewline.attachments.file_store import get_file_path
from crewline.attachments.filenames import normalize_filename
from crewline.attachments.models import Attachment
from crewline.attachments.tasks import delete_unused_attachments
from crewline.core.middleware import MEGABYTE
from tests.support.api import get_error, post_message
from tests.support.attachments import JPEG_BYTES, PDF_BYTES, post_attachment, upload_attachment
from tests.support.queries import count_rows


class ChunkedUpload:
    """A multipart body of 20 MB, which counts the megabytes that the server has read."""

    megabyte_count = 0

    async def __aiter__(self):
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(20):
            self.megabyte_count += 1
            yield bytes(MEGABYTE)

    async def post_body(self, client):
        headers = {"Content-Type": "multipart/form-data; boundary=b"}
        return await client.post("/attachments?kind=image", content=self, headers=headers)


async def test_colleague_downloads_the_uploaded_bytes(agent_client, colleague_client):
    attachment_id = await upload_attachment(agent_client)

    assert (await colleague_client.get(f"/attachments/{attachment_id}")).content == JPEG_BYTES


async def test_download_supports_ranges(agent_client):
    attachment_id = await upload_attachment(agent_client)

    response = await agent_client.get(
        f"/attachments/{attachment_id}", headers={"Range": "bytes=4-"}
    )

    assert (response.status_code, response.content) == (206, b"photo")


async def test_file_of_another_organisation_is_not_found(agent_client, other_org_client):
    attachment_id = await upload_attachment(agent_client)

    assert (await other_org_client.get(f"/attachments/{attachment_id}")).status_code == 404


async def test_download_requires_a_session(agent_client, client):
    attachment_id = await upload_attachment(agent_client)

    assert (await client.get(f"/attachments/{attachment_id}")).status_code == 401


async def test_body_is_not_read_without_a_session(client):
    upload = ChunkedUpload()

    response = await upload.post_body(client)

    assert (response.status_code, upload.megabyte_count) == (401, 0)


async def test_chunked_upload_is_cut_off_at_the_limit(agent_client):
    upload = ChunkedUpload()

    response = await upload.post_body(agent_client)

    assert (response.status_code, upload.megabyte_count) == (413, 6)


async def test_oversized_file_is_refused_with_the_limit(agent_client):
    response = await post_attachment(agent_client, JPEG_BYTES.ljust(5 * MEGABYTE + 1))

    assert get_error(response) == (413, "body_too_large")
    assert "5 MB" in response.json()["detail"]


async def test_oversized_file_is_not_stored(context, agent_client):
    await post_attachment(agent_client, JPEG_BYTES.ljust(5 * MEGABYTE + 1))

    assert await count_rows(context, Attachment) == 0


@pytest.mark.parametrize(
    ("kind", "filename", "expected_extension"),
    [("image", "a.jpg", ".png"), ("video", "a.mov", ".mp4"), ("document", "a.html", ".pdf")],
)
async def test_wrong_type_is_refused_with_the_accepted_types(
    agent_client, kind, filename, expected_extension
):
    response = await post_attachment(agent_client, b"<p>Hello</p>", kind=kind, filename=filename)

    assert get_error(response) == (422, "unsupported_file_type")
    assert expected_extension in response.json()["detail"]


async def test_empty_file_is_refused(agent_client):
    assert get_error(await post_attachment(agent_client, b"")) == (422, "empty_file")


async def test_image_type_follows_its_content(agent_client):
    response = await post_attachment(agent_client, b"\x89PNG\r\n", filename="screenshot.jpg")

    assert response.json()["contentType"] == "image/png"


async def test_document_keeps_its_name_and_gets_the_type_of_its_extension(agent_client):
    response = await post_attachment(
        agent_client, PDF_BYTES, kind="document", filename="Prüfung 3.PDF"
    )

    assert response.json()["filename"] == "Prüfung 3.PDF"
    assert response.json()["contentType"] == "application/pdf"


async def test_unused_upload_is_deleted_from_the_disk(context, agent_client, clock, run_jobs):
    attachment_id = await upload_attachment(agent_client)

    clock.shift(timedelta(hours=25))
    await delete_unused_attachments(context)
    await run_jobs()

    assert not get_file_path(context.settings, UUID(attachment_id)).exists()


async def test_upload_of_a_message_does_not_expire(context, agent_client, conversation_id, clock):
    attachment_id = await upload_attachment(agent_client)
    await post_message(agent_client, conversation_id, kind="media", attachmentId=attachment_id)

    clock.shift(timedelta(hours=25))
    await delete_unused_attachments(context)

    assert (await agent_client.get(f"/attachments/{attachment_id}")).status_code == 200


@given(st.text() | st.text("./\\ aé\n", max_size=400))
def test_normalized_filename_is_one_valid_path_segment(filename):
    name = normalize_filename(filename, content_type="application/pdf", default_stem="document")

    assert name.strip(".")
    assert not {"/", "\\", "\0", "\n"} & set(name)
    assert len(name.encode()) <= 255
