"""Checks the parameters of a template send and fills the template with them."""

import re
from typing import NamedTuple

from dev.simulator.errors import GraphError
from dev.simulator.graph.message_schemas import TemplateContent
from dev.simulator.graph.template_rules import MAX_TEXT_LENGTHS, VARIABLE_PATTERN, list_variables
from dev.simulator.models import JsonObject, PhoneNumber, Template
from dev.simulator.simulator import Simulator

FORBIDDEN_VALUE_PATTERN = re.compile(r"[\n\t]| {5}")
STATUS_ERROR_CODES = {"PENDING": 132001, "REJECTED": 132001, "PAUSED": 132015, "DISABLED": 132016}


class RenderedTemplate(NamedTuple):
    text: str
    media_id: str | None
    buttons: list[JsonObject]


def get_sendable_template(
    simulator: Simulator, number: PhoneNumber, content: TemplateContent
) -> Template:
    language = content.language.code
    template = simulator.find_template(number.account_id, content.name, language)
    if template is None:
        raise GraphError(132001, f"name={content.name} does not exist in language={language}")
    if template.status != "APPROVED":
        details = f"name={content.name} has status={template.status}"
        raise GraphError(STATUS_ERROR_CODES[template.status], details)
    return template


def render_template(template: Template, content: TemplateContent) -> RenderedTemplate:
    supplied = {(item.type.upper(), item.index): item.parameters for item in content.components}
    paragraphs: list[str] = []
    buttons: list[JsonObject] = []
    media_id = None
    for component in template.components:
        parameters = supplied.get((component["type"], None), [])
        if component["type"] == "BUTTONS":
            for index, button in enumerate(component["buttons"]):
                buttons.append(fill_button(button, supplied.get(("BUTTON", index), [])))
        elif component.get("format", "TEXT") == "TEXT":
            text = fill_text(component["text"], parameters)
            if len(text) > MAX_TEXT_LENGTHS[component["type"]]:
                raise GraphError(132005, f"Filled {component['type']} has {len(text)} characters")
            paragraphs.append(text)
        else:
            media_id = get_header_media_id(component["format"].lower(), parameters)
    return RenderedTemplate("\n\n".join(paragraphs), media_id, buttons)


def fill_button(button: JsonObject, parameters: list[JsonObject]) -> JsonObject:
    if button["type"] != "URL":
        return button
    return button | {"url": fill_text(button["url"], parameters)}


def fill_text(text: str, parameters: list[JsonObject]) -> str:
    variables = list_variables(text)
    if len(parameters) != len(variables):
        raise GraphError(132000, f"Received {len(parameters)} parameters for {variables}")
    values: dict[str, str] = {}
    for position, parameter in enumerate(parameters, start=1):
        name = parameter.get("parameter_name", str(position))
        value = parameter.get("text")
        if name not in variables or name in values:
            raise GraphError(100, f"parameter_name={name} is repeated or not in {variables}")
        if not isinstance(value, str) or not value.strip() or FORBIDDEN_VALUE_PATTERN.search(value):
            raise GraphError(132018, f"Parameter {name} is empty or has forbidden whitespace")
        values[name] = value
    return VARIABLE_PATTERN.sub(lambda match: values[match[1]], text)


def get_header_media_id(header_type: str, parameters: list[JsonObject]) -> str | None:
    """Return the id of the header's file; a location header has none."""
    types = [item.get("type") for item in parameters if header_type in item]
    if len(parameters) != 1 or types != [header_type]:
        raise GraphError(132012, f"The header requires one parameter of type={header_type}")
    media_id: str | None = parameters[0][header_type].get("id")
    return media_id
