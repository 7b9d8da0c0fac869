import pytest

from dev.seed.accounts import load_accounts
from dev.seed.steps import seed_missing_data
from dev.simulator.persistence import load_state
from tests.support.api import get_json, list_conversations, post_message


@pytest.fixture
async def state_path(context, tmp_path):
    """The simulator's state file, after seeding."""
    path = tmp_path / "simulator.json"
    await seed_missing_data(context.settings, path)
    return path


@pytest.fixture
async def seeded_client(client, state_path):
    accounts_file = load_accounts()
    login = {"email": accounts_file.accounts["fatima"].email, "password": accounts_file.password}
    session = (await client.post("/auth/login", json=login)).json()
    client.headers["Authorization"] = f"Bearer {session['accessToken']}"
    return client


async def test_every_counted_folder_has_conversations(seeded_client):
    counts = await get_json(seeded_client, "/conversations/counts")

    assert min(counts.values()) > 0


async def test_reply_reaches_a_seeded_customer(seeded_client, simulator, state_path, run_jobs):
    simulator.state = load_state(state_path)
    conversations = await list_conversations(seeded_client)
    conversation = next(item for item in conversations if item["contact"]["name"] == "Emily Carter")

    await post_message(seeded_client, conversation["id"], "On our way")
    await run_jobs()

    customer = simulator.find_customer_by_phone(conversation["contact"]["phoneE164"])
    assert simulator.list_received_texts(customer)[-1] == "On our way"


async def test_missing_simulator_state_is_rebuilt_with_the_same_customers(context, state_path):
    expected_customers = load_state(state_path).customers
    state_path.unlink()

    await seed_missing_data(context.settings, state_path)

    assert load_state(state_path).customers == expected_customers
