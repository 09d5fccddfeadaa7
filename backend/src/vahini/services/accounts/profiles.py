from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.emergency_contact import EmergencyContact
from vahini.domain.enums import UserStatus
from vahini.errors import (
    AccountSuspendedError,
    AlreadyRegisteredError,
    DuplicateContactError,
    NotFoundError,
    NotMobileNumberError,
    OwnPhoneAsContactError,
    UnauthenticatedError,
)
from vahini.messages import render_message
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.realtime.publisher import publish_change
from vahini.schemas.accounts import (
    EmergencyContactRequest,
    ProfileUpdateRequest,
    RegistrationRequest,
    UserView,
)
from vahini.schemas.events import Topic
from vahini.services.accounts.blocked_pairs import inherit_blocked_pairs
from vahini.services.accounts.status import is_phone_suspended, suspend_user
from vahini.services.common.context import Context

LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def register_user(context: Context, phone: str, request: RegistrationRequest) -> UserView:
    """Create the user for `phone`. Repeating the same request returns the existing user."""
    async with context.begin_transaction() as session:
        new_user = await session.scalar(
            insert(User)
            .values(phone=phone, created_at=context.get_now(), **dict(request))
            .on_conflict_do_nothing()
            .returning(User)
        )
        if new_user is not None:
            await _inherit_restrictions(context, session, new_user)
        user = await find_user_by_phone(session, phone)
        if user is None or (user.name, user.role) != (request.name, request.role):
            raise AlreadyRegisteredError("phone is registered with another name or role")
        return UserView.model_validate(user)


async def _inherit_restrictions(context: Context, session: AsyncSession, new_user: User) -> None:
    await inherit_blocked_pairs(session, new_user)
    if await is_phone_suspended(context, session, new_user.phone):
        reason = render_message(new_user.language, "suspended_account_was_deleted")
        await suspend_user(context, session, new_user, reason)


async def update_profile(context: Context, user: User, request: ProfileUpdateRequest) -> UserView:
    async with context.begin_transaction() as session:
        user = await lock_user(session, user.id)
        user.name = request.name or user.name
        user.language = request.language or user.language
        _update_first_contact(user, request)
        publish_change(session, user.id, Topic.ACCOUNT)
        return UserView.model_validate(user)


def _update_first_contact(user: User, request: ProfileUpdateRequest) -> None:
    changes = request.model_dump(exclude_unset=True, by_alias=False)
    name = changes.get("emergency_contact_name", user.emergency_contact_name)
    phone = changes.get("emergency_contact_phone", user.emergency_contact_phone)
    shares_night_trips = request.shares_night_trips
    if shares_night_trips is None:
        shares_night_trips = user.shares_night_trips
    contacts = list(user.emergency_contacts[1:])
    if phone is not None:
        contacts.insert(0, EmergencyContact(name, phone, shares_night_trips))
    _set_contacts(user, contacts)
    if not contacts:
        user.pending_contact_name = name


async def replace_emergency_contacts(
    context: Context, user: User, requests: Sequence[EmergencyContactRequest]
) -> UserView:
    async with context.begin_transaction() as session:
        user = await lock_user(session, user.id)
        _set_contacts(user, [EmergencyContact(**dict(request)) for request in requests])
        publish_change(session, user.id, Topic.ACCOUNT)
        return UserView.model_validate(user)


def _set_contacts(user: User, contacts: Sequence[EmergencyContact]) -> None:
    """Only new numbers are validated, so that a stored landline blocks no other change."""
    if len({contact.phone for contact in contacts}) < len(contacts):
        raise DuplicateContactError("two contacts have the same phone")
    stored_phones = {contact.phone for contact in user.emergency_contacts}
    for contact in contacts:
        if contact.phone in stored_phones:
            continue
        if contact.phone == user.phone:
            raise OwnPhoneAsContactError("a contact's phone is the account's own number")
        if not contact.can_receive_sms:
            raise NotMobileNumberError("a contact's phone cannot receive SMS")
    user.emergency_contacts = tuple(contacts)
    user.pending_contact_name = None


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    result = await session.scalars(select(User).where(User.phone == phone, USER_IS_NOT_DELETED))
    return result.one_or_none()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.scalar(LOCK_USER, {"user_id": user_id})
    if user is None or user.erased_at is not None:
        raise NotFoundError(f"user_id={user_id} was not found")
    return user


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user and check `status` again: it may have changed since authentication."""
    user = await lock_user(session, user_id)
    if user.status is UserStatus.DELETED:
        raise UnauthenticatedError("account was deleted")
    if user.status is UserStatus.SUSPENDED:
        raise AccountSuspendedError("account is suspended", reason=user.suspension_reason)
    return user
