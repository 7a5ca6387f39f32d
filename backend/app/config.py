"""Settings, read from the environment and from an optional `.env` file."""

from pathlib import Path
from typing import Annotated, Literal, Self

from limits import parse_many
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_ROAD_DATA_DIRECTORY = BACKEND_DIRECTORY / "var" / "road-data"
MIN_TOKEN_SECRET_LENGTH = 32
MIN_TOKEN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "insecure", "placeholder", "secret")

# An integration is off when none of its settings is given, and needs all of them otherwise.
INTEGRATION_SETTINGS = (
    ("apple_team_id", "apple_key_id", "apple_private_key_file"),
    (
        "app_store_app_id",
        "app_store_issuer_id",
        "app_store_key_id",
        "app_store_private_key_file",
        "app_store_root_certificate_file",
    ),
    ("smtp_username", "smtp_password"),
)


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+\w+)?://")]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]
RateLimitExpression = Annotated[str, AfterValidator(validate_rate_limit)]


class StorageSettings(BaseSettings):
    """The subset that migrations and the road data importer need."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: DatabaseUrl
    road_data_directory: Path = DEFAULT_ROAD_DATA_DIRECTORY


class Settings(StorageSettings):
    redis_url: RedisUrl
    redis_key_prefix: str = "steadyway"
    token_secret: SecretStr
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_sender: str = "Steadyway <sign-in@steadyway.uk>"

    email_rate_limit: RateLimitExpression = "5/15 minutes;20/day"
    sign_in_rate_limit: RateLimitExpression = "30/minute;300/hour"
    account_rate_limit: RateLimitExpression = "200/10 seconds"
    practice_rate_limit: RateLimitExpression = "60/minute"
    billing_rate_limit: RateLimitExpression = "20/minute"
    max_concurrent_requests: PositiveInt = 128
    executor_thread_count: PositiveInt = 2

    app_bundle_id: str = "uk.steadyway.app"
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    app_store_app_id: int | None = None
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key_file: FilePath | None = None
    app_store_root_certificate_file: FilePath | None = None
    google_play_service_account_file: FilePath | None = None
    accept_sandbox_purchases: bool = False

    @field_validator("token_secret")
    @classmethod
    def reject_weak_token_secret(cls, token_secret: SecretStr) -> SecretStr:
        value = token_secret.get_secret_value()
        if (
            len(value) < MIN_TOKEN_SECRET_LENGTH
            or len(set(value)) < MIN_TOKEN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"TOKEN_SECRET must be at least {MIN_TOKEN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return token_secret

    @model_validator(mode="after")
    def reject_partial_integrations(self) -> Self:
        for names in INTEGRATION_SETTINGS:
            missing_names = [name.upper() for name in names if getattr(self, name) is None]
            if 0 < len(missing_names) < len(names):
                raise ValueError(
                    f"{', '.join(missing_names)} must be set with the related settings"
                )
        return self
