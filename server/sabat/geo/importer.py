"""Imports an OpenStreetMap extract. The previous data stays in use until the new data is complete."""

import hashlib
import shutil
from collections import Counter
from collections.abc import Callable
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import osmium
import psycopg

from sabat.core.database import build_libpq_url
from sabat.geo.models import GeoImport
from sabat.geo.osm_reader import read_features
from sabat.geo.place_builder import PlaceBuilder
from sabat.geo.place_writer import replace_places, vacuum_places
from sabat.geo.places import Place, PlaceKind
from sabat.integrations.osrm import GraphBuildError, build_road_graph
from sabat.integrations.road_router import CURRENT_GRAPH_LINK_NAME, find_current_graph_directory

GRAPH_DIRECTORY_PREFIX = "roads-"


class GeoImportError(Exception):
    pass


def calculate_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def read_places(osm_file: Path, report_progress: Callable[[str], None]) -> list[Place]:
    report_progress(f"Reading {osm_file.name}")
    try:
        features = read_features(osm_file)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise GeoImportError(f"{osm_file.name} is not a readable .osm or .osm.pbf file: {error}") from error
    report_progress(f"Assigning districts to {len(features):,} features")
    places = list(PlaceBuilder(features).build_places())
    if not any(place.kind is PlaceKind.STREET for place in places):
        raise GeoImportError(f"{osm_file.name} has no named street in Egypt")
    return places


def activate_graph(graph_directory: Path) -> None:
    """Point the link at `graph_directory` atomically, and delete older graphs."""
    geo_directory = graph_directory.parent
    # The previous graph stays, because a process may be loading it at this moment.
    retained_directories = {graph_directory, find_current_graph_directory(geo_directory)}
    link = geo_directory / f"{graph_directory.name}.link"
    link.symlink_to(graph_directory.name)
    link.replace(geo_directory / CURRENT_GRAPH_LINK_NAME)
    for directory in set(geo_directory.glob(f"{GRAPH_DIRECTORY_PREFIX}*/")) - retained_directories:
        shutil.rmtree(directory)


def import_osm_file(
    database_url: str, geo_directory: Path, osm_file: Path, report_progress: Callable[[str], None]
) -> Counter[PlaceKind]:
    """Return the number of imported places of each kind."""
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        if connection.execute("SELECT pg_try_advisory_lock(hashtext('geo_import'))").fetchone() != (True,):
            raise GeoImportError("Another geodata import is running on this database")
        places = read_places(osm_file, report_progress)
        graph_directory = geo_directory.absolute() / f"{GRAPH_DIRECTORY_PREFIX}{uuid4().hex}"
        geo_import = GeoImport(graph_directory_name=graph_directory.name, file_sha256=calculate_sha256(osm_file))
        with ExitStack() as rollback:
            graph_directory.mkdir(parents=True)
            rollback.callback(shutil.rmtree, graph_directory)
            try:
                build_road_graph(osm_file, graph_directory, report_progress)
            except GraphBuildError as error:
                raise GeoImportError(f"No road graph could be built from {osm_file.name}: {error}") from error
            report_progress(f"Indexing {len(places):,} places")
            replace_places(connection, places, geo_import)
            rollback.pop_all()
        activate_graph(graph_directory)
        vacuum_places(connection)
    return Counter(place.kind for place in places)
