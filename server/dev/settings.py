from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

from sabat.core.provisioning import replace_database_name
from sabat.core.settings import Settings

DEFAULT_SERVER_URL = "postgresql://localhost"
DEFAULT_DATABASE_NAME = "sabat_dev"
DEV_SECRET_KEY = SecretStr("development-only-secret-key-0123456789")


class DevSettings(BaseSettings):
    database_url: str = DEFAULT_SERVER_URL
    host: str = "127.0.0.1"
    port: int = 8000
    osm_file: Path | None = None
    demo_simulator: bool = True
    data_directory: Path = Path(__file__).parents[1] / ".data"

    @field_validator("database_url")
    @classmethod
    def require_disposable_database(cls, database_url: str) -> str:
        name = make_url(database_url).database or DEFAULT_DATABASE_NAME
        if not name.endswith(("_dev", "_test")):
            raise ValueError(f"the database name in DATABASE_URL must end in _dev or _test, got {name}")
        return replace_database_name(database_url, name)

    def create_server_settings(self, public_url: str) -> Settings:
        database_directory = self.data_directory / str(make_url(self.database_url).database)
        return Settings(
            database_url=self.database_url,
            secret_key=DEV_SECRET_KEY,
            media_directory=database_directory / "media",
            geo_directory=database_directory / "geo",
            public_url=public_url,
        )
