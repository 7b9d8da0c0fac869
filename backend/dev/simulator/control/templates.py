"""Template review, in Meta's role."""

from fastapi import APIRouter

from dev.simulator.control.lookups import PathAccount, get_record
from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import JsonObject, SimulatorModel, Template, TemplateStatus

router = APIRouter()


class TemplateStatusRequest(SimulatorModel):
    status: TemplateStatus
    reason: str = "NONE"


@router.get("/templates")
async def list_templates(simulator: RequestSimulator) -> list[Template]:
    return list(simulator.state.templates.values())


@router.post("/accounts/{account_id}/templates")
async def add_template(
    fields: JsonObject, account: PathAccount, simulator: RequestSimulator
) -> Template:
    return simulator.add_template(account, **fields)


@router.put("/templates/{template_id}/status")
async def set_template_status(
    template_id: str, body: TemplateStatusRequest, simulator: RequestSimulator
) -> None:
    template = get_record(simulator.state.templates, template_id)
    await simulator.set_template_status(template, body.status, reason=body.reason)
