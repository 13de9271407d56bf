from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, TypeDecorator, create_engine

from sabat.core.database import build_driver_url
from sabat.core.settings import DatabaseSettings
from sabat.schema import metadata


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render a type decorator as its underlying SQL type, so that migrations import no application code."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        implementation = item.impl_instance
        return "postgresql.JSONB()" if implementation.__visit_name__ == "JSONB" else f"sa.{implementation!r}"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
