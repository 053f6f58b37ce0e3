"""Settings, read from environment variables of the same name in upper case."""

from typing import Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from marvento.logs import LogLevel
from marvento.mail.mailer import SmtpSecurity

DEFAULT_DATABASE_URL = "postgresql://marvento:marvento@localhost:5432/marvento"
MIN_SECRET_LENGTH = 32
PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "example", "placeholder", "dev-")


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `marvento migrate` need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = Field(default=10, ge=2)
    database_queue_timeout_seconds: float = Field(default=5, gt=0)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    feed_token: SecretStr
    jobs_enabled: bool = True
    log_level: LogLevel = "INFO"
    # Browsers send the staff session cookie over plain HTTP only if this is false.
    staff_requires_https: bool = True

    payment_gateway_url: str = Field(pattern=r"^https?://[^/\s]+")
    payment_gateway_secret: SecretStr

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    # Not a SecretStr: the mail provider chooses it, so the minimum length does not apply.
    smtp_password: str = Field(default="", repr=False)
    mail_sender: str = "Marvento <no-reply@localhost>"


class ProductionSettings(Settings):
    """Requires a mail server, and refuses a `SecretStr` that is short or a placeholder."""

    smtp_host: str = Field()
    mail_sender: str = Field(pattern=r"\S@\S")

    @model_validator(mode="after")
    def reject_placeholder_secrets(self) -> Self:
        names = [
            name.upper()
            for name, value in self
            if isinstance(value, SecretStr) and is_placeholder(value.get_secret_value())
        ]
        if names:
            raise ValueError(
                f"{', '.join(names)} must be random and at least {MIN_SECRET_LENGTH} characters"
                " long; generate a value with `openssl rand -hex 32`"
            )
        return self


def is_placeholder(secret: str) -> bool:
    has_marker = any(marker in secret.lower() for marker in PLACEHOLDER_MARKERS)
    return has_marker or len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < 8
