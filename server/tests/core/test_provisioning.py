import io
import os

import psycopg
import pytest
from alembic import command

from sabat.core.database import build_libpq_url
from sabat.core.provisioning import (
    UnsuitableDatabaseError,
    connect_to_server,
    create_alembic_config,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)


@pytest.fixture
def c_locale_database_url(server_url):
    name = f"sabat_c_locale_{os.getpid()}_test"
    with connect_to_server(server_url) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
    url = replace_database_name(server_url, name)
    yield url
    drop_database(url)


@pytest.fixture
def empty_database_url(server_url):
    url = replace_database_name(server_url, f"sabat_empty_{os.getpid()}_test")
    create_database_if_missing(url)
    yield url
    drop_database(url)


def test_migrations_match_the_models(migrated_database_url):
    config = create_alembic_config(migrated_database_url)
    config.stdout = output = io.StringIO()

    command.check(config)

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_upgrade_keeps_the_rows_of_an_earlier_revision(empty_database_url):
    command.upgrade(create_alembic_config(empty_database_url), "0005")
    with psycopg.connect(build_libpq_url(empty_database_url), autocommit=True) as connection:
        connection.execute(
            "INSERT INTO users (id, phone, name, locale, is_admin, points, deleted, created_at) "
            "VALUES (gen_random_uuid(), '+201001234567', 'Admin', 'AR', true, 7, false, now())"
        )

        migrate_database(empty_database_url)

        assert connection.execute("SELECT phone, points FROM users").fetchall() == [("+201001234567", 7)]


def test_database_with_the_c_locale_is_refused(c_locale_database_url):
    with pytest.raises(UnsuitableDatabaseError, match="LC_CTYPE"):
        migrate_database(c_locale_database_url)
