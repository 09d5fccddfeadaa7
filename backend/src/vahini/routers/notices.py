from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentUser, Cursor
from vahini.schemas.base import Page
from vahini.schemas.notices import NoticesReadRequest, NoticeView, UnreadCountView
from vahini.services.notifications import notices
from vahini.services.rides import notice_views

router = APIRouter(prefix="/notices", tags=["notices"])


@router.get("")
async def list_notices(
    context: AppContext, user: CurrentUser, cursor: Cursor = None
) -> Page[NoticeView]:
    return await notice_views.list_notices(context, user, cursor)


@router.get("/unread-count")
async def count_unread_notices(context: AppContext, user: CurrentUser) -> UnreadCountView:
    return await notices.count_unread_notices(context, user)


@router.post("/read", status_code=204)
async def mark_notices_read(
    context: AppContext, user: CurrentUser, body: NoticesReadRequest
) -> None:
    await notices.mark_notices_read(context, user, body.until)
