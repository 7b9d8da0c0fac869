"""Converts between Meta's definition of a template and Crewline's columns."""

from typing import Any

from crewline.attachments.models import AttachmentKind
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.providers.whatsapp.templates import ProviderComponent, ProviderTemplate
from crewline.templates.models import TemplateButton, TemplateCategory, TemplateStatus
from crewline.templates.schemas import TemplateDraft
from crewline.templates.variables import TemplatePart

SUPPORTED_COMPONENT_TYPES = ("HEADER", "BODY", "FOOTER", "BUTTONS")
SUPPORTED_BUTTON_TYPES = {"QUICK_REPLY", "URL", "PHONE_NUMBER", "VOICE_CALL"}
MEDIA_KINDS_BY_HEADER_FORMAT = {
    "TEXT": None,
    "IMAGE": AttachmentKind.IMAGE,
    "VIDEO": AttachmentKind.VIDEO,
    "DOCUMENT": AttachmentKind.DOCUMENT,
}
STATUSES_BY_PROVIDER_NAME = {**TemplateStatus.__members__, "IN_APPEAL": TemplateStatus.PENDING}


def parse_definition(definition: ProviderTemplate) -> dict[str, object]:
    """Return the values of Template's columns."""
    components = {component.type: component for component in definition.components}
    header, body, footer, buttons = (
        components.get(name, ProviderComponent(type=name)) for name in SUPPORTED_COMPONENT_TYPES
    )
    has_reason = definition.status == "REJECTED" and definition.rejected_reason != "NONE"
    return {
        "name": definition.name,
        "language": definition.language,
        "category": TemplateCategory.__members__.get(definition.category, TemplateCategory.UTILITY),
        "provider_status": STATUSES_BY_PROVIDER_NAME.get(
            definition.status, TemplateStatus.DISABLED
        ),
        "rejection_reason": definition.rejected_reason if has_reason else None,
        "is_supported": components.keys() <= set(SUPPORTED_COMPONENT_TYPES)
        and header.format in MEDIA_KINDS_BY_HEADER_FORMAT
        and all(button.type in SUPPORTED_BUTTON_TYPES for button in buttons.buttons),
        "header_media_kind": MEDIA_KINDS_BY_HEADER_FORMAT.get(header.format),
        "header": header.text,
        "body": body.text,
        "footer": footer.text,
        "buttons": [TemplateButton.model_validate(button) for button in buttons.buttons],
        "examples": _parse_examples(header, body),
    }


def build_definition(draft: TemplateDraft, *, document_handle: str | None) -> dict[str, Any]:
    """Return Meta's creation request. A document_handle gives it a document header."""
    parts = [TemplatePart("header", draft.header), TemplatePart("body", draft.body)]
    components = [_build_text_component(part, draft.examples) for part in parts if part.text]
    if document_handle:
        example = {"header_handle": [document_handle]}
        components.insert(0, {"type": "HEADER", "format": "DOCUMENT", "example": example})
    if draft.footer:
        components.append({"type": "FOOTER", "text": draft.footer})
    is_named = any(not name.isdigit() for part in parts for name in part.keys_by_name)
    return {
        "name": draft.name,
        "language": draft.language,
        "category": draft.category.name,
        "parameter_format": "NAMED" if is_named else "POSITIONAL",
        "components": components,
    }


def _parse_examples(header: ProviderComponent, body: ProviderComponent) -> dict[str, str]:
    named_examples = header.example.header_text_named_params + body.example.body_text_named_params
    body_values = body.example.body_text[0] if body.example.body_text else []
    return (
        {item.param_name: item.example for item in named_examples}
        | {f"header.{index}": value for index, value in enumerate(header.example.header_text, 1)}
        | {str(index): value for index, value in enumerate(body_values, 1)}
    )


def _build_text_component(part: TemplatePart, examples: dict[str, str]) -> dict[str, Any]:
    if missing_keys := sorted(set(part.keys_by_name.values()) - examples.keys()):
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, f"examples lacks keys={missing_keys}")
    values = {name: examples[key] for name, key in part.keys_by_name.items()}
    component: dict[str, Any] = {"type": part.component.upper(), "text": part.text}
    if part.component == "header":
        component["format"] = "TEXT"
    if "1" in values:
        row = list(values.values())
        component["example"] = {
            f"{part.component}_text": [row] if part.component == "body" else row
        }
    elif values:
        items = [{"param_name": name, "example": value} for name, value in values.items()]
        component["example"] = {f"{part.component}_text_named_params": items}
    return component
