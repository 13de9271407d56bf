from decimal import Decimal

import pytest

from sabat.core.coordinates import Point
from tests.geo.support import MAADI, ROAD_END, ROAD_START, fetch_distance


async def test_distance_without_an_import_is_the_estimate(user):
    assert await fetch_distance(user, ROAD_START, ROAD_END) == {"distance_km": 2.6, "source": "estimate"}


async def test_distance_follows_the_imported_roads(user, imported_roads):
    assert await fetch_distance(user, ROAD_START, ROAD_END) == {"distance_km": 4.0, "source": "road"}


async def test_one_way_street_shortens_only_the_return_trip(user, imported_roads):
    assert await fetch_distance(user, ROAD_END, ROAD_START) == {"distance_km": 2.0, "source": "road"}


async def test_points_outside_the_imported_roads_get_the_estimate(user, imported_roads):
    distance = await fetch_distance(user, {"lat": 31.2, "lng": 29.9}, {"lat": 31.218, "lng": 29.9})

    assert distance == {"distance_km": 2.6, "source": "estimate"}


@pytest.mark.parametrize(("lat", "expected_source"), [(30.0648, "road"), (30.0654, "estimate")])
async def test_point_over_300_m_from_a_road_gets_the_estimate(user, imported_roads, lat, expected_source):
    distance = await fetch_distance(user, ROAD_START, {"lat": lat, "lng": 31.2357})

    assert distance["source"] == expected_source


async def test_disconnected_roads_get_the_estimate(user, imported_roads):
    assert await fetch_distance(user, ROAD_START, MAADI) == {"distance_km": 12.5, "source": "estimate"}


async def test_points_that_snap_to_one_position_keep_their_straight_distance(user, imported_roads):
    distance = await fetch_distance(user, {"lat": 30.0426, "lng": 31.241}, {"lat": 30.0462, "lng": 31.241})

    assert distance == {"distance_km": 0.4, "source": "road"}


async def test_unreadable_graph_gives_the_estimate(user, settings, imported_roads):
    for path in (settings.geo_directory / "current").iterdir():
        path.unlink()

    assert await fetch_distance(user, ROAD_START, ROAD_END) == {"distance_km": 2.6, "source": "estimate"}


async def test_one_remote_origin_does_not_affect_the_others(runtime, imported_roads):
    origins = [Point(lat=31.2, lng=29.9), Point(**ROAD_START)]

    distances = runtime.road_router.measure_distances(origins, Point(**ROAD_END))

    assert [distance.source for distance in distances] == ["estimate", "road"]


async def test_cached_and_new_distances_follow_the_order_of_the_origins(runtime, imported_roads):
    start, end = Point(**ROAD_START), Point(**ROAD_END)
    runtime.road_router.measure_distance(start, end)

    distances = runtime.road_router.measure_distances([end, start, end], end)

    assert [distance.distance_km for distance in distances] == [0, 4, 0]


async def test_cached_distance_does_not_answer_for_the_return_trip(user, imported_roads):
    await fetch_distance(user, ROAD_START, ROAD_END)

    assert (await fetch_distance(user, ROAD_END, ROAD_START))["distance_km"] == 2.0


async def test_route_passes_through_the_road_corners(runtime, imported_roads):
    route = runtime.road_router.find_route(Point(**ROAD_START), Point(**ROAD_END))

    assert route.distance.distance_km == Decimal("4.0")
    assert Point(lat=30.0624, lng=31.2461) in route.points


async def test_route_outside_the_imported_roads_is_a_straight_line(runtime, imported_roads):
    points = [Point(lat=31.2, lng=29.9), Point(lat=31.218, lng=29.9)]

    assert runtime.road_router.find_route(*points).points == points
