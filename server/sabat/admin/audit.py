from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.admin.models import AuditAction, AuditEntry
from sabat.admin.schemas import AuditEntryOut, AuditFilter
from sabat.core.pagination import Page, fetch_newest_first
from sabat.orders.enums import ActorRole
from sabat.orders.transitions import Actor


@dataclass(frozen=True)
class AdminContext:
    """One admin's transaction. The API and the command line each build it and pass it to the same functions."""

    session: AsyncSession
    admin_id: UUID
    now: datetime

    @property
    def actor(self) -> Actor:
        return Actor(ActorRole.ADMIN, self.admin_id)


def record_action(
    context: AdminContext,
    action: AuditAction,
    target_id: UUID,
    reason: str = "",
    *,
    entry_id: UUID | None = None,
    **details: object,
) -> AuditEntryOut:
    """Add the entry to the action's transaction. Details that are None are omitted."""
    entry = AuditEntry(
        id=entry_id or uuid4(),
        admin_id=context.admin_id,
        action=action,
        target_id=target_id,
        reason=reason,
        details={name: str(value) for name, value in details.items() if value is not None},
        created_at=context.now,
    )
    context.session.add(entry)
    return AuditEntryOut.model_validate(entry)


async def list_entries(context: AdminContext, params: AuditFilter) -> Page[AuditEntryOut]:
    statement = select(AuditEntry).filter_by(**params.model_dump(include={"admin_id", "target_id"}, exclude_none=True))
    entries, next_cursor = await fetch_newest_first(context.session, AuditEntry, statement, params)
    return Page(items=[AuditEntryOut.model_validate(entry) for entry in entries], next_cursor=next_cursor)
