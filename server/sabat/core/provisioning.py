"""Creates, checks and migrates a database."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from sabat.core.database import build_libpq_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"
# Linux has the first; macOS has the second.
UTF8_LOCALES = ("C.UTF-8", "en_US.UTF-8")


class UnsuitableDatabaseError(Exception):
    pass


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_libpq_url(replace_database_name(database_url, "postgres")), autocommit=True)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        for locale in UTF8_LOCALES:
            try:
                connection.execute(statement.format(sql.Identifier(name), locale))
            except psycopg.errors.WrongObjectType:
                continue
            return
    raise UnsuitableDatabaseError(f"The PostgreSQL server has none of the locales {', '.join(UTF8_LOCALES)}")


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def check_arabic_search_support(database_url: str) -> None:
    with psycopg.connect(build_libpq_url(database_url)) as connection:
        row = connection.execute("SELECT cardinality(show_trgm('سبت'))").fetchone()
    if row == (0,):
        raise UnsuitableDatabaseError(
            "pg_trgm finds no trigrams in Arabic text with this database's LC_CTYPE. "
            "Create the database with: TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'"
        )


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
    check_arabic_search_support(database_url)
