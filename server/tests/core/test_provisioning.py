import io
import os

import pytest
from alembic import command

from sabat.core.provisioning import (
    UnsuitableDatabaseError,
    connect_to_server,
    create_alembic_config,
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


def test_migrations_match_the_models(migrated_database_url):
    config = create_alembic_config(migrated_database_url)
    config.stdout = output = io.StringIO()

    command.check(config)

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_database_with_the_c_locale_is_refused(c_locale_database_url):
    with pytest.raises(UnsuitableDatabaseError, match="LC_CTYPE"):
        migrate_database(c_locale_database_url)
