"""The API's operations, read from the OpenAPI document that the server generates."""

import json
from dataclasses import dataclass

from crewline.app_factory import create_app
from dev.providers import create_dev_providers
from dev.settings import create_dev_settings

_settings = create_dev_settings()
DOCUMENT = create_app(_settings, create_dev_providers(_settings)).openapi()


def resolve_schema(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return DOCUMENT["components"]["schemas"][name] if name else schema


def is_id_schema(schema):
    return '"format": "uuid"' in json.dumps(schema)


def list_id_field_names(schema):
    """Return the names of the UUID fields of schema, at any depth."""
    schema = resolve_schema(schema)
    properties = schema.get("properties", {})
    children = [*properties.values(), *schema.get("anyOf", []), *schema.get("oneOf", [])]
    children += [schema["items"]] if "items" in schema else []
    names = {name for name, child in properties.items() if is_id_schema(child)}
    return names.union(*map(list_id_field_names, children))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.name

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema", {})

    def list_parameters(self, location):
        return [item for item in self.definition.get("parameters", []) if item["in"] == location]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
