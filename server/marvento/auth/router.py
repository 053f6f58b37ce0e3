from fastapi import APIRouter

from marvento.accounts.schemas import UserProfile
from marvento.accounts.service import upsert_user
from marvento.auth import email_codes, sessions
from marvento.auth.dependencies import ClientIp, CurrentSessionId
from marvento.auth.email_codes import CodePurpose
from marvento.auth.schemas import CodeRequest, CodeVerification, SignInResult
from marvento.dependencies import ContextDep, NowDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, ip_address: ClientIp, context: ContextDep) -> None:
    """Mails a sign-in code. The reply is the same whether or not the account exists."""
    await email_codes.enforce_code_limits(context, CodePurpose.VISITOR, body.email, ip_address)
    await email_codes.send_email_code(context, CodePurpose.VISITOR, body.email, body.locale)


@router.post("/verify")
async def verify_code(body: CodeVerification, context: ContextDep, now: NowDep) -> SignInResult:
    """Exchanges a code for a session token, and creates the account on first use."""
    await email_codes.consume_email_code(context, CodePurpose.VISITOR, body.email, body.code)
    async with context.database.begin() as session:
        user = await upsert_user(session, body.email, body.locale, now)
        token = sessions.create_session_token(session, user, context.settings.secret_key)
    return SignInResult(token=token, user=UserProfile.model_validate(user))


@router.post("/sign-out", status_code=204)
async def sign_out(session_id: CurrentSessionId, session: SessionDep) -> None:
    """Revokes the token of this request."""
    await sessions.revoke_session(session, session_id)
