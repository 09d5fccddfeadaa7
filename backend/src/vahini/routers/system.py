from fastapi import APIRouter

from vahini.routers.dependencies import AppContext
from vahini.schemas.config import ConfigView, HealthView
from vahini.services import system

router = APIRouter(tags=["system"])


@router.get("/health")
async def check_health(context: AppContext) -> HealthView:
    return await system.check_health(context)


@router.get("/config")
async def get_config(context: AppContext) -> ConfigView:
    return await system.get_config(context)
