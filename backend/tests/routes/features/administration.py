from tests.routes.registry import Id
from tests.support.companies import COMPANY_DETAILS
from tests.support.hours import build_shift

CLOSURE = {"date": "2099-12-25", "numberIds": [Id("number_id")]}
COMPANY = COMPANY_DETAILS | {"logoId": Id("attachment_id")}
SHIFT = {"userId": Id("user_id"), "start": "2099-01-01T08:00:00Z", "end": "2099-01-08T08:00:00Z"}

AGENT_OPERATIONS = {
    "get_opening_hours",
    "list_closures",
    "list_company_details",
    "list_features",
    "list_numbers",
    "list_shifts",
    "list_timezones",
}
REQUEST_BODIES = {
    "create_closure": [CLOSURE],
    "update_closure": [CLOSURE],
    "create_company_details": [COMPANY],
    "update_company_details": [COMPANY],
    "create_shift": [SHIFT],
    "update_shift": [SHIFT],
    "update_number": [
        {"companyDetailsId": Id("company_details_id")},
        {"outOfHoursTemplateId": Id("text_template_id")},
    ],
}


async def link_number(tenant):
    request_body = {
        "waBusinessAccountId": tenant.whatsapp_account.id,
        "waPhoneNumberId": tenant.whatsapp_number.id,
        "accessToken": tenant.whatsapp_account.access_token,
    }
    return await tenant.create_resource("/numbers", request_body)


ID_FACTORIES = {
    "closure_id": lambda tenant: tenant.create_resource("/closures", {"date": "2099-12-25"}),
    "company_details_id": lambda tenant: tenant.create_resource(
        "/company-details", COMPANY_DETAILS
    ),
    "number_id": link_number,
    "shift_id": lambda tenant: tenant.create_resource("/shifts", build_shift(tenant.admin)),
}
