from tests.support.api import list_items
from tests.support.queries import list_event_data


async def get_flags(client):
    return {item["key"]: item["enabled"] for item in await list_items(client, "/features")}


async def test_features_are_enabled_by_default(agent_client):
    assert await get_flags(agent_client) == {"teamMap": True, "aiQuotes": True}


async def test_agent_sees_a_disabled_feature(admin_client, agent_client):
    await admin_client.put("/features/teamMap", json={"enabled": False})

    assert await get_flags(agent_client) == {"teamMap": False, "aiQuotes": True}


async def test_flag_applies_to_one_organisation(admin_client, other_org_client):
    await admin_client.put("/features/teamMap", json={"enabled": False})

    assert (await get_flags(other_org_client))["teamMap"]


async def test_change_records_an_event(context, admin_client):
    await admin_client.put("/features/aiQuotes", json={"enabled": False})

    expected = [{"key": "aiQuotes", "enabled": False}]
    assert await list_event_data(context, "feature.updated") == expected
