"""Replaces the imported tables with COPY."""

from collections.abc import Iterable
from typing import Any

import psycopg
from psycopg import sql
from sqlmodel import SQLModel

from sabat.geo.models import AREA_LEXEME_PREFIX, GeoImport, ImportedPlace, PlaceWord
from sabat.geo.places import Place
from sabat.geo.words import build_spelling_keys, list_significant_words


def replace_rows(connection: psycopg.Connection, model: type[SQLModel], rows: Iterable[dict[str, Any]]) -> None:
    table, column_names = sql.Identifier(str(model.__tablename__)), list(model.model_fields)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    # Unlike TRUNCATE, DELETE lets searches read the previous rows until the commit.
    connection.execute(sql.SQL("DELETE FROM {}").format(table))
    with connection.cursor().copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
        for row in rows:
            copy.write_row([row[name] for name in column_names])


def build_place_row(place_id: int, place: Place) -> dict[str, Any]:
    name_words = list_significant_words(*place.search_names)
    word_counts = [len(list_significant_words(name)) for name in place.search_names]
    house_number_words = list_significant_words(place.house_number or "")
    return {
        "id": place_id,
        "kind": place.kind.name,
        "lat": place.lat,
        "lng": place.lng,
        "prominence": place.prominence,
        "name_word_count": min(filter(None, word_counts)),
        "house_number": house_number_words[0] if house_number_words else None,
        "lexemes": " ".join([*name_words, *(AREA_LEXEME_PREFIX + word for word in place.area_words)]),
        "name_ar": place.name.name_ar,
        "name_en": place.name.name_en,
        "detail_ar": place.detail.name_ar,
        "detail_en": place.detail.name_en,
        "search_names": place.search_names,
    }


def replace_places(connection: psycopg.Connection, places: list[Place], geo_import: GeoImport) -> None:
    words = {word for place in places for word in list_significant_words(*place.search_names)}
    word_rows = ({"spelling_key": key, "word": word} for word in words for key in build_spelling_keys(word))
    with connection.transaction():
        replace_rows(connection, ImportedPlace, (build_place_row(*item) for item in enumerate(places, start=1)))
        replace_rows(connection, PlaceWord, word_rows)
        replace_rows(connection, GeoImport, [geo_import.model_dump()])


def vacuum_places(connection: psycopg.Connection) -> None:
    """Remove the previous rows and merge the GIN pending list, which every search would otherwise scan."""
    tables = (sql.Identifier(str(model.__tablename__)) for model in (ImportedPlace, PlaceWord))
    connection.execute(sql.SQL("VACUUM ANALYZE {}").format(sql.SQL(", ").join(tables)))
