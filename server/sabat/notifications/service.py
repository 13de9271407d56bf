from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Self
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.events import Topic, publish_event
from sabat.notifications.models import Notification, NotificationCategory, NotificationTarget


@dataclass(frozen=True)
class NotificationMessage:
    """A notification in both languages. Each domain declares its own in `messages.py`."""

    category: NotificationCategory
    target: NotificationTarget
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str

    def format(self, **values: object) -> Self:
        return replace(
            self,
            title_ar=self.title_ar.format(**values),
            title_en=self.title_en.format(**values),
            body_ar=self.body_ar.format(**values),
            body_en=self.body_en.format(**values),
        )


async def notify_users(
    session: AsyncSession,
    user_ids: Sequence[UUID],
    message: NotificationMessage,
    now: datetime,
    *,
    target_id: UUID | None = None,
    vendor_id: UUID | None = None,
) -> None:
    session.add_all(
        Notification(user_id=user_id, target_id=target_id, vendor_id=vendor_id, created_at=now, **vars(message))
        for user_id in user_ids
    )
    await publish_event(session, user_ids, Topic.NOTIFICATIONS)
