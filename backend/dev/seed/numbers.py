"""The firm's three business numbers."""

import phonenumbers

from crewline.core.secrets import encrypt_secret
from crewline.core.settings import Settings
from crewline.numbers.models import BusinessNumber, NumberStatus
from crewline.organisations.models import Organisation
from dev.seed.context import SeedContext
from dev.simulator.models import Account, PhoneNumber

# Name, phone number, language and WhatsApp phone number id.
NUMBERS = [
    ("Service NL", "+31775550142", "nl", "300000000000001"),
    ("Service DE", "+492157555014", "de", "300000000000002"),
    ("Sales", "+31775550143", "nl", "300000000000003"),
]


def build_business_number(
    settings: Settings,
    *,
    organisation: Organisation,
    account: Account,
    number: PhoneNumber,
    language: str,
) -> BusinessNumber:
    """Build the active row that links the simulator's `number` to `organisation`."""
    return BusinessNumber(
        org_id=organisation.id,
        name=number.name,
        e164=number.e164,
        country=phonenumbers.region_code_for_number(phonenumbers.parse(number.e164)),
        language=language,
        timezone=organisation.timezone,
        status=NumberStatus.ACTIVE,
        wa_business_account_id=account.id,
        wa_phone_number_id=number.id,
        encrypted_access_token=encrypt_secret(settings, account.access_token),
    )


async def seed_numbers(context: SeedContext) -> None:
    account = context.whatsapp_account = context.simulator.add_account(id="200000000000001")
    for name, e164, language, number_id in NUMBERS:
        context.numbers[name] = build_business_number(
            context.settings,
            organisation=context.organisation,
            account=account,
            number=context.simulator.add_number(account, id=number_id, name=name, e164=e164),
            language=language,
        )
    context.session.add_all(context.numbers.values())
