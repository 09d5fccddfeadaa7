from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.errors import AlreadyRegisteredError
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.schemas.accounts import RegistrationRequest, UserView
from vahini.services.context import Context


async def register_user(context: Context, phone: str, request: RegistrationRequest) -> UserView:
    """Create the number's user. Repeating the same request returns her again."""
    async with context.begin_transaction() as session:
        await session.execute(
            insert(User)
            .values(phone=phone, name=request.name, role=request.role, created_at=context.get_now())
            .on_conflict_do_nothing()
        )
        user = await find_user_by_phone(session, phone)
        if user is None or (user.name, user.role) != (request.name, request.role):
            raise AlreadyRegisteredError("phone is registered with another name or role")
        return UserView.model_validate(user)


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    result = await session.scalars(select(User).where(User.phone == phone, USER_IS_NOT_DELETED))
    return result.one_or_none()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
