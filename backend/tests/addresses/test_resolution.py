import pytest

from crewline.addresses.geonames import parse_geonames
from crewline.addresses.models import PostalCode
from tests.support.api import get_conversation, get_json, list_items
from tests.support.factories import save_entity
from tests.support.locations import VENLO, build_geonames_line, list_address_labels

ADDRESS = "Ketelstraat 18, 5911 AB Venlo"


@pytest.fixture
async def postal_codes(context):
    lines = [
        build_geonames_line("5911 AB", lat=51.371),
        build_geonames_line("5911", lat=51.372),
        build_geonames_line("1012", "Amsterdam", lat=52.37),
    ]
    for row in parse_geonames(lines).rows:
        await save_entity(context, PostalCode(**row._asdict()))


@pytest.fixture
async def contact_path(agent_client, conversation_id):
    """The path of a contact with ADDRESS and a saved point."""
    contact = (await get_conversation(agent_client, conversation_id))["contact"]
    path = f"/contacts/{contact['id']}"
    (await agent_client.put(f"{path}/point", json=VENLO | {"address": ADDRESS})).raise_for_status()
    return path


@pytest.fixture
async def shared_location(simulator, customer, whatsapp_number):
    location = {"latitude": 51.32, "longitude": 6.2, "address": "Mühlenweg 3, Nettetal"}
    await simulator.send_message(customer, whatsapp_number, "location", location)


@pytest.mark.parametrize("query", ["5911ab", "5911 AB", " 5911-ab ", "NL-5911AB", ADDRESS])
async def test_postal_code_resolves_as_approximate(agent_client, postal_codes, query):
    [match] = await list_items(agent_client, "/addresses", query=query)

    assert (match["lat"], match["isApproximate"]) == (51.371, True)


async def test_unknown_letters_resolve_to_the_digits(agent_client, postal_codes):
    assert await list_address_labels(agent_client, "5911zz") == ["5911 Venlo, NL"]


async def test_place_name_ranks_a_postal_code_above_a_house_number(agent_client, postal_codes):
    labels = await list_address_labels(agent_client, "Rijksweg 1012, 5911 Venlo")

    assert labels[0] == "5911 Venlo, NL"


@pytest.mark.parametrize("query", [ADDRESS, "ketelstraat 18", "Ketelstr", "5911ab", "anna weber"])
async def test_saved_point_resolves(agent_client, contact_path, query):
    assert await list_address_labels(agent_client, query) == [ADDRESS]


@pytest.mark.parametrize("query", ["Ketelstraat 1", "5912 AB Venlo", "", "' & :* | %", "東京"])
async def test_other_query_has_no_match(agent_client, contact_path, query):
    assert await list_address_labels(agent_client, query) == []


async def test_exact_match_precedes_an_approximate_one(agent_client, contact_path, postal_codes):
    matches = await list_items(agent_client, "/addresses", query=ADDRESS)

    assert [match["isApproximate"] for match in matches] == [False, True]


@pytest.mark.parametrize("query", ["muhlenweg 3", "Mühlenweg 3, 41334 Nettetal"])
async def test_shared_location_resolves(agent_client, shared_location, query):
    assert await list_address_labels(agent_client, query) == ["Mühlenweg 3, Nettetal"]


@pytest.mark.parametrize("query", [ADDRESS, "Mühlenweg 3"])
async def test_another_organisation_has_no_match(
    other_org_client, contact_path, shared_location, query
):
    assert await list_address_labels(other_org_client, query) == []


async def test_deleted_point_does_not_resolve(agent_client, contact_path):
    await agent_client.delete(f"{contact_path}/point")

    assert await list_address_labels(agent_client, ADDRESS) == []


async def test_saving_a_point_keeps_an_existing_address(agent_client, contact_path):
    await agent_client.put(f"{contact_path}/point", json=VENLO | {"address": "Parkstraat 1"})

    assert await list_address_labels(agent_client, "Anna") == [ADDRESS]


async def test_replacing_the_address_deletes_the_point(agent_client, contact_path):
    await agent_client.patch(contact_path, json={"address": "Parkstraat 1, Tegelen"})

    assert await get_json(agent_client, f"{contact_path}/point") == {"point": None}
