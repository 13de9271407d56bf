"""Reports and blocks. The domain that holds the content finds its author and calls these functions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.moderation.errors import OwnContentError
from sabat.moderation.models import Block, ContentReport, ReportTargetType
from sabat.moderation.schemas import ContentReportInput

REPORT_LIMIT = RateLimit("content_report", 30, timedelta(days=1))


@dataclass(frozen=True)
class Party:
    """A user or a vendor."""

    id: UUID
    name_ar: str
    name_en: str


async def report_content(
    session: AsyncSession,
    reporter_id: UUID,
    target_type: ReportTargetType,
    target_id: UUID,
    report: ContentReportInput,
    now: datetime,
) -> None:
    """Record a report. A second report of the same target by the same user replaces and reopens the first."""
    await lock_active_user(session, reporter_id)
    await consume_rate_limit(session, REPORT_LIMIT, reporter_id, now)
    values = report.model_dump() | {"resolved_at": None, "created_at": now}
    await session.exec(
        insert(ContentReport)
        .values(id=uuid4(), reporter_id=reporter_id, target_type=target_type, target_id=target_id, **values)
        .on_conflict_do_update(index_elements=["target_id", "reporter_id"], set_=values)
    )


async def add_block(session: AsyncSession, blocker_id: UUID, blocked: Party, now: datetime) -> None:
    if blocked.id == blocker_id:
        raise OwnContentError(f"Party {blocker_id} cannot block itself")
    names = {"name_ar": blocked.name_ar, "name_en": blocked.name_en}
    await session.exec(
        insert(Block)
        .values(id=uuid4(), blocker_id=blocker_id, blocked_id=blocked.id, created_at=now, **names)
        .on_conflict_do_nothing()
    )


async def remove_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.exec(delete(Block).where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id))


async def find_blocker_ids(session: AsyncSession, *party_ids: UUID) -> set[UUID]:
    """Return those of `party_ids` that block another of them."""
    is_between_parties = col(Block.blocker_id).in_(party_ids), col(Block.blocked_id).in_(party_ids)
    return set(await session.exec(select(Block.blocker_id).where(*is_between_parties)))


def build_not_blocked_condition(viewer_id: UUID, author_id_column: Any) -> ColumnElement[bool]:
    return ~select(Block.id).where(Block.blocker_id == viewer_id, Block.blocked_id == author_id_column).exists()
