import pytest
from typer.testing import CliRunner

from dev.geodata import prepare_geodata
from sabat.geo.commands import app as geo_commands
from sabat.geo.importer import GeoImportError, import_osm_file
from tests.geo.support import (
    ROAD_END,
    ROAD_START,
    ROADS_PATH,
    fetch_distance,
    import_file,
    search_places,
    write_modified_roads,
)


def list_graph_directories(settings):
    return sorted(settings.geo_directory.glob("roads-*"))


def test_command_reports_what_it_imported(settings):
    environment = {"DATABASE_URL": settings.database_url, "GEO_DIRECTORY": str(settings.geo_directory)}

    result = CliRunner().invoke(geo_commands, [str(ROADS_PATH)], env=environment)

    assert result.exit_code == 0
    assert "Imported street: 4, house: 1, landmark: 1, town: 1" in result.output


async def test_running_server_routes_on_a_new_import(user, settings, imported_roads, tmp_path):
    await fetch_distance(user, ROAD_START, ROAD_END)

    import_file(settings, write_modified_roads(tmp_path, 'k="oneway" v="yes"', 'k="oneway" v="no"'))

    assert await fetch_distance(user, ROAD_START, ROAD_END) == {"distance_km": 2.0, "source": "road"}


async def test_new_import_replaces_the_places(user, settings, imported_roads, tmp_path):
    import_file(settings, write_modified_roads(tmp_path, "El Amal Library", "El Amal Bookshop"))

    assert [place["label"] for place in await search_places(user, "مكتبة الأمل")] == ["El Amal Bookshop"]


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("</osm>", "", "is not a readable"),
        ('lon="31.', 'lon="11.', "has no named street in Egypt"),
        ('<tag k="highway"', '<tag k="access" v="no"/><tag k="highway"', "No road graph could be built"),
    ],
)
async def test_failed_import_keeps_the_previous_data(
    user, settings, imported_roads, tmp_path, old_text, new_text, expected_message
):
    with pytest.raises(GeoImportError, match=expected_message):
        import_file(settings, write_modified_roads(tmp_path, old_text, new_text))

    assert await fetch_distance(user, ROAD_START, ROAD_END) == {"distance_km": 4.0, "source": "road"}
    assert (await search_places(user, "مكتبة الأمل"))[0]["label"] == "El Amal Library"
    assert len(list_graph_directories(settings)) == 1


def test_only_the_last_two_graphs_are_kept(settings):
    for _ in range(3):
        import_file(settings, ROADS_PATH)

    assert len(list_graph_directories(settings)) == 2


async def test_dev_entry_skips_an_unchanged_file(runtime, settings, imported_roads):
    await prepare_geodata(runtime, ROADS_PATH)

    assert len(list_graph_directories(settings)) == 1


async def test_dev_entry_imports_a_changed_file(runtime, user, imported_roads, tmp_path):
    await prepare_geodata(runtime, write_modified_roads(tmp_path, "El Amal Library", "El Amal Bookshop"))

    assert (await search_places(user, "مكتبة الأمل"))[0]["label"] == "El Amal Bookshop"


def test_concurrent_import_is_refused(settings):
    def start_second_import(message):
        import_file(settings, ROADS_PATH)

    with pytest.raises(GeoImportError, match="Another geodata import is running"):
        import_osm_file(settings.database_url, settings.geo_directory, ROADS_PATH, start_second_import)
