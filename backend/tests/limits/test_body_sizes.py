import pytest

from crewline.core.middleware import MEGABYTE
from tests.support.attachments import JPEG_BYTES

pytestmark = pytest.mark.parametrize(
    ("excess_byte_count", "expected_status"), [(0, 200), (1, 413)], ids=["at limit", "past limit"]
)


async def test_json_body_has_at_most_1_megabyte(agent_client, excess_byte_count, expected_status):
    content = b'{"name": "Urgent", "colour": "red"}'.ljust(MEGABYTE + excess_byte_count)

    response = await agent_client.post(
        "/labels", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


async def test_webhook_has_at_most_4_megabytes(simulator, excess_byte_count, expected_status):
    response = await simulator.webhooks.post_body(b"{}".ljust(4 * MEGABYTE + excess_byte_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path", "filename", "megabyte_count"),
    [
        ("POST", "/attachments?kind=image", "boiler.jpg", 5),
        ("POST", "/attachments?kind=audio", "noise.mp3", 16),
        ("POST", "/attachments?kind=video", "leak.mp4", 16),
        ("POST", "/attachments?kind=document", "manual.pdf", 100),
        ("POST", "/knowledge-sources/documents", "manual.pdf", 25),
        ("PUT", "/numbers/{number_id}/greeting", "greeting.wav", 16),
    ],
)
async def test_upload_has_a_size_limit(
    admin_client,
    business_number,
    method,
    path,
    filename,
    megabyte_count,
    excess_byte_count,
    expected_status,
):
    content = JPEG_BYTES.ljust(megabyte_count * MEGABYTE + excess_byte_count)

    response = await admin_client.request(
        method, path.format(number_id=business_number.id), files={"file": (filename, content)}
    )

    assert response.status_code == expected_status
