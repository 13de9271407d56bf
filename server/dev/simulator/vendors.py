from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.vendors import select_simulated_vendor_ids
from sabat.fulfillment import vendor_steps
from sabat.fulfillment.deadlines import lock_current_order
from sabat.orders.enums import ActorRole, OrderStatus
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import Runtime
from sabat.vendors.models import Vendor

# How long an order stays in each status.
STATUS_DURATIONS = {
    OrderStatus.PLACED: timedelta(seconds=5),
    OrderStatus.ACCEPTED: timedelta(seconds=5),
    OrderStatus.PREPARING: timedelta(seconds=15),
}


async def advance_vendor_orders(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = select(Order.id).where(
        col(Order.closed_at).is_(None),
        col(Order.status).in_(STATUS_DURATIONS),
        col(Order.vendor_id).in_(select_simulated_vendor_ids()),
    )
    async with runtime.database.read() as session:
        order_ids = (await session.exec(statement)).all()
    for order_id in order_ids:
        async with runtime.database.begin() as session:
            order = await lock_current_order(session, order_id, now)
            if is_step_due(order, now):
                await take_vendor_step(session, order, now)


def is_step_due(order: Order, now: datetime) -> bool:
    if order.released_at is None or order.status not in STATUS_DURATIONS:
        return False
    return max(order.released_at, order.transitions[-1].created_at) + STATUS_DURATIONS[order.status] <= now


async def take_vendor_step(session: AsyncSession, order: Order, now: datetime) -> None:
    owner = Actor(ActorRole.VENDOR, (await session.get_one(Vendor, order.vendor_id)).owner_id)
    match order.status:
        case OrderStatus.PLACED:
            await vendor_steps.accept_order(session, order, order.preparation_minutes, owner, now)
        case OrderStatus.ACCEPTED:
            await vendor_steps.start_preparing(session, order, owner, now)
        case OrderStatus.PREPARING:
            await vendor_steps.mark_ready(session, order, owner, now)
