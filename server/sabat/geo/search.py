"""Searches the bundled and the imported places together."""

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.geo.bundled_index import load_bundled_index
from sabat.geo.imported_index import fetch_candidates, fetch_words_by_key
from sabat.geo.places import LOCALITY_KINDS, Place
from sabat.geo.ranking import Term, parse_query, score_place

RESULT_COUNT = 10
DUPLICATE_DISTANCE_KM = 1.5


async def find_places(session: AsyncSession, text: str, origin: Located | None) -> list[Place]:
    """Return the best matches for `text`, best first."""
    terms = parse_query(text)
    significant_terms = [term for term in terms if not term.is_generic]
    if not significant_terms:
        return []
    await add_spelling_variants(session, significant_terms)
    candidates = await find_candidates(session, significant_terms, origin)
    candidates.sort(key=lambda place: -score_place(terms, place, origin))
    return select_distinct_places(candidates)


async def add_spelling_variants(session: AsyncSession, terms: list[Term]) -> None:
    words_by_key = await fetch_words_by_key(session, {key for term in terms for key in term.keys})
    for term in terms:
        imported_words = {word for key in term.keys for word in words_by_key.get(key, ())}
        # As variants of each other, "محمد محمود" would match every place that has only one of the two.
        other_query_words = {other.word for other in terms} - {term.word}
        term.add_variants((imported_words | load_bundled_index().find_variants(term)) - other_query_words)


def list_search_rounds(terms: list[Term]) -> list[list[list[Term]]]:
    """Return ever looser sets of required terms, because addresses carry extra words such as "hospital" or "floor 3".

    After all terms come the known ones, then those without the first or the last, then ever shorter beginnings.
    """
    required_terms = [term for term in terms if term.is_required] or terms
    known_terms = [term for term in required_terms if term.has_variants]
    rounds = [[required_terms]]
    if 0 < len(known_terms) < len(required_terms):
        rounds.append([known_terms])
    if len(known_terms) > 1:
        rounds.append([known_terms[1:], known_terms[:-1]])
    return rounds + [[known_terms[:count]] for count in range(len(known_terms) - 2, 0, -1)]


async def find_candidates(session: AsyncSession, terms: list[Term], origin: Located | None) -> list[Place]:
    candidates: list[Place] = []
    for search_round in list_search_rounds(terms):
        for required_terms in search_round:
            candidates += load_bundled_index().find_places(terms, required_terms)
            candidates += await fetch_candidates(session, terms, required_terms, origin)
        if candidates:
            break
    return candidates


def is_duplicate(first: Place, second: Place) -> bool:
    has_same_text = (first.name, first.detail) == (second.name, second.detail)
    are_localities = first.kind in LOCALITY_KINDS and second.kind in LOCALITY_KINDS
    has_same_locality_name = are_localities and not set(first.search_names).isdisjoint(second.search_names)
    return (has_same_text or has_same_locality_name) and (
        calculate_straight_distance_km(first, second) <= DUPLICATE_DISTANCE_KM
    )


def select_distinct_places(candidates: list[Place]) -> list[Place]:
    places: list[Place] = []
    for candidate in candidates:
        if not any(is_duplicate(candidate, place) for place in places):
            places.append(candidate)
        if len(places) == RESULT_COUNT:
            break
    return places
