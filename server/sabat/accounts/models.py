from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from sabat.core.types import Locale


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("points >= 0", name="points_not_negative"),
        CheckConstraint("deleted = (phone IS NULL)", name="phone_erased_on_deletion"),
        Index("ix_users_admin", "phone", postgresql_where=text("is_admin")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str | None = Field(unique=True)
    name: str = ""
    locale: Locale = Locale.AR
    is_admin: bool = False
    points: int = 0
    deleted: bool = False
    created_at: datetime

    @property
    def first_name(self) -> str:
        return self.name.partition(" ")[0]


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_codes"

    phone: str = Field(primary_key=True)
    code_hash: str
    failed_attempt_count: int = 0
    expires_at: datetime


class Login(SQLModel, table=True):
    """One signed-in device. `generation` counts the rotations of its refresh token."""

    __tablename__ = "logins"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    generation: int = 0
    rotated_at: datetime
