"""Combines what the modules in features/ declare about their operations.

By default, an operation must refuse everyone but an admin. A module can define:

PUBLIC_OPERATIONS   those that need no token
AGENT_OPERATIONS    those that an agent may call
FILTER_OPERATIONS   those whose ids only narrow a selection, so that an unknown id is no error
REQUEST_BODIES      valid bodies by operation, in which Id("label_id") stands for a resource
ID_FACTORIES        by id name, an async function that creates the resource for a Tenant
"""

from dataclasses import dataclass
from importlib import import_module
from pathlib import Path


@dataclass(frozen=True)
class Id:
    name: str


class OwnValue(Id):
    """A value from ID_FACTORIES that is not an id, so it always comes from the caller's Tenant."""


def _list_declarations(name):
    paths = sorted((Path(__file__).parent / "features").glob("*.py"))
    modules = [import_module(f"tests.routes.features.{path.stem}") for path in paths]
    return [getattr(module, name) for module in modules if hasattr(module, name)]


def load_operation_names(declaration_name):
    return set().union(*_list_declarations(declaration_name))


def load_mapping(declaration_name):
    return dict(
        item for mapping in _list_declarations(declaration_name) for item in mapping.items()
    )
