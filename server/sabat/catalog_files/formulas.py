"""A spreadsheet runs CSV text that starts like a formula, unless an apostrophe comes first."""

import re

FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
