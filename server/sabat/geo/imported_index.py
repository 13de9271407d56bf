"""Queries on the imported places."""

import re
from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Float, Integer, Text, any_, cast, func, literal, or_
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located, build_distance_km_expression
from sabat.geo.models import AREA_LEXEME_PREFIX, ImportedPlace, PlaceWord
from sabat.geo.places import MIN_KM_PER_DEGREE, Place, PlaceKind, PlaceName
from sabat.geo.ranking import COVERAGE_WEIGHT, DISTANCE_WEIGHT, MATCH_WEIGHT, PREFIX_QUALITY, Term

CANDIDATE_COUNT = 40
# A shorter prefix matches a large part of the table.
MIN_INDEXED_PREFIX_LENGTH = 2
MIN_SOLE_PREFIX_LENGTH = 3
AREA_WORD_PATTERN = re.compile(rf"{AREA_LEXEME_PREFIX}(\w+)")


async def fetch_words_by_key(session: AsyncSession, keys: Iterable[str]) -> dict[str, Sequence[str]]:
    statement = (
        select(PlaceWord.spelling_key, func.array_agg(PlaceWord.word))
        .where(PlaceWord.spelling_key == any_(literal(list(keys), ARRAY(Text))))
        .group_by(PlaceWord.spelling_key)
    )
    return dict((await session.exec(statement)).all())


def build_term_query(term: Term, lexeme_prefix: str = "") -> str:
    """Return the tsquery for any variant of `term`. Words hold only letters and digits, so they need no escaping."""
    alternatives = [f"'{lexeme_prefix}{word}'" for word in term.qualities]
    if term.is_prefix and len(term.word) >= MIN_INDEXED_PREFIX_LENGTH:
        alternatives.append(f"'{lexeme_prefix}{term.word}':*")
    return " | ".join(alternatives)


def build_match(tsquery: str) -> ColumnElement[bool]:
    return col(ImportedPlace.lexemes).bool_op("@@")(cast(tsquery, TSQUERY))


def build_index_condition(tsquery: str) -> ColumnElement[bool]:
    """Hide the value in a subquery: for a common word, the planner would choose a slower sequential scan."""
    return col(ImportedPlace.lexemes).bool_op("@@")(select(cast(tsquery, TSQUERY)).scalar_subquery())


def build_match_count(tsqueries: Iterable[str]) -> ColumnElement[Any]:
    return sum((cast(build_match(tsquery), Integer) for tsquery in tsqueries), start=cast(0, Float))


def build_approximate_score(terms: list[Term], origin: Located | None) -> ColumnElement[Any]:
    """Approximate `score_place` in SQL, to choose the candidates that it scores."""
    exact_count = build_match_count(f"'{term.word}' | '{AREA_LEXEME_PREFIX}{term.word}'" for term in terms)
    name_match_count = build_match_count(build_term_query(term) for term in terms)
    score: ColumnElement[Any] = (
        exact_count * (MATCH_WEIGHT * (1 - PREFIX_QUALITY) / len(terms))
        + COVERAGE_WEIGHT * func.least(1, name_match_count / cast(ImportedPlace.name_word_count, Float), type_=Float)
        + ImportedPlace.prominence
    )
    if origin is None:
        return score
    return score - DISTANCE_WEIGHT * func.ln(
        1 + build_distance_km_expression(ImportedPlace.lat, ImportedPlace.lng, origin)
    )


async def fetch_candidates(
    session: AsyncSession, terms: list[Term], required_terms: list[Term], origin: Located | None
) -> list[Place]:
    """Return places that have every required term in their name or area, and at least one term in their name."""
    if len(terms) == 1 and len(terms[0].word) < MIN_SOLE_PREFIX_LENGTH:
        terms = [replace(terms[0], is_prefix=False)]
    conditions = [" | ".join(build_term_query(term) for term in terms)]
    if len(terms) > 1:
        conditions += [
            f"{build_term_query(term)} | {build_term_query(term, AREA_LEXEME_PREFIX)}" for term in required_terms
        ]
    house_number = col(ImportedPlace.house_number)
    statement = (
        select(ImportedPlace)
        # GIN intersects separate conditions much faster than the clauses of one tsquery.
        .where(*map(build_index_condition, conditions))
        .where(or_(house_number.is_(None), house_number == any_(literal([term.word for term in terms], ARRAY(Text)))))
        .order_by(build_approximate_score(terms, origin).desc(), col(ImportedPlace.id))
        .limit(CANDIDATE_COUNT)
    )
    return [
        Place(
            kind=row.kind,
            name=PlaceName(row.name_ar, row.name_en),
            detail=PlaceName(row.detail_ar, row.detail_en),
            lat=row.lat,
            lng=row.lng,
            search_names=row.search_names,
            area_words=AREA_WORD_PATTERN.findall(row.lexemes),
            prominence=row.prominence,
        )
        for row in await session.exec(statement)
    ]


async def fetch_nearest_name(
    session: AsyncSession, point: Located, kinds: Collection[PlaceKind], max_distance_km: float
) -> PlaceName | None:
    margin_degrees = max_distance_km / MIN_KM_PER_DEGREE
    distance_km = build_distance_km_expression(ImportedPlace.lat, ImportedPlace.lng, point)
    statement = (
        select(ImportedPlace.name_ar, ImportedPlace.name_en)
        .where(
            col(ImportedPlace.kind).in_(kinds),
            col(ImportedPlace.lat).between(point.lat - margin_degrees, point.lat + margin_degrees),
            col(ImportedPlace.lng).between(point.lng - margin_degrees, point.lng + margin_degrees),
            distance_km <= max_distance_km,
        )
        .order_by(distance_km)
        .limit(1)
    )
    row = (await session.exec(statement)).first()
    return PlaceName(*row) if row else None
