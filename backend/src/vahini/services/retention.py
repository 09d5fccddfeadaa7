from datetime import timedelta

from sqlalchemy import delete, select, union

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
    evidence_ride_ids = union(
        # One null would make NOT IN match no row.
        select(IncidentEvent.ride_id).where(IncidentEvent.ride_id.is_not(None)),
        select(Report.ride_id),
    )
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
            LocationPing.at <= cutoff, LocationPing.ride_id.not_in(evidence_ride_ids)
        ),
        delete(ChatMessage).where(
            ChatMessage.at <= cutoff, ChatMessage.ride_id.not_in(evidence_ride_ids)
        ),
    ]
    for statement in statements:
        async with context.begin_transaction() as session:
            await session.execute(statement)
