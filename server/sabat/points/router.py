from fastapi import APIRouter
from sqlmodel import select

from sabat.accounts.dependencies import CurrentUser
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery, fetch_newest_first
from sabat.orders.pricing import POINT_VALUE
from sabat.points.models import PointsTransaction
from sabat.points.schemas import PointsBalance, PointsTransactionOut
from sabat.runtime import Session

router = APIRouter(prefix="/points", tags=[Topic.POINTS])


@router.get("")
async def get_points_balance(user: CurrentUser) -> PointsBalance:
    return PointsBalance(points=user.points, value=user.points * POINT_VALUE)


@router.get("/transactions")
async def list_points_transactions(
    params: PageQuery, user: CurrentUser, session: Session
) -> Page[PointsTransactionOut]:
    statement = select(PointsTransaction).where(PointsTransaction.user_id == user.id)
    transactions, next_cursor = await fetch_newest_first(session, PointsTransaction, statement, params)
    return Page(items=[PointsTransactionOut.model_validate(row) for row in transactions], next_cursor=next_cursor)
