"""The accounts that every dev database has."""

from dataclasses import dataclass
from pathlib import Path

from dev.accounts import SELFIE_PATH, create_account
from vahini.domain.enums import RideType, Role
from vahini.models.account import User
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
        return user
    await create_account(
        context,
        account.role,
        name=account.name,
        phone=account.phone,
        ride_type=account.ride_type,
        selfie_path=account.selfie_path,
    )
    return await find_or_create_user(context, account)


async def seed_test_accounts(context: Context) -> None:
    for account in TEST_ACCOUNTS:
        await find_or_create_user(context, account)
