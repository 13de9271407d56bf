import asyncio

import pytest

from sabat.core.types import Locale
from sabat.notifications.models import QueuedSms
from sabat.notifications.sms_queue import enqueue_sms, send_queued_sms

pytestmark = pytest.mark.anyio


async def queue_sms(runtime, phone="+201001234567"):
    async with runtime.database.begin() as session:
        enqueue_sms(session, phone, "طلب جديد", "New order", runtime.clock.now())


async def test_sms_uses_the_recipients_language(factory, runtime, sms_sender):
    user = await factory.create_user(locale=Locale.EN)
    await queue_sms(runtime, user.phone)

    await send_queued_sms(runtime)

    assert [message.text for message in sms_sender.messages] == ["New order"]


async def test_sms_to_a_phone_without_an_account_is_arabic(runtime, sms_sender):
    await queue_sms(runtime)

    await send_queued_sms(runtime)

    assert [message.text for message in sms_sender.messages] == ["طلب جديد"]


async def test_concurrent_workers_send_one_sms(runtime, clock, sms_sender):
    await queue_sms(runtime)

    await asyncio.gather(send_queued_sms(runtime), send_queued_sms(runtime))
    clock.advance(minutes=2)
    await send_queued_sms(runtime)

    assert len(sms_sender.messages) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (60, 1)])
async def test_failed_sms_is_retried_after_a_minute(runtime, clock, sms_sender, elapsed_seconds, expected_count):
    await queue_sms(runtime)
    sms_sender.is_available = False
    await send_queued_sms(runtime)
    sms_sender.is_available = True

    clock.advance(seconds=elapsed_seconds)
    await send_queued_sms(runtime)

    assert len(sms_sender.messages) == expected_count


@pytest.mark.parametrize(("attempt_count", "expected_row_count"), [(4, 1), (5, 0)])
async def test_sms_is_abandoned_after_five_attempts(factory, runtime, sms_sender, attempt_count, expected_row_count):
    await queue_sms(runtime)
    sms_sender.is_available = False

    for _ in range(attempt_count):
        await send_queued_sms(runtime)
        runtime.clock.advance(minutes=1)

    assert len(await factory.fetch_all(QueuedSms)) == expected_row_count
