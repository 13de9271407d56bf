from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser
from sabat.core.errors import NotFoundError
from sabat.fulfillment import vendor_steps
from sabat.fulfillment.deadlines import lock_current_order
from sabat.fulfillment.schemas import LineReduction, OrderAcceptance, VendorCancellation
from sabat.orders.enums import ActorRole
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor

router = APIRouter(prefix="/staff/vendors/{vendor_id}/orders/{order_id}")


async def lock_vendor_order(order_id: UUID, vendor: StaffVendor, session: Session, now: Now) -> Order:
    order = await lock_current_order(session, order_id, now, Order.vendor_id == vendor.id)
    if order.released_at is None:
        raise NotFoundError(f"Order {order_id} not found")
    return order


async def provide_staff_actor(user: CurrentUser) -> Actor:
    return Actor(ActorRole.VENDOR, user.id)


VendorOrder = Annotated[Order, Depends(lock_vendor_order)]
Staff = Annotated[Actor, Depends(provide_staff_actor)]


@router.post("/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_order(body: OrderAcceptance, order: VendorOrder, staff: Staff, session: Session, now: Now) -> None:
    await vendor_steps.accept_order(session, order, body.preparation_minutes, staff, now)


@router.post("/prepare", status_code=status.HTTP_204_NO_CONTENT)
async def start_preparing_order(order: VendorOrder, staff: Staff, session: Session, now: Now) -> None:
    await vendor_steps.start_preparing(session, order, staff, now)


@router.post("/ready", status_code=status.HTTP_204_NO_CONTENT)
async def mark_order_ready(order: VendorOrder, staff: Staff, session: Session, now: Now) -> None:
    await vendor_steps.mark_ready(session, order, staff, now)


@router.post("/cancel", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_vendor_order(
    body: VendorCancellation, order: VendorOrder, staff: Staff, session: Session, now: Now
) -> None:
    """Reject a new order, or cancel an accepted one before pickup."""
    await vendor_steps.cancel_as_vendor(session, order, body.reason, staff, now)


@router.patch("/lines/{line_id}", status_code=status.HTTP_204_NO_CONTENT)
async def reduce_order_line(
    line_id: UUID, body: LineReduction, order: VendorOrder, staff: Staff, session: Session, now: Now
) -> None:
    await vendor_steps.reduce_line(session, order, line_id, body.quantity, staff, now)
