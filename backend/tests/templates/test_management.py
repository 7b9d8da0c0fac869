import json
from pathlib import Path

import pytest

from crewline.templates.wording import find_wording_violations
from tests.support.api import get_error, list_items
from tests.support.factories import update_entity
from tests.support.templates import build_body

# The app's tests read the same cases.
WORDING_CASES = json.loads(Path(__file__).with_name("wording_cases.json").read_text())


@pytest.fixture
def create_template(admin_client, business_number):
    async def post_draft(**fields):
        draft = {
            "numberId": str(business_number.id),
            "name": "visit_proposal",
            "language": "en",
            "category": "utility",
            "body": "Hello {{name}}, can we come tomorrow?",
            "examples": {"name": "Anna"},
        }
        return await admin_client.post("/templates", json=draft | fields)

    return post_draft


@pytest.fixture
def submit_starters(admin_client, business_number):
    async def post_request():
        request_body = {"numberId": str(business_number.id)}
        response = await admin_client.post("/templates/starters", json=request_body)
        return response.raise_for_status().json()["items"]

    return post_request


@pytest.mark.parametrize("case", WORDING_CASES)
def test_wording_rules_match_the_shared_cases(case):
    texts = {field: case.get(field, "") for field in ("header", "body", "footer")}

    assert find_wording_violations(**texts) == case["expected"]


async def test_new_template_is_pending(create_template):
    template = (await create_template()).json()

    assert (template["providerStatus"], template["variables"]) == ("pending", ["name"])


async def test_positional_examples_are_submitted_per_component(create_template):
    examples = {"header.1": "Monday", "1": "Anna"}

    response = await create_template(
        header="Visit on {{1}}", body="Hello {{1}}, see you soon.", examples=examples
    )

    assert response.json()["examples"] == examples


async def test_invalid_wording_is_not_submitted(simulator, create_template):
    response = await create_template(body="Hello {{name}} {{name}}, can we come tomorrow?")

    assert get_error(response) == (422, "template_refused")
    assert simulator.state.templates == {}


async def test_variable_requires_an_example(create_template):
    assert get_error(await create_template(examples={})) == (422, "invalid_request")


async def test_duplicate_name_is_reported(create_template):
    await create_template()

    assert get_error(await create_template()) == (409, "template_name_taken")


async def test_deletion_keeps_other_languages(
    simulator, whatsapp_account, admin_client, template, provider_template
):
    simulator.add_template(
        whatsapp_account,
        name=template["name"],
        language="nl",
        components=provider_template.components,
    )

    await admin_client.delete(f"/templates/{template['id']}")

    assert [item.language for item in simulator.state.templates.values()] == ["nl"]
    assert await list_items(admin_client, "/templates") == []


@pytest.mark.parametrize(
    ("number_language", "expected"), [("en", "en"), ("nl", "nl"), ("de", "de"), ("pl", "en")]
)
async def test_starter_set_uses_the_number_language(
    context, business_number, submit_starters, number_language, expected
):
    await update_entity(context, business_number, language=number_language)

    templates = await submit_starters()

    assert [(item["name"], item["language"], item["headerMediaKind"]) for item in templates] == [
        ("out_of_hours", expected, None),
        ("resume_conversation", expected, None),
        ("quote_document", expected, "document"),
    ]


async def test_starter_set_is_submitted_once(submit_starters):
    await submit_starters()

    assert await submit_starters() == []


async def set_out_of_hours_template(client, number, template):
    return await client.patch(
        f"/numbers/{number.id}", json={"outOfHoursTemplateId": template["id"]}
    )


async def test_out_of_hours_template_may_use_the_contact_name(
    admin_client, business_number, template
):
    response = await set_out_of_hours_template(admin_client, business_number, template)

    assert response.json()["outOfHoursTemplateId"] == template["id"]


async def test_out_of_hours_template_needs_no_other_value(
    admin_client, business_number, add_template
):
    template = await add_template(build_body("We open at {{1}} again."))

    response = await set_out_of_hours_template(admin_client, business_number, template)

    assert get_error(response) == (422, "template_values_invalid")


async def test_deletion_turns_the_out_of_hours_message_off(admin_client, business_number, template):
    await set_out_of_hours_template(admin_client, business_number, template)

    await admin_client.delete(f"/templates/{template['id']}")

    [number] = await list_items(admin_client, "/numbers")
    assert number["outOfHoursTemplateId"] is None
