from typing import Annotated

import biip
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from sabat.core.numbers import normalize_digits
from sabat.core.types import ShortText


def normalize_barcode(text: str) -> str:
    """Return the GTIN-14 of an EAN-8, EAN-13, UPC-A, GTIN-14 or GS1 DataMatrix value."""
    gtin = biip.parse(normalize_digits(text).strip().replace(" ", "")).gtin
    if gtin is None:
        raise PydanticCustomError("invalid_barcode", "Input should be a GTIN with a valid check digit")
    return gtin.as_gtin_14()


Barcode = Annotated[ShortText, AfterValidator(normalize_barcode)]
