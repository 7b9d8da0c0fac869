"""Fills a template with values, as text for the thread and as parameters for Meta."""

from collections.abc import Mapping
from typing import Any

from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.messages.content import TemplateUsage
from crewline.providers.whatsapp.messages import MessageContent
from crewline.templates.models import Template
from crewline.templates.schemas import MAX_BODY_LENGTH, MAX_HEADER_LENGTH
from crewline.templates.variables import TemplatePart, collapse_whitespace

MAX_FILLED_LENGTHS = {"header": MAX_HEADER_LENGTH, "body": MAX_BODY_LENGTH, "button": 2000}


def build_template_usage(template: Template, variables: Mapping[str, str]) -> TemplateUsage:
    """Normalise variables, or raise InvalidInputError if Meta would refuse them."""
    values = {key: collapse_whitespace(value) for key, value in variables.items()}
    if values.keys() != set(template.variables) or not all(values.values()):
        detail = f"variables must have a non-empty value for exactly keys={template.variables}"
        raise InvalidInputError(ErrorCode.TEMPLATE_VALUES_INVALID, detail)
    for part in template.parts:
        max_length = MAX_FILLED_LENGTHS[part.component]
        if len(part.fill_variables(values)) > max_length:
            detail = f"the filled {part.component} exceeds the limit of {max_length} characters"
            raise InvalidInputError(ErrorCode.TEMPLATE_TOO_LONG, detail)
    return TemplateUsage(
        template_id=template.id,
        name=template.name,
        variables=values,
        button_labels=[button.text for button in template.buttons],
    )


def render_text(template: Template, values: Mapping[str, str]) -> str:
    texts = [part.fill_variables(values) for part in template.parts if part.component != "button"]
    return "\n\n".join(text for text in (*texts, template.footer) if text)


def build_template_content(
    template: Template, values: Mapping[str, str], *, header_media: MessageContent | None
) -> MessageContent:
    components = [_build_component(part, values) for part in template.parts if part.keys_by_name]
    if header_media is not None:
        components.insert(0, {"type": "header", "parameters": [header_media]})
    return {
        "type": "template",
        "template": {
            "name": template.name,
            "language": {"code": template.language},
            "components": components,
        },
    }


def _build_component(part: TemplatePart, values: Mapping[str, str]) -> dict[str, Any]:
    parameters = [
        {"type": "text", "text": values[key]} | ({} if name.isdigit() else {"parameter_name": name})
        for name, key in part.keys_by_name.items()
    ]
    component: dict[str, Any] = {"type": part.component, "parameters": parameters}
    if part.component == "button":
        component |= {"sub_type": "url", "index": part.button_index}
    return component
