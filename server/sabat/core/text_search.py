"""Matches a query against `search_text` columns: by word prefix, and by similar words when that finds nothing."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Boolean, ColumnElement, bindparam, cast, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import Field, Index, SQLModel, String, and_, col, func, or_, select
from sqlmodel.sql.expression import Select

from sabat.core.search_text import normalize_search_text

MAX_WORD_COUNT = 12
MAX_CORRECTION_COUNT = 12
MIN_SELECTIVE_WORD_LENGTH = 4
MIN_CORRECTED_WORD_LENGTH = 3
# "With the", "and the" and "for the", which Arabic joins to the next word.
ARABIC_PROCLITICS = ("بال", "وال", "لل")
PENDING_LIST_LIMIT_KB = 256


class SearchTerm(SQLModel, table=True):
    """A word of a product or vendor name. Triggers insert the rows; `build_term_keys` in SQL defines `keys`.

    `term` is not unique, because a unique index would make concurrent catalog imports wait for each other.
    """

    __tablename__ = "search_terms"
    __table_args__ = (Index(None, "keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),)

    id: int | None = Field(default=None, primary_key=True)
    term: str = Field(index=True)
    keys: list[str] = Field(sa_type=ARRAY(String))


def build_word_index(name: str) -> Index:
    """Return the index that serves `match_words` on the table's `search_text` column."""
    return Index(
        name,
        text("array_to_tsvector(string_to_array(search_text::text, ' '::text))"),
        postgresql_using="gin",
        # Every search scans the pending list, whose default size is 4 MB.
        postgresql_with={"gin_pending_list_limit": PENDING_LIST_LIMIT_KB},
    )


def match_query(search_text_column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Return a condition that the column matches the `tsquery` in a statement parameter."""
    words = func.array_to_tsvector(func.string_to_array(search_text_column, literal_column("' '")))
    # A cast from a text parameter would parse the query again for each row.
    return words.bool_op("@@")(cast(bindparam(parameter_name, type_=TSQUERY), TSQUERY))


def match_words(search_text_column: Any) -> ColumnElement[bool]:
    """Return a condition on the parameters of `build_match_parameters`."""
    # IS TRUE keeps the second query out of the index scan. It is skipped when the first one has every word.
    has_all_words = or_(bindparam("is_fully_indexed", type_=Boolean), match_query(search_text_column, "word_query"))
    return and_(match_query(search_text_column, "index_query"), has_all_words.is_(True))


def split_query(query: str) -> list[str]:
    """Return normalized words. They hold only letters or digits, so they need no quoting in a `tsquery`."""
    return normalize_search_text(query).split()[:MAX_WORD_COUNT]


def build_word_query(words: Sequence[str], corrections: dict[str, list[str]]) -> str:
    """Return a `tsquery` that requires each word, as a prefix or as one of its corrections."""
    clauses = []
    for word in words:
        proclitics = () if word.isascii() else ARABIC_PROCLITICS
        prefixes = [f"{proclitic}{word}:*" for proclitic in ("", *proclitics)]
        clauses.append(f"({' | '.join(prefixes + corrections.get(word, []))})")
    return " & ".join(clauses)


def build_match_parameters(words: Sequence[str], corrections: dict[str, list[str]]) -> dict[str, str | bool]:
    """Only the longer words go to the index: a prefix such as `mg` or `1` would read most of it."""
    selective_words = [word for word in words if len(word) >= MIN_SELECTIVE_WORD_LENGTH] or [max(words, key=len)]
    return {
        "index_query": build_word_query(selective_words, corrections),
        "word_query": build_word_query(words, corrections),
        "is_fully_indexed": len(selective_words) == len(words),
    }


QUERY_WORD = func.unnest(bindparam("words", type_=ARRAY(String))).column_valued("word")
CORRECTIONS_STATEMENT = (
    select(QUERY_WORD, col(SearchTerm.term))
    .where(col(SearchTerm.keys).bool_op("&&")(func.build_term_keys(QUERY_WORD)))
    .order_by(func.levenshtein(QUERY_WORD, SearchTerm.term), col(SearchTerm.term))
)


async def find_corrections(connection: AsyncConnection, words: Sequence[str]) -> dict[str, list[str]]:
    """Return, by word, the stored words that are one typo away or sound alike. Numbers are never corrected."""
    eligible_words = [word for word in set(words) if len(word) >= MIN_CORRECTED_WORD_LENGTH and word.isalpha()]
    corrections: dict[str, list[str]] = {}
    for word, term in await connection.execute(CORRECTIONS_STATEMENT, {"words": eligible_words}):
        terms = corrections.setdefault(word, [])
        if len(terms) < MAX_CORRECTION_COUNT:
            terms.append(term)
    return corrections


async def fetch_matches(
    connection: AsyncConnection, statement: Select[*tuple[Any, ...]], words: Sequence[str], parameters: dict[str, Any]
) -> Sequence[Any]:
    """Run a statement that has a `match_words` condition; if it finds nothing, run it again with corrections."""
    if rows := (await connection.execute(statement, parameters | build_match_parameters(words, {}))).all():
        return rows
    corrections = await find_corrections(connection, words)
    return (await connection.execute(statement, parameters | build_match_parameters(words, corrections))).all()
