"""The accounts that every dev database has."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import delete

from dev.accounts import SELFIE_PATH, create_account, waive_selfie
from vahini.domain.enums import RideType, Role
from vahini.models.account import AuthSession, User
from vahini.services.accounts.profiles import find_user_by_phone
from vahini.services.common.context import Context


@dataclass(frozen=True)
class SeedAccount:
    role: Role
    name: str
    phone: str
    ride_type: RideType = RideType.MINI
    selfie_path: Path = SELFIE_PATH


TEST_ACCOUNTS = [
    SeedAccount(Role.PASSENGER, "Ananya Rao", "+919000000001"),
    SeedAccount(Role.DRIVER, "Kavitha Reddy", "+919000000002"),
    SeedAccount(Role.OPS, "Test Operations", "+919000000003"),
]


async def find_or_create_user(context: Context, account: SeedAccount) -> User:
    async with context.begin_transaction() as session:
        user = await find_user_by_phone(session, account.phone)
    if user is not None:
        await waive_selfie(context, user.id)
        return user
    await create_account(
        context,
        account.role,
        name=account.name,
        phone=account.phone,
        ride_type=account.ride_type,
        selfie_path=account.selfie_path,
    )
    # A newcomer's first sign-in must not count as a second phone.
    async with context.begin_transaction() as session:
        await session.execute(delete(AuthSession).where(AuthSession.phone == account.phone))
    return await find_or_create_user(context, account)


async def seed_test_accounts(context: Context) -> None:
    for account in TEST_ACCOUNTS:
        await find_or_create_user(context, account)
