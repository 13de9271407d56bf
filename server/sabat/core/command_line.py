"""What the `sabat` commands share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.database import Database
from sabat.core.settings import DatabaseSettings


def require_valid_settings(*settings_classes: type[BaseSettings]) -> None:
    """Exit with the name of each missing or invalid environment variable. Values are omitted: they can be secrets."""
    problems = []
    for settings_class in settings_classes:
        prefix = settings_class.model_config["env_prefix"]
        try:
            settings_class()
        except ValidationError as error:
            for failure in error.errors():
                name = f"{prefix}{failure['loc'][0]}".upper()
                problems.append(f"  {name}: {'not set' if failure['type'] == 'missing' else failure['msg']}")
    if problems:
        raise SystemExit("\n".join(["Invalid settings:", *problems]))


def describe_database_failure(error: OperationalError) -> str:
    return f"The database at DATABASE_URL is unavailable: {error.orig}"


@asynccontextmanager
async def open_command_session() -> AsyncIterator[AsyncSession]:
    """Run one transaction on the database at DATABASE_URL."""
    require_valid_settings(DatabaseSettings)
    database = Database(DatabaseSettings())
    try:
        async with database.begin() as session:
            yield session
    except OperationalError as error:
        raise SystemExit(describe_database_failure(error)) from error
    finally:
        await database.engine.dispose()
