"""Each command imports its own modules, so that a quick one does not wait for the whole API to load."""

import asyncio
from importlib import import_module
from typing import Any

import typer
from typer.core import TyperGroup

COMMAND_MODULES = {
    "admin": "sabat.admin.commands",
    "catalog": "sabat.catalog_files.commands",
    "geo": "sabat.geo.commands",
    "ledger": "sabat.payments.commands",
}


class LazyGroup(TyperGroup):
    def list_commands(self, ctx: Any) -> list[str]:
        return [*super().list_commands(ctx), *COMMAND_MODULES]

    def get_command(self, ctx: Any, cmd_name: str) -> Any:
        if cmd_name not in COMMAND_MODULES:
            return super().get_command(ctx, cmd_name)
        # Foreign keys resolve only when every table is defined.
        import_module("sabat.schema")
        group = typer.main.get_group(import_module(COMMAND_MODULES[cmd_name]).app)
        group.name = cmd_name
        return group


app = typer.Typer(cls=LazyGroup, help="Operate a Sabat server.", no_args_is_help=True, pretty_exceptions_enable=False)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    from sqlalchemy.exc import OperationalError

    from sabat.core.command_line import describe_database_failure, require_valid_settings
    from sabat.core.provisioning import UnsuitableDatabaseError, migrate_database
    from sabat.core.settings import DatabaseSettings

    require_valid_settings(DatabaseSettings)
    try:
        migrate_database(DatabaseSettings().database_url)
    except OperationalError as error:
        raise SystemExit(describe_database_failure(error)) from error
    except UnsuitableDatabaseError as error:
        raise SystemExit(str(error)) from error


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Run the API."""
    import uvicorn

    from sabat.core.logging import configure_json_logging
    from sabat.production import create_production_runtime

    configure_json_logging()
    # Fail here on missing settings; uvicorn would restart each failing process forever.
    create_production_runtime()
    uvicorn.run(
        "sabat.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        access_log=False,
        log_config=None,
    )


@app.command("work")
def start_worker() -> None:
    """Run the background jobs."""
    from sabat.core.logging import configure_json_logging
    from sabat.production import create_production_runtime
    from sabat.worker import run_worker

    configure_json_logging()
    asyncio.run(run_worker(create_production_runtime()))
