"""One-time sign-in codes."""

import secrets
from datetime import datetime, timedelta

from anyio import to_thread
from passlib.context import CryptContext
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.errors import CodeExpiredError, WrongCodeError
from sabat.accounts.models import SignInCode
from sabat.core.rate_limits import RateLimit, consume_rate_limit, release_rate_limit
from sabat.core.types import Locale
from sabat.integrations.sms import SmsMessage

CODE_LIFETIME = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 5

RESEND_LIMIT = RateLimit("code_resend", 1, timedelta(seconds=60))
PHONE_LIMIT = RateLimit("code_per_phone", 5, timedelta(hours=1))
# Egyptian carriers put many subscribers behind one NAT address.
IP_ADDRESS_LIMIT = RateLimit("code_per_ip_address", 1000, timedelta(hours=1))

# No round count protects a six-digit secret from an offline search; its lifetime and attempt limit do.
code_hasher = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=5000)


async def issue_code(session: AsyncSession, phone: str, ip_address: str, now: datetime) -> str:
    """Store and return a new code for `phone`, replacing the previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await to_thread.run_sync(code_hasher.hash, code)
    await consume_rate_limit(session, RESEND_LIMIT, phone, now)
    await consume_rate_limit(session, PHONE_LIMIT, phone, now)
    await consume_rate_limit(session, IP_ADDRESS_LIMIT, ip_address, now)
    await delete_code(session, phone)
    session.add(SignInCode(phone=phone, code_hash=code_hash, expires_at=now + CODE_LIFETIME))
    return code


async def withdraw_code(session: AsyncSession, phone: str) -> None:
    """Undo `issue_code` for a code that could not be sent, so that the user can retry at once."""
    await release_rate_limit(session, RESEND_LIMIT, phone)
    await release_rate_limit(session, PHONE_LIMIT, phone)
    await delete_code(session, phone)


async def redeem_code(session: AsyncSession, phone: str, code: str, now: datetime) -> None:
    """Consume the code. The caller must commit after `WrongCodeError`, which counts an attempt."""
    stored = await session.get(SignInCode, phone, with_for_update=True)
    if stored is None or stored.expires_at <= now or stored.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeExpiredError("phone has no valid code")
    if not await to_thread.run_sync(code_hasher.verify, code, stored.code_hash):
        stored.failed_attempt_count += 1
        raise WrongCodeError("code does not match", count=MAX_ATTEMPT_COUNT - stored.failed_attempt_count)
    await session.delete(stored)


async def delete_code(session: AsyncSession, phone: str) -> None:
    await session.exec(delete(SignInCode).where(col(SignInCode.phone) == phone))


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= now))


def build_code_message(phone: str, code: str, locale: Locale) -> SmsMessage:
    return SmsMessage(
        phone=phone,
        locale=locale,
        text_ar=f"كود الدخول لسَبَت: {code}. متقولوش لحد.",
        text_en=f"Your Sabat code is {code}. Do not share it.",
    )
