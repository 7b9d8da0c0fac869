from tests.support.accounts import EMAIL, PASSWORD, is_signed_in, post_login
from tests.support.api import get_error, get_json, list_items
from tests.support.images import upload_image

NEW_PASSWORD = "a new passphrase"


async def change_password(client, current_password=PASSWORD):
    request_body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/me/password", json=request_body)


async def test_name_change_keeps_the_photo(user_client):
    avatar_id = await upload_image(user_client)
    await user_client.patch("/me", json={"avatarId": avatar_id})

    await user_client.patch("/me", json={"name": " Zoë O’Neill "})

    profile = await get_json(user_client, "/me")
    assert (profile["name"], profile["avatarId"]) == ("Zoë O’Neill", avatar_id)


async def test_removed_photo_is_deleted(user_client):
    avatar_id = await upload_image(user_client)
    await user_client.patch("/me", json={"avatarId": avatar_id})

    await user_client.patch("/me", json={"avatarId": None})

    assert (await user_client.get(f"/attachments/{avatar_id}")).status_code == 404


async def test_user_cannot_change_their_role(user_client):
    response = await user_client.patch("/me", json={"role": "admin"})

    assert get_error(response) == (422, "invalid_request")


async def test_changed_password_signs_in(client, user_client):
    await change_password(user_client)

    assert (await post_login(client, password=NEW_PASSWORD)).is_success


async def test_password_change_ends_only_the_other_sessions(user_client, second_device_client):
    await change_password(user_client)

    assert await is_signed_in(user_client)
    assert not await is_signed_in(second_device_client)


async def test_password_change_requires_the_current_password(user_client):
    assert get_error(await change_password(user_client, "incorrect")) == (403, "incorrect_password")


async def test_sessions_are_listed_with_their_device(client, user_client):
    headers = {"X-Device-Name": "Pixel%209"}
    await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD}, headers=headers)

    sessions = await list_items(user_client, "/me/sessions")

    expected = [(None, True), ("Pixel 9", False)]
    assert [(item["deviceName"], item["isCurrent"]) for item in sessions] == expected


async def test_revoked_device_is_signed_out(user_client, second_device_client):
    _, other_session = await list_items(user_client, "/me/sessions")

    await user_client.delete(f"/me/sessions/{other_session['id']}")

    assert not await is_signed_in(second_device_client)
