from itertools import count

import pytest

from crewline.contacts.models import Contact
from crewline.labels.models import Label, LabelColour
from tests.support.api import get_json
from tests.support.factories import create_conversation, save_entity


@pytest.fixture
async def label(context, organisation):
    label = Label(org_id=organisation.id, name="Maintenance", colour=LabelColour.TEAL)
    return await save_entity(context, label)


@pytest.fixture
def add_recipient(context, business_number, label):
    """Return a function that stores a labelled conversation. Its arguments go to the contact."""
    phone_numbers = (f"+316555{index:05}" for index in count())

    async def create_labelled_conversation(**fields):
        defaults = {"name": "Ana", "phone_e164": next(phone_numbers), "language": "en"}
        contact = Contact(org_id=label.org_id, **defaults | fields)
        return await create_conversation(
            context, business_number, contact=contact, label_ids=[label.id]
        )

    return create_labelled_conversation


@pytest.fixture
def post_broadcast(agent_client, template, label):
    async def post_request(**fields):
        request_body = {
            "templateId": template["id"],
            "labelId": str(label.id),
            "variables": {"1": {"source": "contactName", "fallback": "there"}},
        }
        return await agent_client.post("/broadcasts", json=request_body | fields)

    return post_request


@pytest.fixture
def get_broadcast(agent_client):
    """Return a function that returns the organisation's only broadcast."""

    async def get_only_broadcast():
        [broadcast] = (await get_json(agent_client, "/broadcasts"))["items"]
        return broadcast

    return get_only_broadcast


@pytest.fixture
def list_sent_texts(simulator):
    def list_texts():
        messages = simulator.state.messages.values()
        return sorted(message.text for message in messages if message.sender == "business")

    return list_texts
