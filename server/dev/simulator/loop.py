"""Plays the demo vendors and captains through the real services, so that one person can see every flow."""

import asyncio

import structlog

from dev.simulator.bookings import confirm_bookings
from dev.simulator.captains import operate_captains
from dev.simulator.listings import answer_inquiries
from dev.simulator.pharmacy import send_pharmacy_offers
from dev.simulator.vendors import advance_vendor_orders
from sabat.runtime import Runtime

STEP_INTERVAL_SECONDS = 2
STEPS = (advance_vendor_orders, operate_captains, confirm_bookings, send_pharmacy_offers, answer_inquiries)

logger = structlog.get_logger()


async def run_simulator(runtime: Runtime) -> None:
    while True:
        for step in STEPS:
            try:
                await step(runtime)
            except Exception:
                # An exception would cancel the task group, and the dev server with it.
                logger.exception("simulator_step_failed", step=step.__name__)
        await asyncio.sleep(STEP_INTERVAL_SECONDS)
