from dataclasses import dataclass
from datetime import date
from decimal import Decimal

import phonenumbers
from babel import dates, numbers


@dataclass(frozen=True)
class DocumentFormatter:
    """Writes numbers and dates as the reader of a document expects them."""

    locale: str
    currency: str

    def format_money(self, amount: Decimal) -> str:
        """Show two decimals, or all of them for a unit price that has more."""
        return numbers.format_currency(
            amount,
            self.currency,
            locale=self.locale,
            currency_digits=False,
            decimal_quantization=False,
        )

    def format_decimal(self, value: Decimal) -> str:
        return numbers.format_decimal(value, locale=self.locale)

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "long", locale=self.locale)


def format_phone_number(phone_e164: str) -> str:
    try:
        parsed_number = phonenumbers.parse(phone_e164)
    except phonenumbers.NumberParseException:
        return phone_e164
    return phonenumbers.format_number(parsed_number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
