"""Operations accounts. Only the command line calls this."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.database import begin_standalone_transaction
from vahini.domain.enums import Role
from vahini.errors import AlreadyRegisteredError, NotFoundError
from vahini.models.account import User
from vahini.services.accounts.profiles import find_user_by_phone
from vahini.services.operations.deletion import deactivate_account


async def create_operator(database_url: str, phone: str, name: str, now: datetime) -> None:
    async with begin_standalone_transaction(database_url) as session:
        user = await find_user_by_phone(session, phone)
        if user is not None:
            raise AlreadyRegisteredError(f"{phone} already has an account with role={user.role}")
        session.add(User(phone=phone, name=name, role=Role.OPS, created_at=now))


async def get_operator_by_phone(session: AsyncSession, phone: str) -> User:
    user = await find_user_by_phone(session, phone)
    if user is None or user.role is not Role.OPS:
        raise NotFoundError(f"{phone} has no account with role=ops")
    return user


async def delete_operator(database_url: str, phone: str, now: datetime) -> None:
    async with begin_standalone_transaction(database_url) as session:
        user = await get_operator_by_phone(session, phone)
        await deactivate_account(session, user, now)
