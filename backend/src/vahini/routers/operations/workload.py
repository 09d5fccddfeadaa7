from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator
from vahini.schemas.operations import WorkloadView
from vahini.services.operations import workload

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/workload")
async def get_workload(context: AppContext, _operator: CurrentOperator) -> WorkloadView:
    return await workload.get_workload(context)
