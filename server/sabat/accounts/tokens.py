"""Signed tokens. Expiry is checked against `Clock`, not against the system time that PyJWT reads."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any, Literal
from uuid import UUID

import jwt

from sabat.accounts.models import Login
from sabat.accounts.schemas import TokenPair
from sabat.core.errors import UnauthorizedError
from sabat.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 20_000

type TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    login_id: UUID
    generation: int
    expiry_timestamp: int


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)


def create_token_pair(settings: Settings, login: Login, now: datetime) -> TokenPair:
    return TokenPair(
        user_id=login.user_id,
        access_token=encode_token(settings, login, "access", now + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(settings, login, "refresh", login.rotated_at + REFRESH_TOKEN_LIFETIME),
    )


def encode_token(settings: Settings, login: Login, kind: TokenKind, expires_at: datetime) -> str:
    claims: dict[str, Any] = {
        "sub": str(login.user_id),
        "sid": str(login.id),
        "generation": login.generation,
        "aud": kind,
        "exp": expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key.get_secret_value()), ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret: str, token: str, kind: TokenKind) -> TokenClaims:
    """Check the signature and the kind, which never change for a token. An invalid token is not cached."""
    try:
        claims = jwt.decode(token, load_signing_key(secret), [ALGORITHM], audience=kind, options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["generation"], claims["exp"])


def decode_token(settings: Settings, token: str, kind: TokenKind, now: datetime) -> TokenClaims:
    claims = verify_token(settings.secret_key.get_secret_value(), token, kind)
    if claims.expiry_timestamp <= now.timestamp():
        raise UnauthorizedError(f"The {kind} token has expired")
    return claims
