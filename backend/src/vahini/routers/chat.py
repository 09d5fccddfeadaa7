from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentParticipant, CurrentUser
from vahini.schemas.chat import ChatMessageRequest, ChatMessageView
from vahini.services.rides import chat

router = APIRouter(prefix="/rides/{ride_id}/messages", tags=["chat"])


@router.get("")
async def list_chat_messages(
    context: AppContext, user: CurrentUser, ride_id: UUID
) -> list[ChatMessageView]:
    """Oldest first. Once the ride has ended, only operations gets any."""
    return await chat.list_messages(context, user, ride_id)


@router.post("")
async def send_chat_message(
    context: AppContext, user: CurrentParticipant, ride_id: UUID, body: ChatMessageRequest
) -> ChatMessageView:
    return await chat.send_chat_message(context, user, ride_id, body)
