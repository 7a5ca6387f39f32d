"""The dev entry's defaults. The environment overrides each of them."""

import secrets
from pathlib import Path
from typing import Annotated, Literal, Self

from filelock import FileLock
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import NoDecode
from sqlalchemy import make_url

from app.config import BACKEND_DIRECTORY, DatabaseUrl, RateLimitExpression, RedisUrl, Settings
from dev.database import DEFAULT_REDIS_URL, get_default_database_url

LOOPBACK_HOST = "127.0.0.1"
TOKEN_SECRET_PATH = BACKEND_DIRECTORY / "var" / "dev-token-secret"
# Browser tests sign in hundreds of accounts from one address and seed hundreds of drives.
RELAXED_RATE_LIMIT = "5000/10 seconds"


def load_token_secret() -> SecretStr:
    """Generate the secret once per clone, so that sessions survive a restart."""
    TOKEN_SECRET_PATH.parent.mkdir(exist_ok=True)
    with FileLock(TOKEN_SECRET_PATH.with_suffix(".lock")):
        if not TOKEN_SECRET_PATH.exists():
            TOKEN_SECRET_PATH.touch(mode=0o600)
            TOKEN_SECRET_PATH.write_text(secrets.token_hex(32))
        return SecretStr(TOKEN_SECRET_PATH.read_text())


class DevSettings(Settings):
    database_url: DatabaseUrl = Field(default_factory=get_default_database_url)
    redis_url: RedisUrl = DEFAULT_REDIS_URL
    token_secret: SecretStr = Field(default_factory=load_token_secret)

    smtp_host: str = LOOPBACK_HOST
    smtp_port: int = 8025
    smtp_security: Literal["starttls", "tls", "none"] = "none"

    sign_in_rate_limit: RateLimitExpression = RELAXED_RATE_LIMIT
    account_rate_limit: RateLimitExpression = RELAXED_RATE_LIMIT
    practice_rate_limit: RateLimitExpression = RELAXED_RATE_LIMIT

    api_port: int = 8000
    road_data_extracts: Annotated[list[Path], NoDecode] = Field(default_factory=list)

    @field_validator("road_data_extracts", mode="before")
    @classmethod
    def split_paths(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return [Path(part.strip()).expanduser() for part in value.split(",") if part.strip()]

    @model_validator(mode="after")
    def set_default_key_prefix(self) -> Self:
        """Give each local server its own task queue.

        A worker that shared one would send another server's sign-in email to its own catcher.
        """
        if "redis_key_prefix" not in self.model_fields_set:
            self.redis_key_prefix = f"{make_url(self.database_url).database}-{self.smtp_port}"
        return self

    @property
    def generated_data_directory(self) -> Path:
        return self.road_data_directory / "dev"

    @property
    def map_features_path(self) -> Path:
        return self.generated_data_directory / "map-features.geojson"
