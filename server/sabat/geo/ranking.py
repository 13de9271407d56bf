"""Parses a query and scores places against it."""

from collections.abc import Iterable
from dataclasses import dataclass
from math import log1p

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.geo.places import Place
from sabat.geo.words import GENERIC_WORDS, build_spelling_keys, calculate_similarity, split_words

MAX_TERM_COUNT = 12
MAX_VARIANT_COUNT = 24
MIN_REQUIRED_PREFIX_LENGTH = 3
MIN_SIMILARITY = 0.6

# Match qualities. An exact word has 1.
PREFIX_QUALITY = 0.8
MAX_VARIANT_QUALITY = 0.9
AREA_QUALITY_FACTOR = 0.9

# Score weights.
MATCH_WEIGHT = 8
COVERAGE_WEIGHT = 3
DISTANCE_WEIGHT = 0.4
GENERIC_WORD_WEIGHT = 0.25


@dataclass
class Term:
    """One word of a query. `qualities` holds the word and its known variants, each with its match quality."""

    word: str
    is_prefix: bool
    is_required: bool
    keys: set[str]
    qualities: dict[str, float]
    has_variants: bool = False

    @property
    def is_generic(self) -> bool:
        return self.word in GENERIC_WORDS

    def add_variants(self, words: Iterable[str]) -> None:
        similarities = {word: calculate_similarity(self.word, word) for word in sorted(words)}
        similar_words = [word for word, similarity in similarities.items() if similarity >= MIN_SIMILARITY]
        self.has_variants = bool(similar_words)
        for word in sorted(similar_words, key=lambda word: -similarities[word])[:MAX_VARIANT_COUNT]:
            self.qualities.setdefault(word, MAX_VARIANT_QUALITY * similarities[word])

    def match_word(self, word: str) -> float:
        prefix_quality = PREFIX_QUALITY if self.is_prefix and word.startswith(self.word) else 0
        return max(prefix_quality, self.qualities.get(word, 0))


def parse_query(text: str) -> list[Term]:
    words = split_words(text)[:MAX_TERM_COUNT]
    significant_word_count = sum(word not in GENERIC_WORDS for word in words)
    terms = []
    for index, word in enumerate(words):
        is_prefix = index == len(words) - 1 and not word.isdigit()
        is_house_number = index == 0 and word.isdigit()
        is_unfinished = is_prefix and (
            len(word) < MIN_REQUIRED_PREFIX_LENGTH or any(generic.startswith(word) for generic in GENERIC_WORDS)
        )
        is_optional = word in GENERIC_WORDS or (significant_word_count > 1 and (is_house_number or is_unfinished))
        terms.append(Term(word, is_prefix, not is_optional, build_spelling_keys(word), {word: 1}))
    return terms


def score_name(terms: list[Term], name_words: list[str], area_qualities: list[float]) -> float:
    """Score how much of the query the name and area explain, and how much of the name the query covers."""
    unmatched_words = list(name_words)
    match_sum = 0.0
    for term, area_quality in zip(terms, area_qualities, strict=True):
        quality, word = max(((term.match_word(word), word) for word in unmatched_words), default=(0, ""))
        if quality:
            unmatched_words.remove(word)
        match_sum += weigh_word(term.word) * max(quality, area_quality)
    coverage = 1 - sum(map(weigh_word, unmatched_words)) / sum(map(weigh_word, name_words))
    return MATCH_WEIGHT * match_sum / sum(weigh_word(term.word) for term in terms) + COVERAGE_WEIGHT * coverage


def weigh_word(word: str) -> float:
    return GENERIC_WORD_WEIGHT if word in GENERIC_WORDS else 1


def score_place(terms: list[Term], place: Place, origin: Located | None) -> float:
    area_qualities = [AREA_QUALITY_FACTOR * max(map(term.match_word, place.area_words), default=0) for term in terms]
    name_score = max(score_name(terms, name.split(), area_qualities) for name in place.search_names)
    distance_km = calculate_straight_distance_km(origin, place) if origin else 0
    return name_score + place.prominence - DISTANCE_WEIGHT * log1p(distance_km)
