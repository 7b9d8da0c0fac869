import pytest


@pytest.fixture
def account_fields(whatsapp_account):
    return {
        "waBusinessAccountId": whatsapp_account.id,
        "accessToken": whatsapp_account.access_token,
    }


@pytest.fixture
def link_number(account_fields, unlinked_whatsapp_number):
    request_body = account_fields | {"waPhoneNumberId": unlinked_whatsapp_number.id}
    return lambda client, **fields: client.post("/numbers", json=request_body | fields)
