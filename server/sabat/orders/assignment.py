"""Gives an order its captain, and takes the captain off it."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.events import Topic, publish_event
from sabat.orders import messages
from sabat.orders.enums import ActorRole, OrderStatus, TransitionReason
from sabat.orders.errors import InvalidTransitionError
from sabat.orders.models import Order
from sabat.orders.service import notify_captain, notify_customer, publish_order_change
from sabat.orders.transitions import Actor, advance_order, has_captain_taken_goods, record_transition


async def assign_captain(session: AsyncSession, order: Order, captain_id: UUID, now: datetime) -> None:
    """The caller has locked the order and the captain, and checked that the captain is free."""
    if order.dispatch_at is None:
        raise InvalidTransitionError(f"Order {order.id} is not waiting for a captain")
    order.captain_id = captain_id
    order.is_job_active = True
    order.assigned_at = order.captain_seen_at = now
    order.dispatch_at = None
    if order.vendor_id is None:
        advance_order(order, OrderStatus.ACCEPTED, Actor(ActorRole.CAPTAIN, captain_id), now)
    await notify_customer(session, order, messages.CAPTAIN_ASSIGNED, now)
    await publish_order_change(session, order)


async def unassign_captain(session: AsyncSession, order: Order, actor: Actor, now: datetime) -> None:
    """Resume dispatch. A parcel or an errand returns to `placed`, because its captain had accepted it."""
    if order.captain_id is None or order.closed_at or has_captain_taken_goods(order):
        raise InvalidTransitionError(f"Order {order.id} has no captain who can leave it in status {order.status}")
    if actor.role is not ActorRole.CAPTAIN:
        await notify_captain(session, order, messages.JOB_WITHDRAWN, now)
    await publish_event(session, [order.captain_id], Topic.CAPTAIN)
    order.captain_id = order.assigned_at = order.captain_seen_at = None
    order.is_job_active = False
    order.dispatch_at = now
    if order.vendor_id is None:
        record_transition(order, OrderStatus.PLACED, actor, now, TransitionReason.CAPTAIN_UNASSIGNED)
    await notify_customer(session, order, messages.CAPTAIN_UNASSIGNED, now)
    await publish_order_change(session, order)
