from uuid import UUID

from fastapi import APIRouter, status

from sabat.accounts.dependencies import AccessToken, CurrentUser
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery
from sabat.notifications import inbox, preferences, push, socket_router
from sabat.notifications.schemas import (
    DeviceTokenInput,
    InboxSummary,
    NotificationOut,
    NotificationPreferences,
    NotificationPreferenceUpdate,
)
from sabat.runtime import Now, Session

router = APIRouter(tags=[Topic.NOTIFICATIONS])
router.include_router(socket_router.router)


@router.get("/notifications")
async def list_notifications(params: PageQuery, user: CurrentUser, session: Session) -> Page[NotificationOut]:
    return await inbox.list_notifications(session, user.id, params)


@router.get("/notifications/summary")
async def get_inbox_summary(user: CurrentUser, session: Session, now: Now) -> InboxSummary:
    return await inbox.build_summary(session, user.id, now)


@router.post("/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_notifications_read(user: CurrentUser, session: Session) -> None:
    await inbox.mark_all_read(session, user.id)


@router.post("/notifications/{notification_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notification_read(notification_id: UUID, user: CurrentUser, session: Session) -> None:
    await inbox.mark_read(session, user.id, notification_id)


@router.get("/notifications/preferences")
async def get_notification_preferences(user: CurrentUser, session: Session) -> NotificationPreferences:
    return NotificationPreferences(muted_categories=await preferences.list_muted_categories(session, user.id))


@router.patch("/notifications/preferences", status_code=status.HTTP_204_NO_CONTENT)
async def update_notification_preference(
    body: NotificationPreferenceUpdate, user: CurrentUser, session: Session
) -> None:
    await preferences.set_category_muted(session, user.id, body.category, is_muted=body.is_muted)


@router.put("/notifications/device-token", status_code=status.HTTP_204_NO_CONTENT)
async def register_device_token(
    body: DeviceTokenInput, _user: CurrentUser, claims: AccessToken, session: Session
) -> None:
    await push.save_device_token(session, claims.login_id, body.token, body.platform)
