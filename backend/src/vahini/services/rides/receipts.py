from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.fare import Receipt, calculate_included_tax
from vahini.models.fare import ReceiptCounter
from vahini.models.ride import Ride
from vahini.schemas.rides import ReceiptView
from vahini.services.common.context import Context

INCREMENT_COUNTER = (
    insert(ReceiptCounter)
    .values(id=1, last_number=1)
    .on_conflict_do_update(
        index_elements=[ReceiptCounter.id], set_={"last_number": ReceiptCounter.last_number + 1}
    )
    .returning(ReceiptCounter.last_number)
)


async def issue_receipt(context: Context, session: AsyncSession, ride: Ride) -> None:
    """Locks the counter until the transaction ends, so call it after taking every other lock."""
    settings = context.settings
    if not settings.operator_name or not settings.tax_number or settings.tax_rate_percent is None:
        return
    number = (await session.scalars(INCREMENT_COUNTER)).one()
    ride.receipt = Receipt(
        number, settings.operator_name, settings.tax_number, settings.tax_rate_percent
    )


def build_receipt_view(receipt: Receipt | None, final_fare: Decimal | None) -> ReceiptView | None:
    if receipt is None or final_fare is None:
        return None
    return ReceiptView(
        number=receipt.number,
        operator_name=receipt.operator_name,
        tax_number=receipt.tax_number,
        tax_rate_percent=receipt.tax_rate_percent,
        tax_amount=calculate_included_tax(final_fare, receipt.tax_rate_percent),
    )
