import pytest

from tests.support.api import get_json
from tests.support.companies import create_company_details


@pytest.fixture
def line():
    return {"description": "Boiler service", "qty": "2", "unitPrice": "100.00", "vatPct": "21"}


@pytest.fixture
def post_quote(agent_client, conversation_id, line):
    async def post_request(line_count=1, **line_fields):
        request_body = {"lines": [line | line_fields] * line_count}
        return await agent_client.post(
            f"/conversations/{conversation_id}/quotes", json=request_body
        )

    return post_request


@pytest.fixture
async def quote_path(post_quote):
    return f"/quotes/{(await post_quote()).json()['id']}"


@pytest.fixture
def get_document(agent_client, quote_path):
    return lambda: get_json(agent_client, f"{quote_path}/document")


@pytest.fixture
async def company(admin_client, business_number):
    return await create_company_details(admin_client, legalName="Maasveld B.V.")
