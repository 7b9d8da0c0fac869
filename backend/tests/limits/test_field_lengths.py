import pytest

from tests.support.accounts import PASSWORD
from tests.support.api import post_message
from tests.support.attachments import upload_attachment

pytestmark = pytest.mark.parametrize(
    ("excess_length", "is_accepted"), [(0, True), (1, False)], ids=["at limit", "past limit"]
)


@pytest.mark.parametrize(("kind", "max_length"), [("text", 4096), ("note", 10_000)])
async def test_message_has_a_length_limit(
    agent_client, conversation_id, kind, max_length, excess_length, is_accepted
):
    body = "é" * (max_length + excess_length)

    response = await post_message(agent_client, conversation_id, body, kind=kind)

    assert response.is_success == is_accepted


async def test_caption_has_at_most_1024_characters(
    agent_client, conversation_id, excess_length, is_accepted
):
    fields = {"kind": "media", "attachmentId": await upload_attachment(agent_client)}

    response = await post_message(
        agent_client, conversation_id, "é" * (1024 + excess_length), **fields
    )

    assert response.is_success == is_accepted


async def test_label_name_has_at_most_40_characters(agent_client, excess_length, is_accepted):
    request_body = {"name": "é" * (40 + excess_length), "colour": "red"}

    assert (await agent_client.post("/labels", json=request_body)).is_success == is_accepted


async def test_knowledge_note_has_at_most_50000_characters(
    admin_client, excess_length, is_accepted
):
    request_body = {"kind": "note", "title": "Rates", "content": "é" * (50_000 + excess_length)}

    response = await admin_client.post("/knowledge-sources", json=request_body)

    assert response.is_success == is_accepted


async def test_week_has_at_most_42_opening_intervals(admin_client, excess_length, is_accepted):
    items = [{"weekday": 0, "opens": "09:00", "closes": "17:00"}] * (42 + excess_length)

    response = await admin_client.put("/opening-hours", json={"items": items})

    assert response.is_success == is_accepted


async def test_password_has_at_least_8_characters(user_client, excess_length, is_accepted):
    request_body = {"currentPassword": PASSWORD, "newPassword": "é" * (8 - excess_length)}

    assert (await user_client.put("/me/password", json=request_body)).is_success == is_accepted


async def test_password_has_at_most_256_characters(user_client, excess_length, is_accepted):
    request_body = {"currentPassword": PASSWORD, "newPassword": "é" * (256 + excess_length)}

    assert (await user_client.put("/me/password", json=request_body)).is_success == is_accepted
