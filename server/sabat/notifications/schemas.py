from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from sabat.core.types import Schema, Text
from sabat.notifications.models import DevicePlatform, NotificationCategory, NotificationTarget

# `WORK` and `ACCOUNT` cannot be muted: other people wait for the user to act on them.
type OptionalCategory = Literal[
    NotificationCategory.ORDERS,
    NotificationCategory.PRESCRIPTIONS,
    NotificationCategory.BOOKINGS,
    NotificationCategory.LISTINGS,
    NotificationCategory.WALLET,
]


class NotificationOut(Schema):
    id: UUID
    category: NotificationCategory
    target: NotificationTarget
    target_id: UUID | None
    vendor_id: UUID | None
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str
    is_read: bool
    created_at: datetime


class InboxSummary(Schema):
    """`alerts` holds the newest unread notifications that are recent and not muted."""

    unread_count: int
    alerts: list[NotificationOut]


class NotificationPreferences(Schema):
    muted_categories: list[NotificationCategory]


class NotificationPreferenceUpdate(Schema):
    category: OptionalCategory
    is_muted: bool


class DeviceTokenInput(Schema):
    token: Annotated[Text, StringConstraints(min_length=1, max_length=512)]
    platform: DevicePlatform
