import asyncio

from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.core.errors import ConflictError, ErrorCode, UnavailableError
from crewline.providers.language_model import LanguageModelError
from crewline.providers.translator import TranslationInput
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.translation.schemas import TranslationRequest, TranslationResponse

# Shorter than the app's request timeout, so that the app can tell this failure from being offline.
TRANSLATION_TIMEOUT_SECONDS = 15

router = APIRouter(tags=["translation"])


@router.post("/translate")
async def translate_text(
    body: TranslationRequest, session: DatabaseSession, context: RequestContext, _: RequestUser
) -> TranslationResponse:
    translator = context.providers.translator
    if translator is None:
        raise ConflictError(
            ErrorCode.LANGUAGE_MODEL_NOT_CONFIGURED, "LANGUAGE_MODEL_URL is not set"
        )
    await context.commit_transaction(session)
    try:
        async with asyncio.timeout(TRANSLATION_TIMEOUT_SECONDS):
            translation = await translator.translate_text(TranslationInput(**body.model_dump()))
    except (LanguageModelError, TimeoutError) as error:
        detail = f"translation to={body.target_language} failed: {type(error).__name__}"
        raise UnavailableError(ErrorCode.TRANSLATION_FAILED, detail) from error
    return TranslationResponse(text=translation.text, detected_lang=translation.detected_language)
