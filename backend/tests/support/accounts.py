import pyotp

EMAIL = "joris@firm.example"
PASSWORD = "correct horse battery"


async def post_login(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def enable_totp(client, request_body=None):
    """Return the authenticator and the recovery codes. The current code is then used."""
    setup = (await client.post("/me/totp", json=request_body)).raise_for_status().json()
    totp = pyotp.parse_uri(setup["otpauthUrl"])
    response = await client.post("/me/totp/confirm", json={"code": totp.now()})
    return totp, response.raise_for_status().json()["recoveryCodes"]


async def post_login_with_code(client, code):
    challenge = (await post_login(client)).json()
    return await client.post("/auth/totp", json={"mfaToken": challenge["mfaToken"], "code": code})


async def is_signed_in(client):
    return (await client.get("/me")).is_success


def get_link_token(text):
    return text.partition("/links/")[2].split()[0].partition("/")[2]
