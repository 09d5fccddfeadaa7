"""Events reach every worker through NOTIFY, which PostgreSQL sends only on commit.

A transaction's events are collected on its session and sent in one statement before the commit.

A payload is a list of lines, each `<recipient> <JSON message>`. A recipient is the ID of a user
or of a session, or OPERATORS.
"""

from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from vahini.schemas.events import DataChangedEvent, ServerEvent, Topic

CHANNEL = "vahini_events"
MAX_PAYLOAD_BYTES = 7999
OPERATORS = "operators"
# Sent instead of a message: close the recipient's sockets.
REVOCATION = "revoked"
# Like REVOCATION, for a session that a newer sign-in ended. Also the socket's close reason.
REPLACEMENT = "signed_in_elsewhere"
QUEUED_LINES_KEY = "queued_event_lines"

NOTIFY_STATEMENT = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)

Recipient = UUID | str


def publish_event(session: AsyncSession, recipient: Recipient, event: ServerEvent) -> None:
    publish_events(session, [(recipient, event)])


def publish_events(
    session: AsyncSession, deliveries: Iterable[tuple[Recipient, ServerEvent]]
) -> None:
    lines = [f"{recipient} {event.model_dump_json()}" for recipient, event in deliveries]
    _queue_lines(session, lines)


def publish_change(session: AsyncSession, recipient: Recipient, *topics: Topic) -> None:
    publish_events(session, [(recipient, DataChangedEvent(topic=topic)) for topic in topics])


def publish_revocation(session: AsyncSession, recipient: Recipient) -> None:
    _queue_lines(session, [f"{recipient} {REVOCATION}"])


def publish_replacement(session: AsyncSession, session_id: UUID) -> None:
    _queue_lines(session, [f"{session_id} {REPLACEMENT}"])


def _queue_lines(session: AsyncSession, lines: list[str]) -> None:
    session.info.setdefault(QUEUED_LINES_KEY, []).extend(lines)


@listens_for(Session, "before_commit")
def send_queued_lines(session: Session) -> None:
    if lines := session.info.pop(QUEUED_LINES_KEY, None):
        session.connection().execute(NOTIFY_STATEMENT, {"payloads": list(pack_payloads(lines))})


def pack_payloads(lines: list[str]) -> Iterator[str]:
    chunk: list[str] = []
    chunk_bytes = 0
    for line in lines:
        line_bytes = len(line.encode()) + 1
        if chunk and chunk_bytes + line_bytes > MAX_PAYLOAD_BYTES:
            yield "\n".join(chunk)
            chunk, chunk_bytes = [], 0
        chunk.append(line)
        chunk_bytes += line_bytes
    yield "\n".join(chunk)
