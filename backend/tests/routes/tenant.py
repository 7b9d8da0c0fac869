from tests.routes.registry import load_mapping
from tests.support.clients import create_signed_in_client
from tests.support.factories import create_organisation, create_user

ID_FACTORIES = load_mapping("ID_FACTORIES")


class Tenant:
    """An organisation whose resources are created on first use. client belongs to its admin."""

    def __init__(self, context, simulator, admin, client):
        self.context = context
        self.simulator = simulator
        self.admin = admin
        self.client = client
        self.whatsapp_account = simulator.add_account()
        self.whatsapp_number = simulator.add_number(self.whatsapp_account)
        self._ids = {}

    async def get_id(self, name):
        assert name in ID_FACTORIES, f"add {name} to ID_FACTORIES in tests/routes/features/"
        if name not in self._ids:
            self._ids[name] = str(await ID_FACTORIES[name](self))
        return self._ids[name]

    async def create_resource(self, path, request_body):
        return (await self.client.post(path, json=request_body)).raise_for_status().json()["id"]


async def create_tenant(app, simulator):
    context = app.state.context
    admin = await create_user(context, org_id=(await create_organisation(context)).id, role="admin")
    return Tenant(context, simulator, admin, await create_signed_in_client(app, admin))
