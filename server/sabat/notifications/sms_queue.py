"""Sends SMS from the worker, so that no transaction waits for the gateway."""

from datetime import datetime, timedelta

import structlog
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.core.types import Locale
from sabat.integrations.sms import SmsDeliveryError, SmsMessage
from sabat.notifications.models import QueuedSms
from sabat.runtime import Runtime

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 5
RETRY_DELAY = timedelta(seconds=60)


def enqueue_sms(session: AsyncSession, phone: str, text_ar: str, text_en: str, now: datetime) -> None:
    session.add(QueuedSms(phone=phone, text_ar=text_ar, text_en=text_en, next_attempt_at=now))


async def send_queued_sms(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as session:
            sms = await claim_due_sms(session, runtime.clock.now())
            if sms is None:
                return
            locale = (await session.exec(select(col(User.locale)).where(User.phone == sms.phone))).first() or Locale.AR

        try:
            await runtime.sms_sender.send_sms(SmsMessage(sms.phone, locale, sms.text_ar, sms.text_en))
        except SmsDeliveryError as error:
            logger.warning("sms_delivery_failed", attempt_count=sms.attempt_count, reason=str(error))
            if sms.attempt_count < MAX_ATTEMPT_COUNT:
                continue

        async with runtime.database.begin() as session:
            await session.exec(delete(QueuedSms).where(col(QueuedSms.id) == sms.id))


async def claim_due_sms(session: AsyncSession, now: datetime) -> QueuedSms | None:
    """Postpone the next attempt of one due SMS, which hides it from other workers while this one sends it."""
    statement = select(QueuedSms).where(QueuedSms.next_attempt_at <= now).order_by(col(QueuedSms.next_attempt_at))
    sms = (await session.exec(statement.limit(1).with_for_update(skip_locked=True))).first()
    if sms:
        sms.attempt_count += 1
        sms.next_attempt_at = now + RETRY_DELAY
    return sms
