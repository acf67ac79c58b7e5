"""The server's settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

RELAY_PORTS_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    inbound_domain: str
    media_storage_url: str = "var/media"
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 2525
    smtp_certificate_file: Path | None = None
    smtp_key_file: Path | None = None

    push_gateway_url: str | None = Field(default=None, pattern=r"^https?://")
    apns_topic: str = "com.lettercalendar.app"
    checkout_url: str | None = None

    oidc_name: str = "single sign-on"
    oidc_discovery_url: str | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None

    extraction_timeout_seconds: int = Field(default=120, ge=1)
    emails_per_hour: int = Field(default=300, ge=1)
    scans_per_hour: int = Field(default=200, ge=1)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("oidc_client_id")
    @classmethod
    def require_client_id(cls, client_id: str | None, info: ValidationInfo) -> str | None:
        if client_id is None and info.data.get("oidc_discovery_url"):
            raise ValueError("required when OIDC_DISCOVERY_URL is set")
        return client_id


class ProductionSettings(Settings):
    mail_relay_url: SecretStr
    mail_sender: str

    @field_validator("mail_relay_url")
    @classmethod
    def validate_relay_scheme(cls, url: SecretStr) -> SecretStr:
        if urlsplit(url.get_secret_value()).scheme not in RELAY_PORTS_BY_SCHEME:
            raise ValueError(f"the scheme must be one of {', '.join(RELAY_PORTS_BY_SCHEME)}")
        return url


def load_production_settings() -> ProductionSettings:
    """Return the settings, or exit with a line for each one that is missing or invalid."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [f"  {str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
