import asyncio
from pathlib import Path

from sqlmodel import select

from sabat.geo.importer import GeoImportError, calculate_sha256, import_osm_file
from sabat.geo.models import GeoImport
from sabat.integrations.road_router import find_current_graph_directory
from sabat.runtime import Runtime


async def is_imported(runtime: Runtime, osm_file: Path) -> bool:
    async with runtime.database.read() as session:
        geo_import = (await session.exec(select(GeoImport))).first()
    graph_directory = find_current_graph_directory(runtime.settings.geo_directory)
    return (
        geo_import is not None
        and graph_directory is not None
        and geo_import.graph_directory_name == graph_directory.name
        and geo_import.file_sha256 == calculate_sha256(osm_file)
    )


def print_progress(message: str) -> None:
    print(f"OSM_FILE: {message}", flush=True)


async def prepare_geodata(runtime: Runtime, osm_file: Path | None) -> None:
    """Import `osm_file` unless it is already imported. The bundled localities need no preparation."""
    settings = runtime.settings
    try:
        if osm_file and not await is_imported(runtime, osm_file):
            await asyncio.to_thread(
                import_osm_file, settings.database_url, settings.geo_directory, osm_file, print_progress
            )
    except (GeoImportError, OSError) as error:
        raise SystemExit(f"Cannot import OSM_FILE: {error}") from error
