"""Splits names and queries into words, and derives the keys under which spellings of one word meet."""

import re
from difflib import SequenceMatcher
from functools import lru_cache

from sabat.core.search_text import normalize_search_text

# PostgreSQL rejects a lexeme over 2 KB, and normalization can multiply the length of a word.
MAX_WORD_LENGTH = 40
MIN_TYPO_WORD_LENGTH = 4
MIN_SOUND_KEY_LENGTH = 2
MIN_DISTINCTIVE_SOUND_KEY_LENGTH = 3
SAME_SOUND_SIMILARITY = 0.7
SHORT_SOUND_KEY_BONUS = 0.15

# Words that give the type of a place. People omit, abbreviate and confuse them, so a match never depends on them.
GENERIC_WORDS = frozenset(
    normalize_search_text(
        "شارع ش طريق حارة زقاق عطفة ميدان محافظة street st road rd alley lane avenue ave square sq governorate "
        "sharia share midan the of"
    ).split()
)

# "عبد الرحمن" and "عبدالرحمن", or "Abd El Aziz" and "Abdel Aziz", become the same two words.
COMPOUND_NAME_PATTERN = re.compile(r"\b(?:(عبد)(?=ال..)|(abd)[aeou]l ?(?=[a-z]{3})|(ابو)(?=...))")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=[0-9]) ?(st|nd|rd|th)\b")

LATIN_DIGRAPH_SOUNDS = {"sh": "$", "ch": "$", "kh": "#", "gh": "%", "th": "t", "dh": "d", "ph": "f"}
LATIN_DIGRAPH_PATTERN = re.compile("|".join(LATIN_DIGRAPH_SOUNDS))
SOUND_TRANSLATION = str.maketrans(
    "بپتثجحخدذرزسشصضطظغفڤقكلمنه" + "cjpqv", "bbttgh#dzrzs$sdtz%ffkklmnh" + "kgbkf", "اويع" + "aeiouwy"
)
REPEATED_LETTER_PATTERN = re.compile(r"(.)\1+")


@lru_cache(maxsize=16384)
def split_words(text: str) -> tuple[str, ...]:
    separated = COMPOUND_NAME_PATTERN.sub(r"\1\2\3 ", normalize_search_text(text))
    words = normalize_search_text(ORDINAL_SUFFIX_PATTERN.sub("", separated)).split()
    return tuple(word[:MAX_WORD_LENGTH] for word in words)


def build_search_names(*names: str) -> list[str]:
    return list(dict.fromkeys(" ".join(words) for name in names if (words := split_words(name))))


def list_significant_words(*names: str) -> list[str]:
    return list(dict.fromkeys(word for name in names for word in split_words(name) if word not in GENERIC_WORDS))


@lru_cache(maxsize=16384)
def build_sound_key(word: str) -> str:
    """Return the consonants of `word`, which Mohandessin, Mohandeseen and مهندسين share."""
    sounds = LATIN_DIGRAPH_PATTERN.sub(lambda match: LATIN_DIGRAPH_SOUNDS[match[0]], word).translate(SOUND_TRANSLATION)
    return REPEATED_LETTER_PATTERN.sub(r"\1", sounds.removesuffix("h") if word.endswith(("h", "ه")) else sounds)


def build_spelling_keys(word: str) -> set[str]:
    """Two words share a key when they sound alike or differ by one missing, added, changed or swapped letter."""
    if not word.isalpha():
        return {word}
    keys = {word}
    if len(word) >= MIN_TYPO_WORD_LENGTH:
        keys.update(word[:index] + word[index + 1 :] for index in range(len(word)))
    if len(sound_key := build_sound_key(word)) >= MIN_SOUND_KEY_LENGTH:
        keys.add(f"~{sound_key}")
    return keys


def calculate_similarity(first: str, second: str) -> float:
    """Return a value from 0 to 1. Equal sound keys raise it, also across scripts."""
    letter_similarity = SequenceMatcher(None, first, second).ratio()
    sound_key = build_sound_key(first)
    if sound_key != build_sound_key(second):
        return letter_similarity
    if len(sound_key) < MIN_DISTINCTIVE_SOUND_KEY_LENGTH:
        return min(1, letter_similarity + SHORT_SOUND_KEY_BONUS)
    return max((1 + letter_similarity) / 2, SAME_SOUND_SIMILARITY)
