from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists
from sqlalchemy.orm import InstrumentedAttribute

from vahini.models.account import AuthSession, SignInChallenge, SignInCodeSend
from vahini.models.fare import Quote
from vahini.models.message import ChatMessage, OpenSocket, SmsRecipient
from vahini.models.ride import LocationPing
from vahini.models.safety import IncidentEvent, ShareLink
from vahini.models.support import Report
from vahini.services.context import Context
from vahini.services.presence import WORKER_IS_GONE
from vahini.services.share_links import filter_expired
from vahini.services.sign_in import SEND_LIMIT_WINDOW
from vahini.services.sms_recipients import build_expired_recipient_condition

RIDE_DETAIL_RETENTION = timedelta(days=90)
# Longer than any ride: a retried booking finds its ride through the quote.
QUOTE_RETENTION = timedelta(days=1)


async def delete_expired_rows(context: Context) -> None:
    now = context.get_now()
    cutoff = now - RIDE_DETAIL_RETENTION
    statements = [
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(SignInCodeSend).where(SignInCodeSend.sent_at <= now - SEND_LIMIT_WINDOW),
        # By then a lock has ended, and an hour's pause resets the count of wrong codes.
        delete(SignInChallenge).where(SignInChallenge.code_expires_at <= now - SEND_LIMIT_WINDOW),
        delete(Quote).where(Quote.expires_at <= now - QUOTE_RETENTION),
        delete(ShareLink).where(filter_expired(now)),
        delete(SmsRecipient).where(build_expired_recipient_condition(now)),
        delete(OpenSocket).where(WORKER_IS_GONE),
        delete(LocationPing).where(
            LocationPing.at <= cutoff, ~_build_evidence_condition(LocationPing.ride_id)
        ),
        delete(ChatMessage).where(
            ChatMessage.at <= cutoff, ~_build_evidence_condition(ChatMessage.ride_id)
        ),
    ]
    for statement in statements:
        async with context.begin_transaction() as session:
            await session.execute(statement)


def _build_evidence_condition(ride_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    has_incident = exists().where(IncidentEvent.ride_id == ride_id)
    return has_incident | exists().where(Report.ride_id == ride_id)
