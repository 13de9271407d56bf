"""The one normalizer for stored search text and for queries."""

import re
import unicodedata

from sabat.core.numbers import normalize_digits

LETTER_TRANSLATION = str.maketrans(
    {
        "ٱ": "ا",
        "ى": "ي",
        "ی": "ي",
        "ة": "ه",
        "ک": "ك",
        "ء": None,
        "ـ": None,
        "'": None,
        "’": None,
        "ڤ": "ف",
        "پ": "ب",
        "چ": "ج",
    }
)
# A number is a word of its own, so that `500mg` and `500 mg` are equal.
WORD_PATTERN = re.compile(r"\d+|[^\W\d_]+")
LATIN_ARTICLES = frozenset({"al", "el"})
ARABIC_ARTICLE_PATTERN = re.compile(r"^ال(?=..)")


def normalize_search_text(text: str) -> str:
    """Fold case, digits, diacritics and Arabic letter variants, and remove punctuation and the definite article."""
    # NFKD splits أ, إ, آ, ؤ and ئ into a base letter and a combining mark.
    decomposed = unicodedata.normalize("NFKD", normalize_digits(text)).casefold()
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    words = WORD_PATTERN.findall(letters.translate(LETTER_TRANSLATION))
    return " ".join(ARABIC_ARTICLE_PATTERN.sub("", word) for word in words if word not in LATIN_ARTICLES)


def build_search_text(*names: str) -> str:
    """Return the value of a `search_text` column for a record with these names."""
    return normalize_search_text(" ".join(names))
