from crewline.passkeys.models import Passkey
from tests.routes.registry import Id
from tests.support.api import list_items
from tests.support.factories import create_user, save_entity

PUBLIC_OPERATIONS = {
    "get_android_association",
    "get_apple_association",
    "get_fallback_page",
    "preview_invitation",
    "refresh_session",
    "register_invited_user",
    "request_password_reset",
    "reset_password",
    "sign_in_with_code",
    "sign_in_with_passkey",
    "sign_in_with_password",
    "start_passkey_sign_in",
}
AGENT_OPERATIONS = {
    "accept_invitation",
    "change_password",
    "confirm_totp_setup",
    "delete_passkey",
    "disable_totp",
    "end_session",
    "get_current_user",
    "get_organisation",
    "get_totp_status",
    "list_device_sessions",
    "list_passkeys",
    "list_users",
    "register_passkey",
    "revoke_device_session",
    "start_passkey_registration",
    "start_totp_setup",
    "update_profile",
}
REQUEST_BODIES = {
    "accept_invitation": [{"token": "unknown"}],
    "update_profile": [{"avatarId": Id("attachment_id")}],
}


async def create_member(tenant):
    return (await create_user(tenant.context, org_id=tenant.admin.org_id)).id


async def create_invitation(tenant):
    return await tenant.create_resource("/invitations", {"email": "new@firm.example"})


async def create_passkey(tenant):
    user_id = tenant.admin.id
    passkey = Passkey(user_id=user_id, credential_id=user_id.hex, public_key=b"", sign_count=0)
    return (await save_entity(tenant.context, passkey)).id


async def get_session_id(tenant):
    return (await list_items(tenant.client, "/me/sessions"))[0]["id"]


ID_FACTORIES = {
    "invitation_id": create_invitation,
    "passkey_id": create_passkey,
    "session_id": get_session_id,
    "user_id": create_member,
}
