"""Builds the message that one contact receives."""

from crewline.broadcasts.models import BroadcastVariables
from crewline.contacts.models import Contact
from crewline.core.errors import InvalidInputError
from crewline.messages.models import Message
from crewline.templates.contact_names import format_contact_name
from crewline.templates.models import Template
from crewline.templates.rendering import render_text
from crewline.templates.sending import build_filled_message


def build_fallback_message(template: Template, variables: BroadcastVariables) -> Message:
    return _build_message(template, variables, contact_name="")


def render_summary_text(template: Template, variables: BroadcastVariables) -> str:
    """Validate variables, and return the text with {{name}} for the contact's name."""
    build_fallback_message(template, variables)
    values = {
        key: value if isinstance(value, str) else "{{name}}" for key, value in variables.items()
    }
    return render_text(template, values)


def build_personal_message(
    template: Template, variables: BroadcastVariables, contact: Contact
) -> Message:
    try:
        contact_name = format_contact_name(contact, fallback="")
        return _build_message(template, variables, contact_name=contact_name)
    except InvalidInputError:
        # The name makes the text longer than Meta allows.
        return build_fallback_message(template, variables)


def _build_message(
    template: Template, variables: BroadcastVariables, *, contact_name: str
) -> Message:
    values = {
        key: value if isinstance(value, str) else contact_name or value.fallback
        for key, value in variables.items()
    }
    return build_filled_message(template, values)
