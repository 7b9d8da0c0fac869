"""Meta's rules for the structure and wording of a new template."""

import re
from typing import Literal

from pydantic import BaseModel, Field

from dev.simulator.errors import GraphError
from dev.simulator.models import JsonObject

VARIABLE_PATTERN = re.compile(r"\{\{(.*?)\}\}")
VARIABLE_NAME_PATTERN = re.compile(r"[a-z_][a-z0-9_]*")
MAX_TEXT_LENGTHS = {"HEADER": 60, "BODY": 1024, "FOOTER": 60}
MAX_VARIABLE_COUNTS = {"HEADER": 1, "FOOTER": 0}
# Meta does not publish its ratio of words to variables; this value is an estimate.
MIN_WORDS_PER_VARIABLE = 2


class Button(BaseModel):
    type: Literal["QUICK_REPLY", "URL", "PHONE_NUMBER", "COPY_CODE"]
    text: str = Field("", max_length=25)
    url: str = ""
    phone_number: str = ""
    example: list[str] | str = ""


class Component(BaseModel):
    type: Literal["HEADER", "BODY", "FOOTER", "BUTTONS"]
    format: Literal["TEXT", "IMAGE", "VIDEO", "DOCUMENT", "LOCATION"] = "TEXT"
    text: str = ""
    example: JsonObject = {}
    buttons: list[Button] = Field([], max_length=10)


class TemplateRequest(BaseModel):
    name: str = Field(pattern=r"^[a-z0-9_]+$", max_length=512)
    language: str = Field(pattern=r"^[a-z]{2,3}(_[A-Z]{2})?$")
    category: Literal["MARKETING", "UTILITY", "AUTHENTICATION"]
    parameter_format: Literal["POSITIONAL", "NAMED"] = "POSITIONAL"
    components: list[Component]


def list_variables(text: str) -> list[str]:
    """List the distinct variable names in order of first occurrence."""
    return list(dict.fromkeys(VARIABLE_PATTERN.findall(text)))


def has_adjacent_variables(request: TemplateRequest) -> bool:
    return any(re.search(r"\}\}\s*\{\{", component.text) for component in request.components)


def validate_template(request: TemplateRequest, upload_handles: set[str]) -> None:
    types = [component.type for component in request.components]
    if "BODY" not in types or len(types) != len(set(types)):
        raise GraphError(100, f"components={types} must include BODY and repeat no type")
    for component in request.components:
        if component.type == "BUTTONS":
            validate_buttons(component.buttons)
        elif component.format == "TEXT":
            validate_wording(component)
            validate_variables(component, is_named=request.parameter_format == "NAMED")
        elif component.format != "LOCATION":
            handles = component.example.get("header_handle", [])
            if upload_handles.isdisjoint(handles):
                raise GraphError(100, f"header_handle={handles} is not from a resumable upload")


def validate_wording(component: Component) -> None:
    text = component.text.strip()
    variable_count = len(list_variables(text))
    max_length = MAX_TEXT_LENGTHS[component.type]
    if not 0 < len(text) <= max_length:
        details = f"{component.type} has {len(text)} characters; expected 1 to {max_length}"
        raise GraphError(100, details, subcode=2388040)
    if component.type != "BODY":
        if variable_count > MAX_VARIABLE_COUNTS[component.type]:
            raise GraphError(100, f"{component.type} cannot have {variable_count} variables")
        return
    if text.startswith("{{") or text.endswith("}}"):
        raise GraphError(100, "BODY starts or ends with a variable", subcode=2388299)
    word_count = len(VARIABLE_PATTERN.sub(" ", text).split())
    if word_count < variable_count * MIN_WORDS_PER_VARIABLE:
        details = f"BODY has {variable_count} variables for {word_count} words"
        raise GraphError(100, details, subcode=2388293)


def validate_variables(component: Component, *, is_named: bool) -> None:
    """Check the variable names against the parameter format, and that each has an example."""
    variables = set(list_variables(component.text))
    key = f"{component.type.lower()}_text"
    if is_named:
        examples = component.example.get(f"{key}_named_params", [])
        names = [item.get("param_name", "") for item in examples if item.get("example")]
        expected = {name for name in names if VARIABLE_NAME_PATTERN.fullmatch(name)}
    else:
        examples = component.example.get(key, [])
        values = examples[0] if examples and component.type == "BODY" else examples
        expected = {str(index) for index in range(1, len(values) + 1)}
    if variables != expected:
        details = f"variables={sorted(variables)} differ from valid examples={sorted(expected)}"
        raise GraphError(100, f"{component.type} {details}", subcode=2388043)


def validate_buttons(buttons: list[Button]) -> None:
    url_buttons = [button for button in buttons if button.type == "URL"]
    if len(url_buttons) > 2:
        raise GraphError(100, f"{len(url_buttons)} URL buttons exceed the limit of 2")
    for button in url_buttons:
        variables = list_variables(button.url)
        if variables and not (len(variables) == 1 and button.url.endswith("}}") and button.example):
            raise GraphError(100, f"url={button.url} allows one final variable, with an example")
