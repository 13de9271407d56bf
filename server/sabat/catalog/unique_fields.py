from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import AppError


async def flush_unique(session: AsyncSession, duplicate_error: AppError) -> None:
    """Write pending changes, and raise `duplicate_error` if they violate a unique constraint."""
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise duplicate_error from error
        raise
