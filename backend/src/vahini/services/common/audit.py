from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.account import User
from vahini.models.audit import AuditEntry
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.common.context import Context


def record_audit_entry(
    context: Context,
    session: AsyncSession,
    operator: User,
    action: str,
    user_id: UUID | None = None,
    detail: str | None = None,
) -> None:
    session.add(
        AuditEntry(
            operator_id=operator.id,
            action=action,
            user_id=user_id,
            detail=detail,
            at=context.get_now(),
        )
    )


def record_operator_action(
    context: Context,
    session: AsyncSession,
    operator: User,
    action: str,
    user_id: UUID | None = None,
    detail: str | None = None,
) -> None:
    """Audit a change, and refresh the screens of all operators."""
    record_audit_entry(context, session, operator, action, user_id, detail)
    publish_change(session, OPERATORS, Topic.OPERATIONS)
