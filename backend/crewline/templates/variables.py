"""The variables in a template's texts, and the keys under which a send supplies their values."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Literal

VARIABLE_PATTERN = re.compile(r"\{\{(\w+)\}\}", re.ASCII)


@dataclass(frozen=True)
class TemplatePart:
    component: Literal["header", "body", "button"]
    text: str
    button_index: int | None = None

    @property
    def keys_by_name(self) -> dict[str, str]:
        """The variables in the order in which Meta expects their values."""
        names = VARIABLE_PATTERN.findall(self.text)
        names.sort(key=lambda name: int(name) if name.isdigit() else 0)
        return {name: self._build_key(name) for name in names}

    def fill_variables(self, values: Mapping[str, str]) -> str:
        return VARIABLE_PATTERN.sub(lambda match: values[self._build_key(match[1])], self.text)

    def _build_key(self, name: str) -> str:
        # Meta numbers positional variables per component, so only the body's keep their name.
        if self.component == "button":
            return f"button.{self.button_index}"
        return f"header.{name}" if self.component == "header" and name.isdigit() else name


def collapse_whitespace(value: str) -> str:
    """Meta refuses a value with a line break, a tab or a run of spaces."""
    return " ".join(value.split())
