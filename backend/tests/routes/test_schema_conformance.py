"""Sends each operation requests that Schemathesis generates from the OpenAPI document."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.routes.table import DOCUMENT, OPERATIONS, is_id_schema
from tests.routes.tenant import create_tenant

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
EXAMPLE_COUNT = int(os.getenv("SCHEMATHESIS_EXAMPLE_COUNT", "6"))


def has_upload_body(operation):
    return "multipart/form-data" in operation.definition.get("requestBody", {}).get("content", {})


def generate_cases(operation):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=HealthCheck
    )
    @given(SCHEMA[operation.path][operation.method].as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


async def send_case(tenant, operation, case):
    """Replace the generated path ids with existing ones, so that the route's logic runs."""
    path_values = dict(case.path_parameters or {})
    for parameter in filter(is_id_schema, operation.list_parameters("path")):
        path_values[parameter["name"]] = await tenant.get_id(parameter["name"])
    return await tenant.client.request(
        operation.method,
        operation.path.format(**path_values),
        params={name: value for name, value in (case.query or {}).items() if value is not None},
        json=case.body if isinstance(case.body, dict) else None,
    )


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if not has_upload_body(item)], ids=str
)
async def test_generated_request_gets_a_documented_response(app, simulator, operation):
    tenant = await create_tenant(app, simulator)

    for case in generate_cases(operation):
        response = await send_case(tenant, operation, case)

        error_code = response.json()["code"] if response.is_server_error else None
        assert error_code not in ("internal_error", "service_unavailable"), case
        case.validate_response(response, checks=[response_schema_conformance])
