import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import Header
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import ConflictError

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=8, max_length=100, pattern=r"^[\w\-]+$")]


class IdempotencyRecord(SQLModel, table=True):
    __tablename__ = "idempotency_records"

    user_id: UUID = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    resource_id: UUID
    created_at: datetime = Field(index=True)


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


@dataclass(frozen=True)
class IdempotencyClaim:
    resource_id: UUID
    is_replay: bool


async def claim_idempotency_key(
    session: AsyncSession, user_id: UUID, key: str, request: Any, now: datetime
) -> IdempotencyClaim:
    """Return the id for the record that `request` creates, and whether an earlier request already created it.

    A concurrent request with the same key blocks here until the first one commits or rolls back.
    """
    request_hash = hashlib.sha256(to_json(request)).hexdigest()
    resource_id = uuid4()
    inserted = await session.exec(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, request_hash=request_hash, resource_id=resource_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(col(IdempotencyRecord.key))
    )
    if inserted.first():
        return IdempotencyClaim(resource_id, is_replay=False)

    record = await session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"Idempotency-Key {key} was used with a different request")
    return IdempotencyClaim(record.resource_id, is_replay=True)


async def delete_expired_idempotency_records(session: AsyncSession, now: datetime) -> None:
    expired = col(IdempotencyRecord.created_at) < now - IDEMPOTENCY_KEY_LIFETIME
    await session.exec(delete(IdempotencyRecord).where(expired))
