"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str | None = Field(default=None, pattern=r"^https?://")
    smtp_url: str | None = Field(default=None, pattern=r"^smtps?://", repr=False)
    mail_from: str | None = None
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    cors_origins: Annotated[list[str], NoDecode] = []
    forwarded_allow_ips: str = "127.0.0.1,::1"
    session_lifetime_days: int = Field(default=90, ge=1, le=3650)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @model_validator(mode="after")
    def require_mail_settings(self) -> Self:
        if self.smtp_url and not (self.public_url and self.mail_from):
            raise ValueError("PUBLIC_URL and MAIL_FROM are required when SMTP_URL is set")
        return self
