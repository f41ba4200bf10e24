from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.notifications import push, service
from hereabouts.notifications.schemas import DuePushList, NotificationResponse, UnreadCount

router = APIRouter(prefix="/me", tags=["Notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[NotificationResponse]:
    return await service.list_notifications(session, user.id, page)


@router.get("/notifications/unread-count")
async def get_unread_count(session: DatabaseSession, user: CurrentUser) -> UnreadCount:
    return UnreadCount(unread_count=await service.count_unread_notifications(session, user.id))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: DatabaseSession, user: CurrentUser) -> None:
    await service.mark_notifications_read(session, user.id)
    await session.commit()


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    session: DatabaseSession, user: CurrentUser, notification_id: PathId
) -> None:
    await service.mark_notifications_read(session, user.id, notification_id)
    await session.commit()


@router.get("/pushes")
async def list_due_pushes(session: DatabaseSession, user: CurrentUser) -> DuePushList:
    """The pushes that `/me/stream` would send, for background fetch and polling."""
    pushes_by_user_id = await push.list_due_pushes(session, [user.id])
    return DuePushList(items=pushes_by_user_id.get(user.id, []))


@router.post("/pushes/{id}/acknowledgement", status_code=204)
async def acknowledge_push(
    session: DatabaseSession, user: CurrentUser, notification_id: PathId
) -> None:
    await push.acknowledge_push(session, user.id, notification_id)
    await session.commit()
