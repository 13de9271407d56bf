from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from sabat.core.money import MoneyInput
from sabat.core.phone import Phone
from sabat.core.types import Name


@pytest.mark.parametrize(
    "text",
    ["01001234567", "1001234567", "+20 100 123-4567", "00201001234567", "۰۱۰۰۱۲۳۴۵۶۷", "\u202a+201001234567\u202c"],
)
def test_phone_is_normalized_to_e164(text):
    assert TypeAdapter(Phone).validate_python(text) == "+201001234567"


@pytest.mark.parametrize("text", ["", "0223456789", "01301234567", "+966501234567", "0100FLOWERS", "0100123456"])
def test_phone_that_is_not_an_egyptian_mobile_is_rejected(text):
    with pytest.raises(ValidationError, match="invalid_phone"):
        TypeAdapter(Phone).validate_python(text)


@pytest.mark.parametrize("text", ["1250.5", "1250,50", "1,250.50", "1.250,5", "١٢٥٠٫٥", "١٬٢٥٠٫٥٠", " 1 250.5 "])
def test_amount_is_read_as_people_type_it(text):
    assert TypeAdapter(MoneyInput).validate_python(text) == Decimal("1250.50")


@pytest.mark.parametrize("text", ["", "NaN", "1e3", "0", "-5", "1.234", "1,2,3", "9" * 20])
def test_invalid_amount_is_rejected(text):
    with pytest.raises(ValidationError):
        TypeAdapter(MoneyInput).validate_python(text)


@pytest.mark.parametrize("text", ["", "   ", "a\x00b", "\ud800", "a" * 121])
def test_name_that_is_blank_too_long_or_not_storable_is_rejected(text):
    with pytest.raises(ValidationError):
        TypeAdapter(Name).validate_python(text)
