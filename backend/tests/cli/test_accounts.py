from tests.support.accounts import EMAIL, enable_totp, get_link_token, post_login

CREATE_ORGANISATION = ["create-organisation", "--name=Brouwer", f"--admin-email={EMAIL}"]


async def test_create_organisation_prints_the_invitation_of_its_admin(client, run_command):
    result = await run_command(*CREATE_ORGANISATION, "--timezone=Europe/Amsterdam")

    response = await client.post(
        "/auth/invitation/preview", json={"token": get_link_token(result.output)}
    )

    assert response.json() == {
        "organisationName": "Brouwer",
        "email": EMAIL,
        "role": "admin",
        "hasAccount": False,
    }


async def test_create_organisation_names_an_invalid_timezone(run_command):
    result = await run_command(*CREATE_ORGANISATION, "--timezone=Venlo")

    assert "'Venlo' is not an IANA timezone name" in result.stderr


async def test_reset_mfa_removes_the_totp_step(client, user_client, run_command):
    await enable_totp(user_client)

    await run_command("reset-mfa", EMAIL)

    assert "accessToken" in (await post_login(client)).json()


async def test_reset_mfa_fails_for_an_unknown_address(run_command):
    result = await run_command("reset-mfa", EMAIL)

    assert (result.exit_code, result.stderr) == (1, f"Error: no user has email={EMAIL}\n")
