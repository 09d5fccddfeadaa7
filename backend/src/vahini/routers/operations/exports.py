from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from vahini.models.account import User
from vahini.routers.dependencies import AppContext, CurrentOperator
from vahini.services.common.context import Context
from vahini.services.operations.exports import Export, ExportKind, start_export

router = APIRouter(prefix="/ops/exports", tags=["operations"])

FirstDay = Annotated[date, Query(alias="from", description="Inclusive, in the service's zone.")]
LastDay = Annotated[date, Query(alias="to", description="Inclusive, in the service's zone.")]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


async def _build_response(
    context: Context, operator: User, kind: ExportKind, first_day: date, last_day: date
) -> CsvResponse:
    export = Export(kind, first_day, last_day, context.settings.time_zone)
    headers = {
        "Content-Disposition": f'attachment; filename="{export.file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(await start_export(context, operator, export), headers=headers)


@router.get("/rides.csv", response_class=CsvResponse)
async def export_rides(
    context: AppContext, operator: CurrentOperator, first_day: FirstDay, last_day: LastDay
) -> CsvResponse:
    """One row per ride requested in the range, cancelled ones included."""
    return await _build_response(context, operator, ExportKind.RIDES, first_day, last_day)


@router.get("/ledger.csv", response_class=CsvResponse)
async def export_ledger(
    context: AppContext, operator: CurrentOperator, first_day: FirstDay, last_day: LastDay
) -> CsvResponse:
    return await _build_response(context, operator, ExportKind.LEDGER, first_day, last_day)


@router.get("/audit.csv", response_class=CsvResponse)
async def export_audit_log(
    context: AppContext, operator: CurrentOperator, first_day: FirstDay, last_day: LastDay
) -> CsvResponse:
    return await _build_response(context, operator, ExportKind.AUDIT, first_day, last_day)
