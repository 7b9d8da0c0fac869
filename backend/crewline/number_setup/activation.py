"""Registers a stored number with Meta and subscribes the app to its account."""

from crewline.numbers.health import NUMBER_ERRORS_BY_PROVIDER_CODE
from crewline.numbers.models import BusinessNumber, NumberErrorCode, NumberStatus
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppRefusalError
from crewline.providers.whatsapp.numbers import register_phone_number, subscribe_app
from crewline.runtime.context import ServerContext

ACTIVATION_ERRORS_BY_PROVIDER_CODE = {
    **NUMBER_ERRORS_BY_PROVIDER_CODE,
    133005: NumberErrorCode.PIN_INCORRECT,
    133006: NumberErrorCode.NOT_VERIFIED,
    **dict.fromkeys([133008, 133009, 133016], NumberErrorCode.REGISTRATION_LOCKED),
}


async def activate_number(
    context: ServerContext, number: BusinessNumber, *, is_registered: bool, pin: str | None
) -> tuple[NumberStatus, NumberErrorCode | None]:
    """Return the new status and error code. Without an answer from Meta both stay as they are."""
    client = context.providers.whatsapp
    credentials = decrypt_credentials(context.settings, number)
    try:
        if not is_registered:
            if pin is None:
                return NumberStatus.PENDING, NumberErrorCode.NOT_REGISTERED
            await register_phone_number(client, credentials, pin=pin)
        await subscribe_app(
            client, account_id=number.wa_business_account_id, access_token=credentials.access_token
        )
    except WhatsAppRefusalError as error:
        default_code = NumberErrorCode.ACTIVATION_REFUSED
        return NumberStatus.ERROR, ACTIVATION_ERRORS_BY_PROVIDER_CODE.get(error.code, default_code)
    except WhatsAppError:
        return number.status, number.error_code
    return NumberStatus.ACTIVE, None
