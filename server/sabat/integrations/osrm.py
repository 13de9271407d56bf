"""The only module that touches OSRM. Indexing past the end of one of its results crashes the process, so this module
iterates over them and returns Python values."""

import os
import subprocess
import sys
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import osrm

from sabat.core.coordinates import Located, Point

GRAPH_FILE_NAME = "roads.osrm"
PROFILE_PATH = Path(__file__).with_name("motorcycle.lua")
PACKAGED_PROFILES_DIRECTORY = Path(osrm.__file__).parent / "share/profiles"
# OSRM snaps a point to the nearest road at any distance, even from another city.
MAX_SNAP_DISTANCE_M = 300
MAX_STREET_DISTANCE_M = 80
NEAREST_SEGMENT_COUNT = 10
# Smaller cells than OSRM's defaults make routes of a few kilometres faster.
MAX_CELL_SIZES = "64,512,4096,32768,1048576"


class GraphBuildError(Exception):
    pass


@dataclass(frozen=True)
class GraphRoute:
    distance_m: float
    points: list[Point]


def build_road_graph(osm_file: Path, output_directory: Path, report_progress: Callable[[str], None]) -> None:
    graph_path = output_directory / GRAPH_FILE_NAME
    steps: dict[str, list[str | Path]] = {
        "extract": [osm_file.absolute(), "--profile", PROFILE_PATH, "--output", graph_path],
        "partition": [graph_path, "--max-cell-sizes", MAX_CELL_SIZES],
        "customize": [graph_path],
    }
    environment = os.environ | {"LUA_PATH": f"{PACKAGED_PROFILES_DIRECTORY}/?.lua"}
    for step, arguments in steps.items():
        report_progress(f"Building the road graph: {step}")
        command = [sys.executable, "-m", "osrm", step, "--verbosity", "ERROR", *arguments]
        result = subprocess.run(command, env=environment, capture_output=True, text=True, errors="replace")
        if result.returncode != 0:
            raise GraphBuildError(f"osrm {step} exited with status {result.returncode}: {result.stderr.strip()}")


def build_coordinates(*points: Located) -> list[tuple[float, float]]:
    return [(point.lng, point.lat) for point in points]


def is_near_road(waypoint: Any) -> bool:
    return float(waypoint["distance"]) <= MAX_SNAP_DISTANCE_M


class RoadGraph:
    def __init__(self, graph_directory: Path) -> None:
        self._engine = osrm.OSRM(
            storage_config=str(graph_directory / GRAPH_FILE_NAME),
            algorithm="MLD",
            use_shared_memory=False,
            use_mmap=True,
        )

    def measure_distances_m(self, origins: Sequence[Located], destination: Located) -> list[float | None]:
        """Return None for an origin with no route to `destination`, or when either point is far from the roads."""
        parameters = osrm.TableParameters(
            coordinates=build_coordinates(*origins, destination),
            sources=list(range(len(origins))),
            destinations=[len(origins)],
            annotations=["distance"],
            generate_hints=False,
        )
        try:
            table = self._engine.Table(parameters)
        except RuntimeError:
            return [None] * len(origins)
        is_destination_near_road = all(map(is_near_road, table["destinations"]))
        return [
            distance_m if is_destination_near_road and is_near_road(source) else None
            for source, (distance_m,) in zip(table["sources"], table["distances"], strict=True)
        ]

    def find_route(self, origin: Located, destination: Located) -> GraphRoute | None:
        parameters = osrm.RouteParameters(
            coordinates=build_coordinates(origin, destination),
            geometries="geojson",
            overview="full",
            generate_hints=False,
        )
        try:
            result = self._engine.Route(parameters)
        except RuntimeError:
            return None
        if not all(map(is_near_road, result["waypoints"])):
            return None
        (route,) = result["routes"]
        return GraphRoute(route["distance"], [Point(lat=lat, lng=lng) for lng, lat in route["geometry"]["coordinates"]])

    def find_street_names(self, point: Located) -> tuple[str, str] | None:
        """Return the Arabic and English names of the nearest named street, which the profile joins with a tab."""
        parameters = osrm.NearestParameters(coordinates=build_coordinates(point), generate_hints=False)
        parameters.number_of_results = NEAREST_SEGMENT_COUNT
        try:
            result = self._engine.Nearest(parameters)
        except RuntimeError:
            return None
        for waypoint in result["waypoints"]:
            name_ar, _, name_en = waypoint["name"].partition("\t")
            if name_ar and waypoint["distance"] <= MAX_STREET_DISTANCE_M:
                return name_ar, name_en
        return None
