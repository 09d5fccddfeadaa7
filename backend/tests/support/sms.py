from sqlalchemy import update

from vahini.domain.emergency_contact import EmergencyContact
from vahini.models.account import User

LANDLINE_PHONE = "+918022221111"


async def update_user(context, user, **values):
    """Store what the API refuses now, but an earlier release accepted."""
    async with context.begin_transaction() as session:
        await session.execute(update(User).where(User.id == user.id).values(**values))


async def store_contact(context, user, phone):
    contacts = (EmergencyContact(None, phone),) if phone else ()
    await update_user(context, user, emergency_contacts=contacts)
