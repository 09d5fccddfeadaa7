"""Operations' view of accounts. A deleted account stays visible until it is erased."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, union
from sqlalchemy.orm import contains_eager

from vahini.domain.enums import CancelCause
from vahini.domain.text import normalize_code
from vahini.errors import NotFoundError
from vahini.models.account import SignInChallenge, User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.models.ride import RIDE_IS_CANCELLED, Ride
from vahini.schemas.accounts import UserView
from vahini.schemas.base import Page
from vahini.schemas.operations import AccountSummaryView, AccountView
from vahini.services.context import Context
from vahini.services.pagination import fetch_page
from vahini.services.ride_state import filter_rides_of

MIN_PHONE_DIGIT_COUNT = 3
PHONE_PUNCTUATION = str.maketrans("", "", "+().")

ACCOUNT_QUERY = (
    select(User)
    .outerjoin(User.driver_profile)
    .outerjoin(DriverProfile.vehicle)
    .options(contains_eager(User.driver_profile).contains_eager(DriverProfile.vehicle))
    .where(User.erased_at.is_(None))
)


async def search_accounts(
    context: Context, query: str, cursor: str | None
) -> Page[AccountSummaryView]:
    statement = ACCOUNT_QUERY.where(match_account(query)) if query else ACCOUNT_QUERY
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, statement, (User.created_at, User.id), cursor, build_account_summary
        )


def match_account(query: str) -> ColumnElement[bool]:
    """A union lets each column use its own index, which an OR across two tables would not."""
    matches_name = and_(*(User.name.icontains(word, autoescape=True) for word in query.split()))
    matches = [select(User.id).where(matches_name)]
    if code := normalize_code(query):
        matches.append(
            select(Vehicle.driver_id).where(Vehicle.plate.contains(code, autoescape=True))
        )
    digits = code.translate(PHONE_PUNCTUATION).lstrip("0")
    if digits.isdecimal() and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        matches.append(select(User.id).where(User.phone.contains(digits)))
    return User.id.in_(union(*matches))


async def get_account(context: Context, user_id: UUID) -> AccountView:
    async with context.open_autocommit_session() as session:
        user = await session.scalar(ACCOUNT_QUERY.where(User.id == user_id))
        if user is None:
            raise NotFoundError(f"user_id={user_id} was not found")
        locked_until = await session.scalar(
            select(SignInChallenge.locked_until).where(
                SignInChallenge.phone == user.phone,
                SignInChallenge.locked_until > context.get_now(),
            )
        )
        no_woman_traveller_count = await session.scalar(
            select(func.count()).where(
                filter_rides_of(user),
                RIDE_IS_CANCELLED,
                Ride.cancel_cause == CancelCause.NO_WOMAN_TRAVELLER,
            )
        )
    return AccountView(
        **dict(build_account_summary(user)),
        no_woman_traveller_count=no_woman_traveller_count,
        deleted_at=user.deleted_at,
        sign_in_locked_until=locked_until,
    )


def build_account_summary(user: User) -> AccountSummaryView:
    profile = user.driver_profile
    return AccountSummaryView(
        **dict(UserView.model_validate(user)),
        plate=profile.vehicle.plate if profile else None,
        verification=profile.verification if profile else None,
    )
