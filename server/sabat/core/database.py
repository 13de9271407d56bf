from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import URL, Dialect, TypeDecorator, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def build_connect_arguments(settings: DatabaseSettings) -> dict[str, Any]:
    return {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "options": (
            f"-c lock_timeout={settings.database_lock_timeout_seconds}s"
            f" -c idle_in_transaction_session_timeout={settings.database_idle_timeout_seconds}s"
        ),
    }


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=settings.database_pool_timeout_seconds,
            hide_parameters=True,
            # Every JSON column is a PydanticJson, which parses and validates the bytes in one pass.
            json_deserializer=bytes,
            # Most requests only read, and any level but the default is set and reset at each checkout.
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            connect_args=build_connect_arguments(settings),
        )
        self._transaction_engine = self.engine.execution_options(isolation_level="READ COMMITTED")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a session that commits when the block ends and rolls back when it raises."""
        async with AsyncSession(self._transaction_engine, expire_on_commit=False) as session:
            yield session
            await session.commit()

    def read(self) -> AsyncSession:
        """Open a session for reads, which saves the BEGIN and COMMIT round trips."""
        return AsyncSession(self.engine, autoflush=False)

    def connect(self) -> AsyncConnection:
        """Open a connection for the busiest reads, which select only columns and so need no ORM session."""
        return self.engine.connect()


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column whose value has a Pydantic type. Assign a new value to change it: mutation is not tracked."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_json(value)


def list_columns(model: type[SQLModel], schema: type[BaseModel]) -> list[Any]:
    return [getattr(model, name) for name in schema.model_fields]


def select_fields(model: type[SQLModel], schema: type[BaseModel], *extra_columns: Any) -> Select[*tuple[Any, ...]]:
    """Select only the columns of `model` that `schema` has, which is much cheaper than loading entities."""
    return Select(*list_columns(model, schema), *extra_columns)
