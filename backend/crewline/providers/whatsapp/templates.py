"""Managing the message templates of a WhatsApp Business account."""

from dataclasses import dataclass, field
from typing import Any

from pydantic import AliasPath, BaseModel, Field

from crewline.providers.whatsapp.client import SuccessResult, WhatsAppClient

PAGE_SIZE = 100
TEMPLATE_FIELDS = "id,name,language,category,status,rejected_reason,components"


@dataclass(frozen=True)
class AccountCredentials:
    account_id: str
    access_token: str = field(repr=False)


class NamedExample(BaseModel):
    param_name: str
    example: str


class ComponentExample(BaseModel):
    header_text: list[str] = []
    body_text: list[list[str]] = []
    header_text_named_params: list[NamedExample] = []
    body_text_named_params: list[NamedExample] = []


class ProviderButton(BaseModel):
    type: str
    text: str = ""
    url: str | None = None


class ProviderComponent(BaseModel):
    type: str
    format: str = "TEXT"
    text: str = ""
    buttons: list[ProviderButton] = []
    example: ComponentExample = ComponentExample()


class ProviderTemplate(BaseModel):
    id: str
    name: str
    language: str
    category: str
    status: str
    rejected_reason: str | None = None
    components: list[ProviderComponent] = []


class TemplatePage(BaseModel):
    data: list[ProviderTemplate]
    cursor: str | None = Field(None, validation_alias=AliasPath("paging", "cursors", "after"))
    next_url: str | None = Field(None, validation_alias=AliasPath("paging", "next"))


class CreationResult(BaseModel):
    id: str
    status: str
    category: str


class UploadSession(BaseModel):
    id: str


class UploadedExample(BaseModel):
    handle: str = Field(validation_alias="h")


async def fetch_templates(
    client: WhatsAppClient, credentials: AccountCredentials
) -> list[ProviderTemplate]:
    templates: list[ProviderTemplate] = []
    parameters = {"fields": TEMPLATE_FIELDS, "limit": str(PAGE_SIZE)}
    while True:
        page = await client.send_request(
            "GET",
            f"{credentials.account_id}/message_templates",
            access_token=credentials.access_token,
            result_type=TemplatePage,
            params=parameters,
        )
        templates += page.data
        # The last page has a cursor too.
        if page.next_url is None or page.cursor is None:
            return templates
        parameters["after"] = page.cursor


async def submit_template(
    client: WhatsAppClient, credentials: AccountCredentials, definition: dict[str, Any]
) -> ProviderTemplate:
    result = await client.send_request(
        "POST",
        f"{credentials.account_id}/message_templates",
        access_token=credentials.access_token,
        result_type=CreationResult,
        json=definition,
    )
    return ProviderTemplate.model_validate(definition | result.model_dump())


async def delete_provider_template(
    client: WhatsAppClient, credentials: AccountCredentials, *, template_id: str, name: str
) -> None:
    await client.send_request(
        "DELETE",
        f"{credentials.account_id}/message_templates",
        access_token=credentials.access_token,
        result_type=SuccessResult,
        # Without hsm_id, Meta deletes every language of name.
        params={"name": name, "hsm_id": template_id},
    )


async def upload_example_pdf(
    client: WhatsAppClient, credentials: AccountCredentials, *, app_id: str, content: bytes
) -> str:
    """Return the handle that a new template with a document header needs as its example."""
    upload_session = await client.send_request(
        "POST",
        f"{app_id}/uploads",
        access_token=credentials.access_token,
        result_type=UploadSession,
        params={
            "file_name": "example.pdf",
            "file_length": len(content),
            "file_type": "application/pdf",
        },
    )
    example = await client.send_request(
        "POST",
        upload_session.id,
        access_token=credentials.access_token,
        result_type=UploadedExample,
        headers={"Authorization": f"OAuth {credentials.access_token}", "file_offset": "0"},
        content=content,
    )
    return example.handle
