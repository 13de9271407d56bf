from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sabat.core.numbers import normalize_digits
from sabat.core.phone import Phone
from sabat.core.types import Schema, ShortText


class CodeRequest(Schema):
    phone: Phone


class CodeRequestResult(Schema):
    phone: str
    resend_after_seconds: int


class CodeVerification(Schema):
    phone: Phone
    code: Annotated[ShortText, AfterValidator(normalize_digits)]


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=1000)


class TokenPair(Schema):
    user_id: UUID
    access_token: str
    refresh_token: str
