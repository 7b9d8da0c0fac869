from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.core.schemas import ResponseModel
from crewline.runtime.dependencies import RequestContext

router = APIRouter(tags=["capabilities"])


class CapabilitiesResponse(ResponseModel):
    translation: bool
    assistant: bool
    calls: bool
    transcription: bool


@router.get("/capabilities")
async def get_capabilities(context: RequestContext, _: RequestUser) -> CapabilitiesResponse:
    return CapabilitiesResponse(
        translation=context.providers.translator is not None,
        assistant=context.providers.language_model is not None,
        calls=context.providers.connect_call_gateway is not None,
        transcription=context.providers.transcriber is not None,
    )
