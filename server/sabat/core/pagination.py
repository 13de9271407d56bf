"""Keyset pagination. A cursor is the encoded sort key of the last item of the previous page."""

import base64
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import MAXYEAR, MINYEAR, datetime
from decimal import Decimal
from typing import Annotated, Any, Protocol
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlmodel import col, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sabat.core.errors import InvalidInputError
from sabat.core.types import Schema

MAX_INTEGER = 2**31 - 1
MAX_DECIMAL_EXPONENT = 100
CREATION_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


class PageParams(Schema):
    """Subclass this to add filters: FastAPI reads only one query model per route."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


PageQuery = Annotated[PageParams, Query()]


class Page[Item](Schema):
    items: list[Item]
    next_cursor: str | None


class Timestamped(Protocol):
    id: UUID
    created_at: datetime


def encode_cursor(sort_key: tuple[Any, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def is_storable(value: object) -> bool:
    """Return whether PostgreSQL can compare `value` with a column of its type."""
    match value:
        case datetime():
            return MINYEAR < value.year < MAXYEAR
        case int():
            return abs(value) <= MAX_INTEGER
        case Decimal():
            return abs(value.adjusted()) <= MAX_DECIMAL_EXPONENT
        case str():
            return "\x00" not in value
        case _:
            return True


def decode_cursor[SortKey: tuple[Any, ...]](cursor: str, adapter: TypeAdapter[SortKey]) -> SortKey:
    with suppress(ValueError):
        sort_key = adapter.validate_json(base64.urlsafe_b64decode(cursor))
        if all(is_storable(value) for value in sort_key):
            return sort_key
    raise InvalidInputError("cursor is not a value of next_cursor from this endpoint")


def split_page[Row](
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], tuple[Any, ...]]
) -> tuple[Sequence[Row], str | None]:
    """Return the page's rows and the next cursor from the result of a query with `LIMIT limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))


async def fetch_newest_first[Model: Timestamped](
    session: AsyncSession, model: type[Model], statement: SelectOfScalar[Model], params: PageParams
) -> tuple[Sequence[Model], str | None]:
    """Return one page of `statement`, ordered by `created_at` descending, and the next cursor."""
    created_at, row_id = col(model.created_at), col(model.id)
    if params.cursor:
        statement = statement.where(tuple_(created_at, row_id) < decode_cursor(params.cursor, CREATION_KEY_ADAPTER))
    result = await session.exec(statement.order_by(created_at.desc(), row_id.desc()).limit(params.limit + 1))
    return split_page(result.all(), params.limit, lambda row: (row.created_at, row.id))
