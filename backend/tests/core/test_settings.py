import pytest

from crewline.core.settings import load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///crewline",
    "CELERY_BROKER_URL": "redis://127.0.0.1",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://crewline.example/",
    "ATTACHMENT_DIRECTORY": "/var/lib/crewline",
    "WHATSAPP_APP_ID": "1",
    "WHATSAPP_APP_SECRET": "app-secret",
    "WHATSAPP_VERIFY_TOKEN": "verify-token",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("WHATSAPP_APP_SECRET", "")

    with pytest.raises(SystemExit, match="WHATSAPP_APP_SECRET"):
        load_settings()


def test_short_secret_key_is_named_with_the_minimum_length(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit, match=r"SECRET_KEY.*32"):
        load_settings()


def test_trailing_slash_is_removed_from_public_url():
    assert load_settings().public_url == "https://crewline.example"
