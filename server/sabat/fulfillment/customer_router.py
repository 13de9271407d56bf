from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser
from sabat.errands import receipts
from sabat.errands.schemas import ReceiptDecision
from sabat.fulfillment import closing, disputes
from sabat.fulfillment.deadlines import lock_current_order
from sabat.fulfillment.schemas import CustomerCancellation, ProblemReport
from sabat.orders.enums import ActorRole, OrderType, TransitionReason
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import Now, Session

router = APIRouter(prefix="/orders/{order_id}")


async def lock_own_order(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> Order:
    return await lock_current_order(session, order_id, now, Order.customer_id == user.id)


OwnOrder = Annotated[Order, Depends(lock_own_order)]


@router.post("/cancel", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_order(body: CustomerCancellation, order: OwnOrder, session: Session, now: Now) -> None:
    customer, reason = Actor(ActorRole.CUSTOMER, order.customer_id), TransitionReason.CUSTOMER_CANCELLED
    await closing.cancel_order(session, order, customer, reason, now, refund_to_wallet=body.refund_to_wallet)


@router.post("/problem", status_code=status.HTTP_204_NO_CONTENT)
async def report_order_problem(body: ProblemReport, order: OwnOrder, session: Session, now: Now) -> None:
    customer = Actor(ActorRole.CUSTOMER, order.customer_id)
    await disputes.report_problem(session, order, customer, body.reason, body.description, now)


@router.post("/receipt/decision", status_code=status.HTTP_204_NO_CONTENT)
async def decide_receipt(order_id: UUID, body: ReceiptDecision, user: CurrentUser, session: Session, now: Now) -> None:
    order = await lock_current_order(
        session, order_id, now, Order.customer_id == user.id, Order.type == OrderType.ERRAND
    )
    await receipts.decide_receipt(session, order, body, now)
