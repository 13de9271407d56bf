"""Reads numbers as people type them."""

import re
from decimal import Decimal
from typing import Any

from pydantic import BeforeValidator
from pydantic_core import PydanticCustomError

ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹"
DIRECTION_MARKS = "\u061c\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069"

DIGIT_TRANSLATION = str.maketrans(ARABIC_DIGITS + PERSIAN_DIGITS, "0123456789" * 2, DIRECTION_MARKS)
SEPARATOR_TRANSLATION = str.maketrans("٫،−", ".,-", "٬ \u00a0\u202f")

COMMA_GROUPED_PATTERN = re.compile(r"-?[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]+)?")
POINT_GROUPED_PATTERN = re.compile(r"-?[1-9][0-9]{0,2}(\.[0-9]{3})+,[0-9]+")
UNGROUPED_PATTERN = re.compile(r"-?([0-9]{1,20}[.,]?|[0-9]{0,20}[.,][0-9]{1,20})")


def normalize_digits(text: str) -> str:
    """Convert Arabic-Indic and Persian digits to ASCII and remove direction marks."""
    return text.translate(DIGIT_TRANSLATION)


def parse_decimal(text: str) -> Decimal:
    """Parse `12.5`, `12,5`, `١٢٫٥`, `1,250.75` or `1.250,75`. A comma before exactly three digits groups thousands."""
    cleaned = normalize_digits(text).strip().translate(SEPARATOR_TRANSLATION)
    if COMMA_GROUPED_PATTERN.fullmatch(cleaned):
        return Decimal(cleaned.replace(",", ""))
    if POINT_GROUPED_PATTERN.fullmatch(cleaned):
        return Decimal(cleaned.replace(".", "").replace(",", "."))
    if UNGROUPED_PATTERN.fullmatch(cleaned):
        return Decimal(cleaned.replace(",", "."))
    raise PydanticCustomError("invalid_number", "Input should be a decimal number")


def parse_typed_number(value: Any) -> Any:
    return parse_decimal(value) if isinstance(value, str) else value


# Annotate a numeric field with this, after its constraints, to accept the text of a form field.
TypedNumber = BeforeValidator(parse_typed_number, json_schema_input_type=str)
