"""The fake gateway's hosted payment page."""

import asyncio
from typing import Annotated, Literal
from urllib.parse import urlsplit
from uuid import UUID

import httpx
from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import HTMLResponse

from dev.card_gateway import FakeCardGateway, WebhookRequest
from sabat.core.errors import NotFoundError
from sabat.integrations.card_gateway import GatewayStatus

LATE_EVENT_DELAY_SECONDS = 20

type Outcome = Literal["approve", "decline", "timeout", "late", "twice", "out_of_order"]

OUTCOME_LABELS: dict[Outcome, str] = {
    "approve": "Approve",
    "decline": "Decline",
    "timeout": "Time out",
    "late": f"Approve, send the event after {LATE_EVENT_DELAY_SECONDS} s",
    "twice": "Approve, send the event twice",
    "out_of_order": "Approve, then send an earlier decline",
}

PAGE_TEMPLATE = """<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><title>Test card gateway</title>
<style>
  body {{ font: 16px system-ui; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }}
  button {{ display: block; width: 100%; margin: .5rem 0; padding: .8rem; font: inherit }}
</style>
<h1>Test card gateway</h1>{content}</html>"""


def create_card_page_router(gateway: FakeCardGateway) -> APIRouter:
    router = APIRouter(prefix="/dev/card-payments", include_in_schema=False)

    @router.get("/{payment_id}")
    async def show_payment_page(payment_id: UUID) -> HTMLResponse:
        if payment_id not in gateway.charges:
            raise NotFoundError(f"Charge {payment_id} not found")
        buttons = "".join(
            f'<button name="outcome" value="{key}">{label}</button>' for key, label in OUTCOME_LABELS.items()
        )
        content = f'<p>Pay EGP {gateway.charges[payment_id].amount}</p><form method="post">{buttons}</form>'
        return HTMLResponse(PAGE_TEMPLATE.format(content=content))

    @router.post("/{payment_id}")
    async def submit_payment_page(
        payment_id: UUID, outcome: Annotated[Outcome, Form()], request: Request, background_tasks: BackgroundTasks
    ) -> HTMLResponse:
        delay_seconds = LATE_EVENT_DELAY_SECONDS if outcome == "late" else 0
        background_tasks.add_task(send_webhooks, request, apply_outcome(gateway, payment_id, outcome), delay_seconds)
        # In the browser preview this page is a popup; on a phone it redirects to the app.
        return_url = urlsplit(gateway.charges[payment_id].return_url).path
        script = f"<script>window.opener ? window.close() : location.replace('{return_url}')</script>"
        return HTMLResponse(PAGE_TEMPLATE.format(content=f'<a href="{return_url}">Return to Sabat</a>{script}'))

    return router


def apply_outcome(gateway: FakeCardGateway, payment_id: UUID, outcome: Outcome) -> list[WebhookRequest]:
    if outcome == "timeout":
        gateway.charges[payment_id].is_timing_out = True
        return []
    decline = gateway.complete_payment(payment_id, GatewayStatus.DECLINED)
    if outcome == "decline":
        return [decline]
    approval = gateway.complete_payment(payment_id, GatewayStatus.APPROVED)
    return {"twice": [approval, approval], "out_of_order": [approval, decline]}.get(outcome, [approval])


async def send_webhooks(request: Request, webhooks: list[WebhookRequest], delay_seconds: float) -> None:
    await asyncio.sleep(delay_seconds)
    async with httpx.AsyncClient(transport=httpx.ASGITransport(request.app), base_url=str(request.base_url)) as client:
        for webhook in webhooks:
            await client.post("/payments/webhook", content=webhook.body, headers=webhook.headers)
