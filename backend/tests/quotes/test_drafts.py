import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from crewline.contacts.models import Contact
from tests.support.api import get_error, get_json, list_items
from tests.support.clients import create_signed_in_client
from tests.support.companies import create_company_details
from tests.support.factories import update_entity
from tests.support.images import upload_image


async def test_server_calculates_the_total(post_quote):
    assert (await post_quote()).json()["total"] == "242.00"


@pytest.mark.parametrize(
    ("field", "value"),
    [("qty", "0"), ("qty", "NaN"), ("unitPrice", "-0.01"), ("vatPct", "101"), ("description", " ")],
)
async def test_error_names_the_invalid_field(post_quote, field, value):
    response = await post_quote(**{field: value})

    assert f"lines.0.{field}" in response.json()["detail"]


@pytest.mark.parametrize(("line_count", "expected_status"), [(0, 422), (50, 200), (51, 422)])
async def test_quote_has_1_to_50_lines(post_quote, line_count, expected_status):
    assert (await post_quote(line_count)).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "accepted_value", "refused_value"),
    [
        pytest.param("description", "a" * 500, "a" * 501, id="description"),
        ("qty", "999999.999", "1000000"),
        ("qty", "0.001", "0.0001"),
        ("unitPrice", "9999999.9999", "10000000"),
        ("unitPrice", "0.0001", "0.00001"),
        ("vatPct", "100", "100.01"),
    ],
)
async def test_line_field_is_refused_only_past_its_limit(
    post_quote, field, accepted_value, refused_value
):
    responses = [await post_quote(**{field: value}) for value in (accepted_value, refused_value)]

    assert [response.status_code for response in responses] == [200, 422]


async def test_concurrent_drafts_get_consecutive_numbers(post_quote):
    responses = await asyncio.gather(*(post_quote() for _ in range(3)))

    assert sorted(response.json()["number"][-3:] for response in responses) == ["001", "002", "003"]


async def test_sequence_restarts_in_the_local_new_year(
    app, agent, conversation_id, line, quote_path, clock
):
    clock.move_to(datetime(2098, 12, 31, 23, 30, tzinfo=UTC))
    client = await create_signed_in_client(app, agent)

    response = await client.post(f"/conversations/{conversation_id}/quotes", json={"lines": [line]})

    assert response.json()["number"] == "2099-001"


async def test_currency_defaults_from_the_number_country(context, business_number, post_quote):
    await update_entity(context, business_number, country="PL")

    assert (await post_quote()).json()["currency"] == "PLN"


async def test_repeated_id_creates_one_draft(agent_client, conversation_id, line):
    path = f"/conversations/{conversation_id}/quotes"
    request_body = {"id": str(uuid4()), "lines": [line]}

    await agent_client.post(path, json=request_body)
    await agent_client.post(path, json=request_body)

    assert len(await list_items(agent_client, path)) == 1


async def test_line_without_a_price_blocks_the_preview(agent_client, post_quote):
    quote = (await post_quote(unitPrice=None)).json()

    response = await agent_client.get(f"/quotes/{quote['id']}/document")

    assert get_error(response) == (409, "quote_price_missing")


async def test_document_escapes_descriptions(agent_client, post_quote):
    quote = (await post_quote(description="<b>Zawór</b>")).json()

    document = await get_json(agent_client, f"/quotes/{quote['id']}/document")

    assert "&lt;b&gt;Zawór&lt;/b&gt;" in document["html"]


@pytest.mark.parametrize(
    ("language", "expected"),
    [("de", "Gesamt</td><td>242,00\xa0€"), ("pl", "Total</td><td>€242.00")],
)
async def test_document_uses_the_contact_language_if_available(
    context, get_document, language, expected
):
    async with context.begin_transaction() as session:
        await session.execute(update(Contact).values(language=language))

    assert expected in (await get_document())["html"]


async def test_document_embeds_the_logo(admin_client, get_document):
    await create_company_details(admin_client, logoId=await upload_image(admin_client))

    assert '<img src="data:image/png;base64,' in (await get_document())["html"]
