"""Applies one of Meta's error codes, from a response or a failed status, to a message."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.conversations.opt_out import set_opt_out
from crewline.delivery.template_checks import TEMPLATE_STATUSES_BY_PROVIDER_CODE, suspend_template
from crewline.delivery.transitions import fail_message, schedule_resend
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.numbers.health import NUMBER_ERRORS_BY_PROVIDER_CODE, set_number_error
from crewline.providers.whatsapp.errors import WhatsAppRefusalError

TEMPORARY_ERRORS_BY_PROVIDER_CODE = {
    **dict.fromkeys([4, 80007, 130429, 131056], DeliveryErrorCode.RATE_LIMITED),
    **dict.fromkeys([1, 2, 131000, 131016, 131057, 133004], DeliveryErrorCode.PROVIDER_UNAVAILABLE),
}
DELIVERY_ERRORS_BY_PROVIDER_CODE = {
    **TEMPORARY_ERRORS_BY_PROVIDER_CODE,
    **dict.fromkeys(NUMBER_ERRORS_BY_PROVIDER_CODE, DeliveryErrorCode.NUMBER_UNAVAILABLE),
    **dict.fromkeys([130497, 131021, 131026, 131030], DeliveryErrorCode.RECIPIENT_UNREACHABLE),
    **dict.fromkeys([131048, 131064], DeliveryErrorCode.SENDING_LIMIT_REACHED),
    **dict.fromkeys(TEMPLATE_STATUSES_BY_PROVIDER_CODE, DeliveryErrorCode.TEMPLATE_UNAVAILABLE),
    131049: DeliveryErrorCode.RATE_LIMITED,
    131047: DeliveryErrorCode.SERVICE_WINDOW_CLOSED,
    131050: DeliveryErrorCode.RECIPIENT_OPTED_OUT,
}


async def apply_refusal(
    session: AsyncSession, conversation: Conversation, message: Message, provider_code: int | None
) -> None:
    error_code = DeliveryErrorCode.PROVIDER_REJECTED
    if provider_code in DELIVERY_ERRORS_BY_PROVIDER_CODE:
        error_code = DELIVERY_ERRORS_BY_PROVIDER_CODE[provider_code]
    await fail_message(session, conversation, message, error_code)
    if error_code == DeliveryErrorCode.RECIPIENT_OPTED_OUT:
        await set_opt_out(session, conversation.contact, is_opted_out=True)
    if provider_code in TEMPLATE_STATUSES_BY_PROVIDER_CODE:
        await suspend_template(session, message, TEMPLATE_STATUSES_BY_PROVIDER_CODE[provider_code])
    if provider_code in NUMBER_ERRORS_BY_PROVIDER_CODE:
        await set_number_error(
            session, conversation.number_id, NUMBER_ERRORS_BY_PROVIDER_CODE[provider_code]
        )


async def resend_or_fail_message(
    session: AsyncSession, conversation: Conversation, message: Message, error: Exception
) -> None:
    """Handle the error of a request that is safe to repeat."""
    if not isinstance(error, WhatsAppRefusalError):
        await schedule_resend(
            session, conversation, message, DeliveryErrorCode.PROVIDER_UNAVAILABLE
        )
    elif error_code := TEMPORARY_ERRORS_BY_PROVIDER_CODE.get(error.code):
        await schedule_resend(session, conversation, message, error_code)
    else:
        await apply_refusal(session, conversation, message, error.code)
