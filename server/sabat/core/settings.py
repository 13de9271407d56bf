from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=15, ge=1)
    database_pool_timeout_seconds: float = Field(default=10, gt=0)
    database_lock_timeout_seconds: float = Field(default=10, gt=0)
    # PostgreSQL ends a transaction that is idle for this long, so that a frozen process releases its locks.
    database_idle_timeout_seconds: float = Field(default=60, gt=0)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    geo_directory: Path
    public_url: str = Field(pattern=r"^https?://.*[^/]$")


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    recipient_template: str = Field(pattern=r"^[^{}]*\{(e164|international|national)\}[^{}]*$")
    ascii_only: bool = False
