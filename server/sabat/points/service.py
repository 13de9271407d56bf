from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_user
from sabat.core.events import Topic, publish_event
from sabat.orders.models import Order
from sabat.points.models import PointsReason, PointsTransaction


async def add_points(session: AsyncSession, order: Order, delta: int, reason: PointsReason, now: datetime) -> None:
    """Change the customer's points. This locks the user, so call it before any ledger transaction."""
    if delta == 0:
        return
    customer = await lock_user(session, order.customer_id)
    customer.points += delta
    session.add(PointsTransaction(user_id=customer.id, order_id=order.id, delta=delta, reason=reason, created_at=now))
    await publish_event(session, [customer.id], Topic.POINTS, Topic.ACCOUNT)
