from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text


class NotificationCategory(StrEnum):
    ORDERS = auto()
    PRESCRIPTIONS = auto()
    BOOKINGS = auto()
    LISTINGS = auto()
    WALLET = auto()
    WORK = auto()
    ACCOUNT = auto()


class NotificationTarget(StrEnum):
    """The kind of screen that a notification opens. `Notification.target_id` is the record on that screen."""

    ACCOUNT = auto()
    BOOKING = auto()
    CAPTAIN_EARNINGS = auto()
    CAPTAIN_JOB = auto()
    CHRONIC_MEDICINES = auto()
    INQUIRY = auto()
    ORDER = auto()
    PRESCRIPTION_REQUEST = auto()
    VENDOR_BOOKING = auto()
    VENDOR_ORDER = auto()
    VENDOR_PRESCRIPTION_REQUEST = auto()
    WALLET = auto()


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class Notification(SQLModel, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index("ix_notifications_push_pending", "created_at", postgresql_where=text("is_push_pending")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    category: NotificationCategory
    target: NotificationTarget
    target_id: UUID | None
    # The vendor that a staff notification concerns; the app switches to it before opening the target.
    vendor_id: UUID | None
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str
    is_read: bool = False
    is_push_pending: bool = True
    created_at: datetime


class MutedCategory(SQLModel, table=True):
    """Notifications of this category reach the user's inbox without an alert or a push."""

    __tablename__ = "muted_categories"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    category: NotificationCategory = Field(primary_key=True)


class DeviceToken(SQLModel, table=True):
    """The push address of a signed-in device. Revoking the login deletes it."""

    __tablename__ = "device_tokens"

    token: str = Field(primary_key=True)
    login_id: UUID = Field(foreign_key="logins.id", ondelete="CASCADE", index=True)
    platform: DevicePlatform


class QueuedSms(SQLModel, table=True):
    """An SMS that waits for the worker. The row is deleted once it is sent or abandoned."""

    __tablename__ = "queued_sms"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str
    text_ar: str
    text_en: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
