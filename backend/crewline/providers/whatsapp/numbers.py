"""The Cloud API calls that link a number."""

from pydantic import AliasPath, BaseModel, Field

from crewline.providers.whatsapp.client import SuccessResult, WhatsAppClient
from crewline.providers.whatsapp.messages import NumberCredentials


class PhoneNumber(BaseModel):
    id: str
    display_phone_number: str
    verified_name: str | None = None
    status: str | None = None

    @property
    def is_registered(self) -> bool:
        # The last three states limit a number that is already registered.
        return self.status in ("CONNECTED", "FLAGGED", "RATE_LIMITED", "RESTRICTED")


class PhoneNumberPage(BaseModel):
    data: list[PhoneNumber]
    next_url: str | None = Field(None, validation_alias=AliasPath("paging", "next"))
    cursor: str = Field("", validation_alias=AliasPath("paging", "cursors", "after"))


async def list_phone_numbers(
    client: WhatsAppClient, *, account_id: str, access_token: str
) -> list[PhoneNumber]:
    numbers: list[PhoneNumber] = []
    parameters = {"fields": ",".join(PhoneNumber.model_fields), "limit": "100"}
    while True:
        page = await client.send_request(
            "GET",
            f"{account_id}/phone_numbers",
            access_token=access_token,
            result_type=PhoneNumberPage,
            params=parameters,
        )
        numbers += page.data
        if page.next_url is None:
            return numbers
        parameters["after"] = page.cursor


async def register_phone_number(
    client: WhatsAppClient, credentials: NumberCredentials, *, pin: str
) -> None:
    await client.send_request(
        "POST",
        f"{credentials.phone_number_id}/register",
        access_token=credentials.access_token,
        result_type=SuccessResult,
        json={"messaging_product": "whatsapp", "pin": pin},
    )


async def subscribe_app(client: WhatsAppClient, *, account_id: str, access_token: str) -> None:
    await client.send_request(
        "POST",
        f"{account_id}/subscribed_apps",
        access_token=access_token,
        result_type=SuccessResult,
    )
