"""Requests for an operation, with an Id in place of each resource id."""

import json
from dataclasses import dataclass
from uuid import uuid4

from pydantic.alias_generators import to_snake

from tests.routes.registry import Id, load_mapping
from tests.routes.table import Operation, is_id_schema, resolve_schema

REQUEST_BODIES = load_mapping("REQUEST_BODIES")
# The name of the simulator's default customer, so that a search has a match.
DEFAULT_PARAMETER_VALUE = "Anna"


def walk_values(value, key=None):
    """Yield (key, value) for each scalar in nested dictionaries and lists."""
    if isinstance(value, dict):
        for child_key, child in value.items():
            yield from walk_values(child, child_key)
    elif isinstance(value, list):
        for child in value:
            yield from walk_values(child, key)
    else:
        yield key, value


def list_id_names(*values):
    return sorted({value.name for _, value in walk_values(list(values)) if isinstance(value, Id)})


@dataclass(frozen=True)
class RequestTemplate:
    operation: Operation
    path_values: dict
    query: dict
    body: dict | None

    def __str__(self):
        return self.operation.name

    @property
    def id_names(self):
        return list_id_names(self.path_values, self.query, self.body)

    async def send_request(self, client, ids=None):
        """Replace each Id with its value in ids, or with a random UUID if ids is None."""
        text = json.dumps(
            [self.path_values, self.query, self.body],
            default=lambda placeholder: ids[placeholder.name] if ids else str(uuid4()),
        )
        path_values, query, body = json.loads(text)
        path = self.operation.path.format(**path_values)
        return await client.request(self.operation.method, path, params=query, json=body)


def build_templates(operation):
    """Return one template per declared body, and one per optional id in the query."""
    query_parameters = operation.list_parameters("query")
    path_values = _build_values(operation.list_parameters("path"))
    query = _build_values(item for item in query_parameters if item["required"])
    id_filters = [
        item for item in query_parameters if item["name"].endswith("Id") and not item["required"]
    ]
    return [
        RequestTemplate(operation, path_values, query | _build_values(filters), body)
        for body in REQUEST_BODIES.get(operation.name, [{} if operation.body_schema else None])
        for filters in ([], *([item] for item in id_filters))
    ]


def _build_values(parameters):
    return {item["name"]: _build_value(item) for item in parameters}


def _build_value(parameter):
    if is_id_schema(parameter):
        return Id(to_snake(parameter["name"]))
    return resolve_schema(parameter["schema"]).get("enum", [DEFAULT_PARAMETER_VALUE])[0]
