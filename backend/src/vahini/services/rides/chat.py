from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.errors import LimitReachedError
from vahini.models.account import User
from vahini.models.message import ChatMessage
from vahini.schemas.chat import ChatMessageRequest, ChatMessageView
from vahini.schemas.events import ChatMessageEvent
from vahini.services.common.context import Context
from vahini.services.rides.access import get_visible_ride
from vahini.services.rides.locking import lock_own_ride
from vahini.services.rides.state import check_matched_and_active, publish_to_participants

MAX_MESSAGES_PER_SENDER = 200


async def list_messages(context: Context, user: User, ride_id: UUID) -> list[ChatMessageView]:
    """Chat often holds an address, so it ends with the ride for both participants."""
    async with context.begin_transaction() as session:
        ride = await get_visible_ride(session, user, ride_id)
        if not ride.is_active and user.role is not Role.OPS:
            return []
        messages = await _load_messages(session, ride_id)
    return [ChatMessageView.model_validate(message) for message in messages]


async def send_chat_message(
    context: Context, sender: User, ride_id: UUID, request: ChatMessageRequest
) -> ChatMessageView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, sender, ride_id)
        check_matched_and_active(ride)
        messages = await _load_messages(session, ride_id)
        for message in messages:
            if message.request_id == request.request_id:
                return ChatMessageView.model_validate(message)
        sent_count = sum(message.sender_id == sender.id for message in messages)
        if sent_count >= MAX_MESSAGES_PER_SENDER:
            raise LimitReachedError(
                "sender has too many messages in this ride", limit=MAX_MESSAGES_PER_SENDER
            )

        message = ChatMessage(
            id=uuid4(),
            ride_id=ride_id,
            sequence_number=len(messages),
            sender_id=sender.id,
            at=context.get_now(),
            **dict(request),
        )
        session.add(message)
        publish_to_participants(session, ride, ChatMessageEvent.model_validate(message))
        return ChatMessageView.model_validate(message)


async def _load_messages(session: AsyncSession, ride_id: UUID) -> Sequence[ChatMessage]:
    query = select(ChatMessage).where(ChatMessage.ride_id == ride_id)
    return (await session.scalars(query.order_by(ChatMessage.sequence_number))).all()
