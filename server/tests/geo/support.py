from pathlib import Path

from sabat.geo.importer import import_osm_file

ROADS_PATH = Path(__file__).parents[1] / "fixtures/roads.osm"
ROAD_START = {"lat": 30.0444, "lng": 31.2357}
ROAD_END = {"lat": 30.0624, "lng": 31.2357}
MAADI = {"lat": 29.96, "lng": 31.258}
ENGLISH = {"Accept-Language": "en"}


def import_file(settings, osm_file):
    return import_osm_file(settings.database_url, settings.geo_directory, osm_file, lambda message: None)


def write_modified_roads(directory, old_text, new_text):
    path = directory / "modified.osm"
    path.write_text(ROADS_PATH.read_text(encoding="utf-8").replace(old_text, new_text), encoding="utf-8")
    return path


async def search_places(user, text, **origin):
    response = await user.client.get("/geo/search", params={"q": text, **origin}, headers=ENGLISH)
    return response.raise_for_status().json()["items"]


async def fetch_distance(user, origin, destination):
    params = {
        "from_lat": origin["lat"],
        "from_lng": origin["lng"],
        "to_lat": destination["lat"],
        "to_lng": destination["lng"],
    }
    return (await user.client.get("/geo/distance", params=params)).raise_for_status().json()
