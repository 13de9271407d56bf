from datetime import datetime
from uuid import UUID

from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.points.models import PointsReason


class PointsBalance(Schema):
    points: int
    value: Money


class PointsTransactionOut(Schema):
    id: UUID
    order_id: UUID
    delta: int
    reason: PointsReason
    created_at: datetime
