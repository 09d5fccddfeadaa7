from fastapi import APIRouter, Request

from vahini.routers.dependencies import AppContext
from vahini.schemas.config import ClientErrorReport, ConfigView, HealthView
from vahini.services.common.rate_limits import RateLimits, check_rate
from vahini.services.system import client_errors, status

router = APIRouter(tags=["system"])


@router.get("/health")
async def check_health(context: AppContext, request: Request) -> HealthView:
    """503 unless this worker reaches the database and is forwarding events to its sockets."""
    return await status.check_health(context, request.app.state.event_listener)


@router.get("/config")
async def get_config(context: AppContext) -> ConfigView:
    return await status.get_config(context)


@router.post("/client-errors", status_code=204)
async def report_client_error(
    context: AppContext, request: Request, body: ClientErrorReport
) -> None:
    """A crash report. It needs no session and is not linked to one."""
    limits: RateLimits = request.app.state.rate_limits
    address = request.client.host if request.client else None
    check_rate(limits.client_errors_by_address, address, context.get_now())
    check_rate(limits.client_errors_of_worker, None, context.get_now())
    await client_errors.record_client_error(context, body)
