import secrets

import pytest
from pydantic import SecretStr, ValidationError

from marvento.config import DatabaseSettings, ProductionSettings

SECRET_NAMES = [
    name for name, field in ProductionSettings.model_fields.items() if field.annotation is SecretStr
]


@pytest.fixture
def values(settings):
    return settings.model_dump() | {name: secrets.token_hex(32) for name in SECRET_NAMES}


def test_production_accepts_random_secrets(values):
    assert ProductionSettings(**values).feed_token.get_secret_value() == values["feed_token"]


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_production_refuses_a_missing_secret(values, name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)
    del values[name]

    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**values)


@pytest.mark.parametrize(
    "secret", ["k3Xq9", "a" * 64, "please-change-me-before-going-live-0123456789", "dev-feed-token"]
)
def test_production_refuses_a_placeholder_secret(values, secret):
    with pytest.raises(ValidationError, match="FEED_TOKEN must be random"):
        ProductionSettings(**values | {"feed_token": secret})


@pytest.mark.parametrize("name", ["smtp_host", "mail_sender"])
def test_production_refuses_a_missing_mail_setting(values, name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)
    del values[name]

    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**values)


def test_database_url_must_name_postgresql():
    with pytest.raises(ValidationError, match="must start with postgresql://"):
        DatabaseSettings(database_url="sqlite:///marvento.db")
