"""Subqueries for the records that belong to a user."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from sabat.orders.models import Order
from sabat.vendors.models import Vendor


def select_owned_vendor_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(Vendor.id).where(Vendor.owner_id == user_id)


def select_placed_order_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(Order.id).where(Order.customer_id == user_id)
