from pathlib import Path
from time import monotonic
from typing import Annotated

import typer

from sabat.core.command_line import require_valid_settings
from sabat.core.settings import DatabaseSettings
from sabat.geo.importer import GeoImportError, import_osm_file

app = typer.Typer(help="Manage geodata.", no_args_is_help=True)


class GeoSettings(DatabaseSettings):
    geo_directory: Path


@app.command("import")
def import_geodata(osm_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the roads, streets, house numbers and landmarks with those of an .osm.pbf or .osm file."""
    start_time = monotonic()

    def print_progress(message: str) -> None:
        typer.echo(f"[{monotonic() - start_time:4.0f} s] {message}")

    require_valid_settings(GeoSettings)
    settings = GeoSettings()
    try:
        counts = import_osm_file(settings.database_url, settings.geo_directory, osm_file, print_progress)
    except GeoImportError as error:
        raise SystemExit(f"{error}\nThe previous geodata is unchanged.") from error
    print_progress("Imported " + ", ".join(f"{kind}: {count:,}" for kind, count in counts.most_common()))
