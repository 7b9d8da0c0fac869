"""The resumable upload that yields the example handle of a template's media header."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Header, Request

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.errors import GraphError
from dev.simulator.graph.access import UnknownObjectError, list_token_account_ids
from dev.simulator.models import JsonObject, generate_id

router = APIRouter(dependencies=[Depends(list_token_account_ids)])


@router.post("/{app_id}/uploads")
async def start_upload(
    file_length: int,
    file_type: Literal["application/pdf", "image/jpeg", "image/jpg", "image/png", "video/mp4"],
    simulator: RequestSimulator,
) -> JsonObject:
    session_id = generate_id()
    simulator.state.upload_lengths[session_id] = file_length
    return {"id": f"upload:{session_id}"}


@router.post("/upload:{session_id}")
async def finish_upload(
    session_id: str,
    file_offset: Annotated[Literal["0"], Header(convert_underscores=False)],
    request: Request,
    simulator: RequestSimulator,
) -> JsonObject:
    expected_length = simulator.state.upload_lengths.get(session_id)
    if expected_length is None:
        raise UnknownObjectError(f"upload:{session_id}")
    actual_length = len(await request.body())
    if actual_length != expected_length:
        raise GraphError(100, f"The body has {actual_length} bytes; file_length={expected_length}")
    handle = f"4::{session_id}"
    simulator.state.upload_handles.add(handle)
    return {"h": handle}
