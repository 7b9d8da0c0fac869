"""Describes the socket's frames for the OpenAPI file, which has no WebSocket operations."""

from collections.abc import Iterable
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from crewline.realtime.schemas import (
    EVENT_TYPES,
    HeartbeatFrame,
    SubscribeFrame,
    SyncReadyFrame,
    SyncResetFrame,
)

REFERENCE_TEMPLATE = "#/components/schemas/{model}"
CONTROL_FRAME_TYPES = (SyncReadyFrame, SyncResetFrame, HeartbeatFrame)


def build_frame_schemas() -> dict[str, Any]:
    frame_types: list[type[BaseModel]] = [SubscribeFrame, *CONTROL_FRAME_TYPES, *EVENT_TYPES]
    _, document = models_json_schema(
        [(frame_type, "serialization") for frame_type in frame_types],
        ref_template=REFERENCE_TEMPLATE,
    )
    schemas: dict[str, Any] = document["$defs"]
    # The event log assigns the id, so the event models do not have the field.
    for event_type in EVENT_TYPES:
        schemas[event_type.__name__]["properties"]["id"] = {"type": "integer"}
        schemas[event_type.__name__]["required"].append("id")
    schemas["ServerEvent"] = _build_union(EVENT_TYPES)
    schemas["ServerFrame"] = _build_union([*CONTROL_FRAME_TYPES, *EVENT_TYPES])
    return schemas


def _build_union(models: Iterable[type[BaseModel]]) -> dict[str, Any]:
    return {
        "oneOf": [{"$ref": REFERENCE_TEMPLATE.format(model=model.__name__)} for model in models]
    }
