from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement
from sqlmodel import col, select

from sabat.fulfillment.deadlines import apply_overdue_deadlines
from sabat.orders.enums import DeadlineKind
from sabat.orders.models import Order
from sabat.payments.gateway_calls import check_order_card_payments
from sabat.runtime import Job, Runtime

logger = structlog.get_logger()


async def enforce_order_deadlines(runtime: Runtime) -> None:
    await enforce_deadlines(runtime, col(Order.deadline_kind) != DeadlineKind.PAYMENT)


async def cancel_unpaid_orders(runtime: Runtime) -> None:
    """A job of its own, so that a slow gateway delays no other deadline."""
    await enforce_deadlines(runtime, col(Order.deadline_kind) == DeadlineKind.PAYMENT)


async def enforce_deadlines(runtime: Runtime, condition: ColumnElement[bool]) -> None:
    now = runtime.clock.now()
    async with runtime.database.read() as session:
        statement = select(Order.id, col(Order.deadline_kind)).where(col(Order.deadline_at) <= now, condition)
        overdue_orders = (await session.exec(statement.order_by(col(Order.deadline_at)))).all()
    for order_id, deadline_kind in overdue_orders:
        try:
            if deadline_kind is DeadlineKind.PAYMENT:
                await check_order_card_payments(runtime, order_id)
            await enforce_deadline(runtime, order_id)
        except Exception:
            # One failing order must not block the orders after it.
            logger.exception("order_deadline_failed", order_id=str(order_id))


async def enforce_deadline(runtime: Runtime, order_id: UUID) -> None:
    async with runtime.database.begin() as session:
        order = await session.get(Order, order_id, with_for_update={"key_share": True, "skip_locked": True})
        if order:
            await apply_overdue_deadlines(session, order, runtime.clock.now())


JOBS = [Job(cancel_unpaid_orders, timedelta(seconds=5)), Job(enforce_order_deadlines, timedelta(seconds=2))]
