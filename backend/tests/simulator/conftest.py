import json

import httpx
import pytest

from dev.simulator.app import create_simulator


class FakeWebhookEndpoint:
    """Records the simulator's webhook requests and answers with `status_code`."""

    def __init__(self):
        self.requests = []
        self.status_code = 200

    def handle_request(self, request):
        self.requests.append(request)
        return httpx.Response(self.status_code)

    def list_values(self):
        bodies = [json.loads(request.content) for request in self.requests]
        return [body["entry"][0]["changes"][0]["value"] for body in bodies]

    def list_items(self, key):
        return [item for value in self.list_values() for item in value.get(key, [])]


@pytest.fixture
def endpoint():
    return FakeWebhookEndpoint()


@pytest.fixture
def simulator_app(endpoint):
    transport = httpx.MockTransport(endpoint.handle_request)
    client = httpx.AsyncClient(transport=transport, base_url="http://api.test")
    return create_simulator(app_secret="app-secret", webhook_client=client)


@pytest.fixture
def simulator(simulator_app):
    return simulator_app.state.simulator


@pytest.fixture
def account(simulator):
    return simulator.add_account()


@pytest.fixture
def number(simulator, account):
    return simulator.add_number(account)


@pytest.fixture
def customer(simulator, number):
    customer = simulator.add_customer()
    simulator.open_window(customer, number)
    return customer


@pytest.fixture
def graph_client(simulator_app, account):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(simulator_app),
        base_url="http://simulator.test/v26.0",
        headers={"Authorization": f"Bearer {account.access_token}"},
    )


@pytest.fixture
def post_message(graph_client, number, customer):
    async def post_message(message_type="text", content=None, **overrides):
        body = {
            "messaging_product": "whatsapp",
            "to": customer.phone,
            "type": message_type,
            message_type: content or {"body": "Hello"},
        }
        return await graph_client.post(f"/{number.id}/messages", json=body | overrides)

    return post_message
