"""Finds users, and manages the admin role."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import get_or_create_user
from sabat.admin.audit import AdminContext, record_action
from sabat.admin.errors import OwnRoleNotRevocableError
from sabat.admin.models import AuditAction
from sabat.admin.schemas import AdminUser, AuditEntryOut
from sabat.core.errors import ForbiddenError, NotFoundError
from sabat.core.types import Locale


async def fetch_users(session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, AdminUser]:
    users = await session.exec(select(User).where(col(User.id).in_(list(user_ids))))
    return {user.id: AdminUser.model_validate(user) for user in users}


async def find_user(context: AdminContext, phone: str) -> AdminUser:
    user = (await context.session.exec(select(User).where(User.phone == phone))).first()
    if user is None:
        raise NotFoundError("No user has this phone")
    return AdminUser.model_validate(user)


async def list_admins(session: AsyncSession) -> list[AdminUser]:
    admins = await session.exec(select(User).where(col(User.is_admin)).order_by(col(User.phone)))
    return [AdminUser.model_validate(admin) for admin in admins]


async def create_first_admin(session: AsyncSession, phone: str, now: datetime) -> AuditEntryOut:
    if await list_admins(session):
        raise ForbiddenError("An admin already exists, and only an admin can add another")
    user = await get_or_create_user(session, phone, Locale.AR, now)
    return await grant_role(AdminContext(session, user.id, now), phone)


async def grant_role(context: AdminContext, phone: str) -> AuditEntryOut:
    """A phone without an account gets one, which its holder enters by signing in."""
    user = await get_or_create_user(context.session, phone, Locale.AR, context.now)
    user.is_admin = True
    return record_action(context, AuditAction.GRANT_ADMIN, user.id)


async def revoke_role(context: AdminContext, user_id: UUID) -> AuditEntryOut:
    if user_id == context.admin_id:
        raise OwnRoleNotRevocableError(f"user_id must be another admin, got the acting admin {user_id}")
    user = await context.session.get(User, user_id)
    if user is None or not user.is_admin:
        raise NotFoundError(f"Admin {user_id} not found")
    user.is_admin = False
    return record_action(context, AuditAction.REVOKE_ADMIN, user_id)
