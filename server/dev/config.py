from datetime import datetime, time

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

ALL_INTERFACES = "0.0.0.0"


class DevOptions(BaseSettings):
    """The DEV_* environment variables."""

    model_config = SettingsConfigDict(env_prefix="DEV_", env_ignore_empty=True)

    # A phone reaches the server over the LAN.
    host: str = ALL_INTERFACES
    api_port: int = 8000
    gateway_port: int = 8001
    smtp_port: int = 1025
    start_time: time | datetime | None = Field(default=None, description="HH:MM or ISO 8601.")
    temporary_database: bool = False
    simulate_waits: bool = True

    @property
    def local_host(self) -> str:
        return "127.0.0.1" if self.host == ALL_INTERFACES else self.host

    @property
    def api_url(self) -> str:
        return f"http://{self.local_host}:{self.api_port}"

    @property
    def gateway_url(self) -> str:
        return f"http://{self.local_host}:{self.gateway_port}"
