import pytest

from crewline.providers.whatsapp.errors import WhatsAppRefusalError
from tests.support.api import get_error, list_items
from tests.support.queries import list_event_data
from tests.support.templates import build_body


async def test_sync_reads_every_page(simulator, whatsapp_account, business_number, admin_client):
    for index in range(205):
        simulator.add_template(whatsapp_account, name=f"t{index}", components=[build_body("Hi")])

    response = await admin_client.post("/templates/sync")

    assert len(response.json()["items"]) == 205


async def test_sync_removes_a_template_deleted_at_meta(simulator, admin_client, template):
    simulator.state.templates.clear()

    assert (await admin_client.post("/templates/sync")).json()["items"] == []


async def test_unchanged_template_records_no_event(context, admin_client, template):
    await admin_client.post("/templates/sync")

    assert len(await list_event_data(context, "template.updated")) == 1


async def test_status_webhook_stores_the_rejection_reason(
    simulator, agent_client, provider_template, run_jobs
):
    await simulator.set_template_status(provider_template, "REJECTED", reason="INVALID_FORMAT")
    await run_jobs()

    [item] = await list_items(agent_client, "/templates")
    assert (item["providerStatus"], item["rejectionReason"]) == ("rejected", "INVALID_FORMAT")


async def test_revoked_token_marks_the_number(
    simulator, whatsapp_account, business_number, admin_client
):
    simulator.revoke_token(whatsapp_account)

    response = await admin_client.post("/templates/sync")

    [number] = await list_items(admin_client, "/numbers")
    assert get_error(response) == (409, "template_access_denied")
    assert number["errorCode"] == "access_token_invalid"


async def test_location_header_is_not_sendable(add_template):
    template = await add_template({"type": "HEADER", "format": "LOCATION"}, build_body("Find us"))

    assert template["isSendable"] is False


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Beste {{1}}, tot morgen.", "1"),
        ("Your visit is on {{date}}, {{customer_name}}. Thanks", "customer_name"),
        ("Your visit is on {{1}} as agreed.", None),
    ],
)
async def test_contact_name_variable_is_recognised(add_template, body, expected):
    assert (await add_template(build_body(body)))["contactNameVariable"] == expected


async def test_number_unlinked_during_a_refused_sync_stays_unlinked(
    admin_client, business_number, monkeypatch
):
    async def unlink_and_refuse(*_):
        await admin_client.delete(f"/numbers/{business_number.id}")
        raise WhatsAppRefusalError(code=190, subcode=None, reason="Invalid token")

    monkeypatch.setattr("crewline.templates.management.fetch_templates", unlink_and_refuse)

    await admin_client.post("/templates/sync")

    [number] = await list_items(admin_client, "/numbers")
    assert number["status"] == "unlinked"
