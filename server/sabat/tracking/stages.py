"""What an order waits for, as its customer sees it. `Order.status` alone does not say."""

from enum import StrEnum, auto

from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from sabat.orders.transitions import has_captain_taken_goods


class OrderStage(StrEnum):
    AWAITING_PAYMENT = auto()
    SCHEDULED = auto()
    AWAITING_VENDOR = auto()
    PREPARING = auto()
    AWAITING_CAPTAIN = auto()
    AWAITING_PICKUP = auto()
    SHOPPING = auto()
    AWAITING_RECEIPT_APPROVAL = auto()
    ON_THE_WAY = auto()
    # A dispute has freed the captain, and an admin will complete or cancel the order.
    UNDER_REVIEW = auto()
    DELIVERED = auto()
    CANCELLED = auto()


def get_stage(order: Order) -> OrderStage:
    if order.closed_at:
        return OrderStage(order.status)
    if order.card_due:
        return OrderStage.AWAITING_PAYMENT
    if order.released_at is None:
        return OrderStage.SCHEDULED
    if order.captain_id and not order.is_job_active:
        return OrderStage.UNDER_REVIEW
    if order.receipt_pending_since:
        return OrderStage.AWAITING_RECEIPT_APPROVAL
    return OrderStage.ON_THE_WAY if has_captain_taken_goods(order) else get_stage_before_pickup(order)


def get_stage_before_pickup(order: Order) -> OrderStage:
    if order.vendor_id and order.status is not OrderStatus.READY:
        return OrderStage.AWAITING_VENDOR if order.status is OrderStatus.PLACED else OrderStage.PREPARING
    if order.captain_id is None:
        return OrderStage.AWAITING_CAPTAIN
    return OrderStage.SHOPPING if order.status is OrderStatus.PREPARING else OrderStage.AWAITING_PICKUP
