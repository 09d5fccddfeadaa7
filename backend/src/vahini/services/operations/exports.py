"""Rides, ledger lines and the audit log as streamed CSV."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date, datetime, time, tzinfo
from enum import StrEnum
from typing import Any, BinaryIO

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    SQLColumnExpression,
    and_,
    func,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB

from vahini.database import begin_standalone_transaction
from vahini.domain.stop import Stop
from vahini.errors import InvalidInputError
from vahini.models.account import User
from vahini.models.audit import AuditEntry
from vahini.models.payment import BALANCE_CHANGE, Earning, Payment
from vahini.models.ride import Ride
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.operations.export_format import BYTE_ORDER_MARK, format_rows
from vahini.services.operations.staff import get_operator_by_phone

# Formatting one batch blocks the event loop, so it is small.
BATCH_ROW_COUNT = 250


class ExportKind(StrEnum):
    RIDES = "rides"
    LEDGER = "ledger"
    AUDIT = "audit"


@dataclass(frozen=True)
class Export:
    """`first_day` and `last_day` are inclusive dates in `time_zone`."""

    kind: ExportKind
    first_day: date
    last_day: date
    time_zone: tzinfo

    def __post_init__(self) -> None:
        if self.last_day < self.first_day:
            raise InvalidInputError(f"to={self.last_day} is before from={self.first_day}")

    @property
    def file_name(self) -> str:
        return f"vahini-{self.kind}-{self.first_day}-to-{self.last_day}.csv"

    @property
    def audit_action(self) -> str:
        return f"export_{self.kind}"

    @property
    def audit_detail(self) -> str:
        return f"from={self.first_day} to={self.last_day}"

    def build_range_condition(self, at: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return at.between(
            datetime.combine(self.first_day, time.min, self.time_zone),
            datetime.combine(self.last_day, time.max, self.time_zone),
        )


async def start_export(context: Context, operator: User, export: Export) -> AsyncIterator[bytes]:
    """Raises if the query cannot start, so that the caller has not yet sent a success status."""
    # Committed first, so that an interrupted download is audited too.
    async with context.begin_transaction() as session:
        record_audit_entry(
            context, session, operator, export.audit_action, detail=export.audit_detail
        )
    chunks = _stream_csv(context.settings.database_url, export)
    return _prepend_chunk(await anext(chunks), chunks)


async def _prepend_chunk(first_chunk: bytes, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    yield first_chunk
    async for chunk in chunks:
        yield chunk


async def write_export(
    database_url: str, operator_phone: str, export: Export, output: BinaryIO, now: datetime
) -> None:
    """`start_export` for the command line, which has no Context."""
    async with begin_standalone_transaction(database_url) as session:
        operator = await get_operator_by_phone(session, operator_phone)
        session.add(
            AuditEntry(
                operator_id=operator.id,
                action=export.audit_action,
                detail=export.audit_detail,
                at=now,
            )
        )
    async for chunk in _stream_csv(database_url, export):
        output.write(chunk)


async def _stream_csv(database_url: str, export: Export) -> AsyncIterator[bytes]:
    """Uses its own connection: a slow download must not hold one of the pool's."""
    query = QUERY_BUILDERS[export.kind](export)
    header = format_rows([query.selected_columns.keys()], export.time_zone)
    async with begin_standalone_transaction(database_url) as session:
        connection = await session.connection()
        async with connection.stream(query) as result:
            yield (BYTE_ORDER_MARK + header).encode()
            async for rows in result.partitions(BATCH_ROW_COUNT):
                yield format_rows(rows, export.time_zone).encode()
                # The result buffers rows, so reading a batch does not always suspend.
                await asyncio.sleep(0)


def _build_area_expression(stop: SQLColumnExpression[Stop]) -> ColumnElement[str]:
    area: ColumnElement[str] = type_coerce(stop, JSONB)["area"].as_string()
    return area


def _build_rides_query(export: Export) -> Select[*tuple[Any, ...]]:
    receipt = type_coerce(Ride.receipt, JSONB)
    tax_rate = receipt["tax_rate_percent"].as_string().cast(Numeric)
    return (
        select(
            Ride.id.label("ride_id"),
            Ride.status,
            Ride.ride_type,
            Ride.requested_at,
            Ride.pickup_at.label("scheduled_for"),
            Ride.in_trip_at.label("started_at"),
            Ride.completed_at,
            Ride.cancelled_at,
            Ride.cancelled_by,
            Ride.cancel_cause,
            Ride.passenger_id,
            Ride.driver_id,
            User.name.label("driver_name"),
            Ride.vehicle_plate,
            _build_area_expression(Ride.pickup).label("pickup_area"),
            _build_area_expression(Ride.drop).label("drop_area"),
            Ride.driven_distance_m,
            Ride.driven_duration_s,
            Ride.estimated_fare,
            Ride.final_fare,
            Ride.carried_fee,
            Ride.payment_method,
            Payment.status.label("payment_status"),
            receipt["number"].as_integer().label("receipt_number"),
            tax_rate.label("tax_rate_percent"),
            # calculate_included_tax in SQL.
            func.round(Ride.final_fare * tax_rate / (100 + tax_rate), 2).label("tax_amount"),
        )
        .select_from(Ride)
        .outerjoin(User, User.id == Ride.driver_id)
        .outerjoin(Payment, and_(Payment.ride_id == Ride.id, Payment.is_current))
        .where(export.build_range_condition(Ride.requested_at))
        .order_by(Ride.requested_at, Ride.id)
    )


def _build_ledger_query(export: Export) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Earning.id.label("line_id"),
            Earning.at,
            Earning.driver_id,
            User.name.label("driver_name"),
            Earning.kind,
            Earning.amount,
            BALANCE_CHANGE.label("balance_change"),
            Earning.ride_id,
            Earning.reference,
        )
        .join(User, User.id == Earning.driver_id)
        .where(export.build_range_condition(Earning.at))
        .order_by(Earning.at, Earning.line_number)
    )


def _build_audit_query(export: Export) -> Select[*tuple[Any, ...]]:

    return (
        select(
            AuditEntry.id.label("entry_id"),
            AuditEntry.at,
            AuditEntry.operator_id,
            User.name.label("operator_name"),
            AuditEntry.action,
            AuditEntry.user_id,
            AuditEntry.detail,
        )
        .join(User, User.id == AuditEntry.operator_id)
        .where(export.build_range_condition(AuditEntry.at))
        .order_by(AuditEntry.at, AuditEntry.id)
    )


QUERY_BUILDERS = {
    ExportKind.RIDES: _build_rides_query,
    ExportKind.LEDGER: _build_ledger_query,
    ExportKind.AUDIT: _build_audit_query,
}
