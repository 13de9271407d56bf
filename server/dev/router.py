import re
from datetime import timedelta

from fastapi import APIRouter
from pydantic import BaseModel, Field

from dev.clock import AdjustableClock
from dev.senders import FakeSmsSender
from sabat.accounts.schemas import CodeRequest, TokenPair
from sabat.accounts.service import create_login, get_or_create_user
from sabat.accounts.tokens import create_token_pair
from sabat.core.phone import Phone
from sabat.core.types import Locale
from sabat.runtime import AppRuntime, Now, Session
from sabat.worker import run_jobs_once

CODE_PATTERN = re.compile(r"code is ([0-9]{6})")


class SentSms(BaseModel):
    text: str
    code: str | None


class SentSmsList(BaseModel):
    items: list[SentSms]


class ClockAdvance(BaseModel):
    seconds: float = Field(ge=0, le=10 * 365 * 24 * 3600)


def create_dev_router(clock: AdjustableClock, sms_sender: FakeSmsSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sms-messages")
    async def list_sms_messages(phone: Phone) -> SentSmsList:
        items = []
        for message in reversed(sms_sender.messages):
            if message.phone == phone:
                match = CODE_PATTERN.search(message.text_en)
                items.append(SentSms(text=message.text, code=match[1] if match else None))
        return SentSmsList(items=items)

    @router.post("/logins")
    async def create_test_login(body: CodeRequest, session: Session, runtime: AppRuntime, now: Now) -> TokenPair:
        """Sign in without a code."""
        user = await get_or_create_user(session, body.phone, Locale.EN, now)
        user.name = user.name or "Test User"
        return create_token_pair(runtime.settings, create_login(session, user, now), now)

    @router.post("/clock/advance")
    async def advance_clock(body: ClockAdvance, runtime: AppRuntime) -> dict[str, str]:
        """Move the clock and run every job, so that the effects are visible when the response arrives."""
        clock.advance(timedelta(seconds=body.seconds))
        await run_jobs_once(runtime)
        return {"now": clock.now().isoformat()}

    return router
