from sqlalchemy import delete

from vahini.models.account import AuthSession, SignInChallenge, SignInCodeSend
from vahini.services.context import Context
from vahini.services.sign_in import SEND_LIMIT_WINDOW


async def delete_expired_rows(context: Context) -> None:
    now = context.get_now()
    statements = [
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(SignInCodeSend).where(SignInCodeSend.sent_at <= now - SEND_LIMIT_WINDOW),
        # By then a lock has ended, and an hour's pause resets the count of wrong codes.
        delete(SignInChallenge).where(SignInChallenge.code_expires_at <= now - SEND_LIMIT_WINDOW),
    ]
    for statement in statements:
        async with context.begin_transaction() as session:
            await session.execute(statement)
