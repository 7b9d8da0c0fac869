import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import EMAIL, PASSWORD, get_link_token
from tests.support.api import get_error, list_items
from tests.support.clients import create_client, create_signed_in_client
from tests.support.factories import create_user, update_entity

INVALID_LINK = (422, "invalid_link")


@pytest.fixture
async def invitation(admin_client):
    return (await admin_client.post("/invitations", json={"email": f" {EMAIL.upper()} "})).json()


async def register_user(client, link_text):
    request_body = {
        "token": get_link_token(link_text),
        "name": "Joris",
        "password": PASSWORD,
        "language": "nl",
    }
    return await client.post("/auth/invitation/register", json=request_body)


async def accept_invitation(app, user, invitation):
    client = await create_signed_in_client(app, user)
    return await client.post(
        "/auth/invitation/accept", json={"token": get_link_token(invitation["url"])}
    )


async def test_mailed_link_creates_a_member(client, organisation, invitation, deliver_mail):
    [mail] = await deliver_mail()

    user = (await register_user(client, mail.text)).json()["user"]

    assert mail.recipients == [EMAIL]
    assert (user["orgId"], user["email"], user["role"]) == (str(organisation.id), EMAIL, "agent")


async def test_organisation_name_stays_text_in_the_subject(
    context, organisation, invitation, deliver_mail
):
    await update_entity(context, organisation, name="Müller {url}\nBcc: a", default_language="nl")

    [mail] = await deliver_mail()

    assert mail.subject == "Doe mee met Müller {url} Bcc: a op Crewline"


async def test_concurrent_uses_of_a_link_create_one_account(client, invitation):
    responses = await asyncio.gather(*(register_user(client, invitation["url"]) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_link_expires_after_seven_days(client, invitation, clock):
    clock.shift(timedelta(days=7))

    assert get_error(await register_user(client, invitation["url"])) == INVALID_LINK


async def test_revoked_link_is_refused(client, admin_client, invitation):
    await admin_client.delete(f"/invitations/{invitation['id']}")

    assert get_error(await register_user(client, invitation["url"])) == INVALID_LINK


async def test_new_invitation_replaces_the_previous_link(client, admin_client, invitation):
    await admin_client.post("/invitations", json={"email": EMAIL})

    assert get_error(await register_user(client, invitation["url"])) == INVALID_LINK


async def test_invited_admin_must_set_up_totp(app, client, admin_client):
    response = await admin_client.post("/invitations", json={"email": EMAIL, "role": "admin"})
    session = (await register_user(client, response.json()["url"])).json()

    response = await create_client(app, session["accessToken"]).get("/users")

    assert get_error(response) == (403, "mfa_setup_required")


async def test_link_cannot_set_the_password_of_an_account(context, client, invitation):
    await create_user(context, email=EMAIL)

    assert get_error(await register_user(client, invitation["url"])) == (409, "email_in_use")


async def test_account_without_organisation_can_accept(app, context, organisation, invitation):
    response = await accept_invitation(app, await create_user(context, email=EMAIL), invitation)

    assert response.json()["orgId"] == str(organisation.id)


async def test_account_with_another_address_cannot_accept(app, context, invitation):
    response = await accept_invitation(app, await create_user(context), invitation)

    assert get_error(response) == (403, "invitation_for_other_account")


async def test_member_of_another_organisation_cannot_accept(
    app, context, other_org_admin, invitation
):
    user = await create_user(context, org_id=other_org_admin.org_id, email=EMAIL)

    assert get_error(await accept_invitation(app, user, invitation)) == (409, "already_a_member")


async def test_member_cannot_be_invited(admin_client, agent):
    response = await admin_client.post("/invitations", json={"email": agent.email})

    assert get_error(response) == (409, "already_a_member")


@pytest.mark.parametrize("email", ["joris", "a@firm.example, b@firm.example", "a\nb@firm.example"])
async def test_invalid_address_is_refused(admin_client, email):
    response = await admin_client.post("/invitations", json={"email": email})

    assert get_error(response) == (422, "invalid_request")


async def test_other_admin_does_not_receive_the_link(app, context, organisation, invitation):
    other_admin = await create_user(context, org_id=organisation.id, role="admin")

    [listed] = await list_items(await create_signed_in_client(app, other_admin), "/invitations")

    assert listed["url"] is None


async def test_demotion_revokes_the_links_of_the_inviter(
    context, client, admin_client, admin, invitation
):
    await create_user(context, org_id=admin.org_id, role="admin")

    await admin_client.patch(f"/users/{admin.id}", json={"role": "agent"})

    assert get_error(await register_user(client, invitation["url"])) == INVALID_LINK
