"""GET /{object_id}: every kind of Graph API object shares this path."""

from fastapi import APIRouter, Request

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.graph.access import TokenAccountIds, UnknownObjectError
from dev.simulator.graph.media import serialise_media
from dev.simulator.graph.numbers import serialise_number
from dev.simulator.graph.templates import serialise_template
from dev.simulator.models import JsonObject

router = APIRouter()


@router.get("/{object_id}")
async def get_object(
    object_id: str, request: Request, simulator: RequestSimulator, account_ids: TokenAccountIds
) -> JsonObject:
    state = simulator.state
    if object_id in account_ids:
        return {"id": object_id, "name": state.accounts[object_id].name}
    if (number := state.numbers.get(object_id)) and number.account_id in account_ids:
        return serialise_number(number)
    if (media := state.media.get(object_id)) and media.account_id in account_ids:
        return serialise_media(request, media)
    if (template := state.templates.get(object_id)) and template.account_id in account_ids:
        return serialise_template(template)
    raise UnknownObjectError(object_id)
