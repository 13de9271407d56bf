"""Gives each end-to-end test a dev server on its own copy of the demo database."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path

import typer
from psycopg import sql

from dev.processes import HOST, find_free_port
from dev.server import create_dev_app, prepare_data, serve
from dev.settings import DEFAULT_SERVER_URL, DevSettings
from sabat.core.provisioning import (
    connect_to_server,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)

ROADS_FIXTURE_PATH = Path(__file__).parents[1] / "tests/fixtures/roads.osm"

app = typer.Typer(pretty_exceptions_enable=False)


def create_settings(database_name: str) -> DevSettings:
    database_url = replace_database_name(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL), database_name)
    return DevSettings(database_url=database_url, host=HOST, port=find_free_port(), osm_file=None)


@app.command("create-template")
def create_template(name: str) -> None:
    settings = create_settings(name)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(prepare_data(create_dev_app(settings).state.runtime, ROADS_FIXTURE_PATH))
    (settings.data_directory / name).mkdir(parents=True, exist_ok=True)


@app.command("serve")
def serve_copy(template_name: str) -> None:
    name = f"sabat_e2e_{os.getpid()}_test"
    settings = create_settings(name)
    with connect_to_server(settings.database_url) as connection:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
        connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template_name)))
    shutil.copytree(settings.data_directory / template_name, settings.data_directory / name, symlinks=True)
    try:
        with suppress(KeyboardInterrupt):
            asyncio.run(serve(settings))
    finally:
        delete_data(name)


@app.command("delete")
def delete_data(name: str) -> None:
    settings = create_settings(name)
    drop_database(settings.database_url)
    shutil.rmtree(settings.data_directory / name)


if __name__ == "__main__":
    app()
