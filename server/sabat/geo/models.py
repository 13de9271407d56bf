from sqlalchemy import ARRAY, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Field, Index, SQLModel

from sabat.geo.places import PlaceKind

# Marks a lexeme as a word of the place's area, as opposed to a word of its name.
AREA_LEXEME_PREFIX = "@"


class ImportedPlace(SQLModel, table=True):
    __tablename__ = "imported_places"
    __table_args__ = (Index(None, "lexemes", postgresql_using="gin"), Index(None, "kind", "lat", "lng"))

    id: int = Field(primary_key=True)
    kind: PlaceKind
    lat: float
    lng: float
    prominence: float
    name_word_count: int
    house_number: str | None
    lexemes: str = Field(sa_type=TSVECTOR)
    name_ar: str
    name_en: str
    detail_ar: str
    detail_en: str
    search_names: list[str] = Field(sa_type=ARRAY(Text))


class PlaceWord(SQLModel, table=True):
    """The vocabulary of the imported places, with one row for each spelling key of a word."""

    __tablename__ = "place_words"

    spelling_key: str = Field(primary_key=True)
    word: str = Field(primary_key=True)


class GeoImport(SQLModel, table=True):
    """The import that the other two tables hold. The table has at most one row."""

    __tablename__ = "geo_imports"

    graph_directory_name: str = Field(primary_key=True)
    file_sha256: str
