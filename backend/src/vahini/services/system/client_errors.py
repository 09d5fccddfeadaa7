import logging
from datetime import timedelta

from sqlalchemy import delete

from vahini.domain.client_stack import parse_frames
from vahini.models.monitoring import ClientError
from vahini.schemas.config import ClientErrorReport
from vahini.services.common.context import Context

CLIENT_ERROR_WINDOW = timedelta(hours=1)

logger = logging.getLogger(__name__)


async def record_client_error(context: Context, report: ClientErrorReport) -> None:
    fields = {**report.model_dump(by_alias=False), "stack": parse_frames(report.stack)}
    logger.warning("client_error", extra=fields)
    now = context.get_now()
    async with context.begin_transaction() as session:
        await session.execute(
            delete(ClientError).where(ClientError.reported_at < now - CLIENT_ERROR_WINDOW)
        )
        session.add(ClientError(reported_at=now))
