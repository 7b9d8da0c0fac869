"""The firm's Dutch and German company details."""

from crewline.companies.models import CompanyDetails
from dev.seed.context import SeedContext

DETAILS_BY_COUNTRY = {
    "NL": {
        "legal_name": "Maasveld Verwarming B.V.",
        "address": "Ketelstraat 12\n5911 AB Venlo",
        "vat_number": "NL000099998B57",
        "bank_account": "NL00 BANK 0123 4567 89",
    },
    "DE": {
        "legal_name": "Maasveld Heizung GmbH",
        "address": "Kesselweg 4\n41334 Nettetal",
        "vat_number": "DE999999999",
        "bank_account": "DE00 1234 5678 0123 4567 89",
    },
}


async def seed_companies(context: SeedContext) -> None:
    companies = {
        country: CompanyDetails(org_id=context.organisation.id, **fields)
        for country, fields in DETAILS_BY_COUNTRY.items()
    }
    context.session.add_all(companies.values())
    await context.session.flush()
    for number in context.numbers.values():
        number.company_details_id = companies[number.country].id
