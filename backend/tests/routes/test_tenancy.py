import pytest

from tests.routes.registry import Id, load_operation_names
from tests.routes.request_templates import build_templates, list_id_names, walk_values
from tests.routes.table import OPERATIONS, list_id_field_names
from tests.routes.tenant import ID_FACTORIES, create_tenant
from tests.support.dump import dump_database

PUBLIC_NAMES = load_operation_names("PUBLIC_OPERATIONS")
FILTER_NAMES = load_operation_names("FILTER_OPERATIONS")
MEMBER_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.name not in PUBLIC_NAMES and not operation.path.startswith("/platform/")
]
TEMPLATES = [template for operation in MEMBER_OPERATIONS for template in build_templates(operation)]
ID_CASES = [
    (template, value.name)
    for template in TEMPLATES
    for _, value in walk_values([template.path_values, template.body])
    if type(value) is Id
]


@pytest.fixture
async def tenant(app, simulator):
    return await create_tenant(app, simulator)


@pytest.fixture
async def other_tenant(app, simulator):
    return await create_tenant(app, simulator)


def list_undeclared_id_fields(operation):
    bodies = [template.body for template in build_templates(operation)]
    declared_names = {key for key, value in walk_values(bodies) if isinstance(value, Id)}
    # A field named id is the client's idempotency key, and refers to no resource.
    return list_id_field_names(operation.body_schema) - declared_names - {"id"}


def test_every_id_field_appears_in_request_bodies():
    fields = [
        f"{item}.{name}" for item in MEMBER_OPERATIONS for name in list_undeclared_id_fields(item)
    ]

    assert fields == []


@pytest.mark.parametrize(("template", "id_name"), ID_CASES, ids=str)
async def test_id_of_another_organisation_gives_404_and_changes_nothing(
    tenant, other_tenant, database_connection, template, id_name
):
    own_ids = {name: await tenant.get_id(name) for name in template.id_names}
    mixed_ids = own_ids | {id_name: await other_tenant.get_id(id_name)}
    expected_dump = dump_database(database_connection)

    response = await template.send_request(tenant.client, mixed_ids)

    is_filter = template.operation.name in FILTER_NAMES
    assert response.is_success if is_filter else response.status_code == 404, response.text
    assert dump_database(database_connection) == expected_dump
    assert (await template.send_request(tenant.client, own_ids)).status_code != 404


async def test_no_response_includes_a_resource_of_another_organisation(tenant, other_tenant):
    other_ids = {name: await other_tenant.get_id(name) for name in ID_FACTORIES}
    leaks = []

    for template in (item for item in TEMPLATES if item.operation.method == "GET"):
        path_ids = {name: await tenant.get_id(name) for name in list_id_names(template.path_values)}
        response = await template.send_request(tenant.client, other_ids | path_ids)
        if response.is_success:
            leaks += [
                f"{template}: {name}" for name, value in other_ids.items() if value in response.text
            ]

    assert leaks == []
