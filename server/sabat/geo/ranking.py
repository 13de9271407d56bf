"""Parses a query and scores places against it."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from difflib import get_close_matches
from math import log1p

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.geo.places import Place
from sabat.geo.words import GENERIC_WORDS, build_spelling_keys, calculate_similarity, split_words

MAX_TERM_COUNT = 12
MAX_VARIANT_COUNT = 16
MAX_KNOWN_WORD_VARIANT_COUNT = 8
MIN_MISTYPED_GENERIC_LENGTH = 5
PART_SEPARATOR_PATTERN = re.compile("[,،]")
MIN_SIMILARITY = 0.6

# Match qualities. An exact word has 1.
PREFIX_QUALITY = 0.85
MAX_VARIANT_QUALITY = 0.9
OWN_AREA_FACTOR = 0.9
ADJACENT_AREA_FACTOR = 0.75

# Score weights.
MATCH_WEIGHT = 8
COVERAGE_WEIGHT = 3
WORD_ORDER_WEIGHT = 0.7
DISTANCE_WEIGHT = 0.5
GENERIC_WORD_WEIGHT = 0.25


@dataclass(eq=False)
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
        variant_count = MAX_KNOWN_WORD_VARIANT_COUNT if self.word in similarities else MAX_VARIANT_COUNT
        for word in sorted(similar_words, key=lambda word: -similarities[word])[:variant_count]:
            self.qualities.setdefault(word, MAX_VARIANT_QUALITY * similarities[word])

    def match_word(self, word: str) -> float:
        quality = self.qualities.get(word, 0)
        return max(quality, PREFIX_QUALITY) if self.is_prefix and word.startswith(self.word) else quality

    def match_words(self, words: Sequence[str]) -> float:
        matches = [word for word in words if word in self.qualities or word.startswith(self.word)]
        return max(map(self.match_word, matches), default=0)


def resembles_generic_word(word: str, is_prefix: bool) -> bool:
    if is_prefix and any(generic_word.startswith(word) for generic_word in GENERIC_WORDS):
        return True
    return len(word) >= MIN_MISTYPED_GENERIC_LENGTH and bool(get_close_matches(word, GENERIC_WORDS, cutoff=0.8))


def parse_query(text: str) -> list[Term]:
    # The last word before each comma may be unfinished too, as in "tahr, dokki".
    parts = [split_words(part) for part in PART_SEPARATOR_PATTERN.split(text)]
    words = [(word, index == len(part) - 1) for part in parts for index, word in enumerate(part)][:MAX_TERM_COUNT]
    has_several_words = sum(word not in GENERIC_WORDS for word, _ in words) > 1
    terms = []
    for index, (word, is_last_of_part) in enumerate(words):
        is_prefix = is_last_of_part and not word.isdigit()
        is_house_number = index == 0 and word.isdigit()
        is_first_letter = is_prefix and len(word) == 1
        is_weak = is_house_number or is_first_letter or resembles_generic_word(word, is_prefix)
        is_required = word not in GENERIC_WORDS and not (has_several_words and is_weak)
        terms.append(Term(word, is_prefix, is_required, build_spelling_keys(word), {word: 1}))
    return terms


def score_name(terms: list[Term], name_words: list[str], area_qualities: list[float]) -> float:
    """Score how much of the query the name and area explain, and how much of the name the query covers, in order."""
    unmatched_words = dict(enumerate(name_words))
    matched_indexes = []
    match_sum = 0.0
    for term, area_quality in zip(terms, area_qualities, strict=True):
        qualities = {index: quality for index, word in unmatched_words.items() if (quality := term.match_word(word))}
        if qualities:
            best_index = max(qualities, key=qualities.__getitem__)
            if unmatched_words.pop(best_index) not in GENERIC_WORDS:
                matched_indexes.append(best_index)
        match_sum += weigh_word(term.word) * max([area_quality, *qualities.values()])
    match = match_sum / sum(weigh_word(term.word) for term in terms)
    coverage = 1 - sum(map(weigh_word, unmatched_words.values())) / sum(map(weigh_word, name_words))
    is_in_order = matched_indexes == sorted(matched_indexes)
    return MATCH_WEIGHT * match + COVERAGE_WEIGHT * coverage + WORD_ORDER_WEIGHT * is_in_order


def weigh_word(word: str) -> float:
    return GENERIC_WORD_WEIGHT if word in GENERIC_WORDS else 1


def match_area(term: Term, place: Place) -> float:
    """The place's own district matches better than an adjacent one."""
    own_words = split_words(place.detail.name_ar) + split_words(place.detail.name_en)
    own_quality = OWN_AREA_FACTOR * term.match_words(own_words)
    return own_quality or ADJACENT_AREA_FACTOR * term.match_words(place.area_words)


def score_place(terms: list[Term], place: Place, origin: Located | None) -> float:
    area_qualities = [match_area(term, place) for term in terms]
    name_score = max(score_name(terms, name.split(), area_qualities) for name in place.search_names)
    distance_km = calculate_straight_distance_km(origin, place) if origin else 0
    return name_score + place.prominence - DISTANCE_WEIGHT * log1p(distance_km)
