import asyncio

import typer
import uvicorn

from sabat.admin.commands import app as admin_commands
from sabat.catalog_files.commands import app as catalog_commands
from sabat.core.logging import configure_json_logging
from sabat.core.provisioning import UnsuitableDatabaseError, migrate_database
from sabat.core.settings import DatabaseSettings
from sabat.geo.commands import app as geo_commands
from sabat.payments.commands import app as ledger_commands
from sabat.production import create_production_runtime
from sabat.worker import run_worker

app = typer.Typer(help="Operate a Sabat server.", no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(admin_commands, name="admin")
app.add_typer(catalog_commands, name="catalog")
app.add_typer(geo_commands, name="geo")
app.add_typer(ledger_commands, name="ledger")


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    try:
        migrate_database(DatabaseSettings().database_url)
    except UnsuitableDatabaseError as error:
        raise SystemExit(str(error)) from error


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Run the API."""
    # Fail here on missing settings; uvicorn would restart each failing process forever.
    create_production_runtime()
    uvicorn.run(
        "sabat.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        access_log=False,
    )


@app.command("work")
def start_worker() -> None:
    """Run the background jobs."""
    configure_json_logging()
    asyncio.run(run_worker(create_production_runtime()))
