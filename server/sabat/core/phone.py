import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sabat.core.numbers import normalize_digits

PHONE_CHARACTERS_PATTERN = re.compile(r"[0-9+()\s.\-]+")
EGYPTIAN_MOBILE_PATTERN = re.compile(r"\+201[0125][0-9]{8}")


def normalize_phone(text: str) -> str:
    """Return an Egyptian mobile number in E.164 form."""
    invalid_phone_error = PydanticCustomError("invalid_phone", "Input should be an Egyptian mobile number")
    digits = normalize_digits(text)
    # phonenumbers would convert letters to their keypad digits.
    if not PHONE_CHARACTERS_PATTERN.fullmatch(digits):
        raise invalid_phone_error
    try:
        number = phonenumbers.parse(digits, "EG")
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if not EGYPTIAN_MOBILE_PATTERN.fullmatch(phone):
        raise invalid_phone_error
    return phone


Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]
