from dev.settings import create_dev_settings
from tests.support.api import get_json


async def test_apple_association_names_the_app(context, client):
    context.settings = create_dev_settings(apple_team_id="TEAM123456")

    association = await get_json(client, "/.well-known/apple-app-site-association")

    assert association["webcredentials"] == {"apps": ["TEAM123456.app.crewline"]}


async def test_android_association_lists_every_fingerprint(context, client):
    fingerprints = [":".join([octet] * 32) for octet in ("AB", "CD")]
    context.settings = create_dev_settings(android_certificate_fingerprints=", ".join(fingerprints))

    [statement] = await get_json(client, "/.well-known/assetlinks.json")

    assert statement["target"]["sha256_cert_fingerprints"] == fingerprints


async def test_fallback_page_escapes_the_token(client):
    response = await client.get('/links/invitation/"><b>')

    assert "links/invitation/&#34;&gt;&lt;b&gt;" in response.text


async def test_fallback_page_follows_the_browser_language(client):
    response = await client.get("/links/password-reset/abc", headers={"Accept-Language": "nl-BE"})

    assert "Kies een nieuw wachtwoord" in response.text
