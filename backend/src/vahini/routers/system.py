from fastapi import APIRouter, Request

from vahini.routers.dependencies import AppContext
from vahini.schemas.config import ConfigView, HealthView
from vahini.services import system

router = APIRouter(tags=["system"])


@router.get("/health")
async def check_health(context: AppContext, request: Request) -> HealthView:
    """503 unless this worker reaches the database and is forwarding events to its sockets."""
    return await system.check_health(context, request.app.state.event_listener)


@router.get("/config")
async def get_config(context: AppContext) -> ConfigView:
    return await system.get_config(context)
