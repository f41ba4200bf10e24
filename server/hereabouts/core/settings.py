"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be a random string of at least {MIN_SECRET_LENGTH} characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    public_base_url: str = Field(pattern=r"^https?://\S+[^/\s]$")
    # Builds URLs from the request's Host header instead. Safe only on a trusted network.
    trust_request_host: bool = False
    cors_origins: list[str] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    database_pool_size: PositiveInt = 10
    celery_broker_url: str = Field(repr=False)
    rate_limit_storage_url: str = Field(pattern=r"^(rediss?|memory)://", repr=False)
    rate_limit_multiplier: PositiveInt = 1
    media_directory: Path

    operator_name: str
    operator_email: str

    google_client_ids: list[str] = []
    apple_bundle_id: str | None = None
    apple_services_id: str | None = None
    apple_redirect_uri: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    facebook_app_id: str | None = None
    facebook_app_secret: SecretStr | None = None

    app_store_url: str | None = None
    play_store_url: str | None = None
    android_package_name: str = "app.hereabouts"
    android_certificate_fingerprints: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True
    smtp_ssl: bool = False
    mail_from: str
