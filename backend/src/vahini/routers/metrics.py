import hmac
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest

from vahini.errors import NotFoundError
from vahini.routers.dependencies import AppContext
from vahini.services.system.metrics import collect_metrics

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
async def get_metrics(
    context: AppContext, authorization: Annotated[str, Header()] = ""
) -> Response:
    token = context.settings.metrics_token
    if token is None or not hmac.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise NotFoundError("path names no resource")
    return Response(generate_latest(await collect_metrics(context)), media_type=CONTENT_TYPE_LATEST)
