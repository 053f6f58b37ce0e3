"""Sign-in by email code. These routes hold no `SessionDep`, because `email_codes` commits."""

import logging
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request, Response
from wtforms import StringField

from marvento.auth import email_codes
from marvento.auth.code_mail import render_code_mail
from marvento.auth.dependencies import ClientIp
from marvento.auth.email_codes import CODE_LENGTH, CODE_LIFETIME_MINUTES, CodePurpose
from marvento.auth.schemas import normalize_code
from marvento.context import AppContext
from marvento.dependencies import ContextDep, NowDep, SessionDep
from marvento.errors import RateLimitedError
from marvento.i18n import Locale
from marvento.mail.mailer import MailDeliveryError
from marvento.staff.accounts import find_staff_user
from marvento.staff.csrf import get_csrf_token
from marvento.staff.dependencies import CurrentStaffUser
from marvento.staff.error_pages import RETURN_PATH_KEY, SIGN_IN_PATH
from marvento.staff.forms import StaffForm, create_email_field, normalize_with
from marvento.staff.models import StaffRole
from marvento.staff.navigation import list_navigation_items
from marvento.staff.pages import redirect_to, render_page
from marvento.staff.sessions import SESSION_ID_KEY, end_session, find_session_user, start_session

logger = logging.getLogger(__name__)

PENDING_EMAIL_KEY = "pending_email"
REFUSED_CODE_MESSAGE = "That code is wrong or has expired. Check it, or send a new one."
# A session must outlast the upload of a form with photos, which a proxy buffers.
MIN_REMAINING_LIFETIME = timedelta(minutes=15)

public_router = APIRouter(prefix="/sign-in")
router = APIRouter()


class EmailForm(StaffForm):
    # These fields also appear in a dialog, on pages that have their own "email" or "code".
    email = create_email_field("Work email", id="sign-in-email")


class CodeForm(StaffForm):
    code = StringField(
        "Code",
        [normalize_with(normalize_code, f"Enter the {CODE_LENGTH} digits from the email.")],
        render_kw={"autocomplete": "one-time-code", "inputmode": "numeric"},
        id="sign-in-code",
    )


async def send_code_mail(context: AppContext, email: str, code: str) -> None:
    mail = render_code_mail(email, Locale.EN, code, CODE_LIFETIME_MINUTES)
    try:
        await context.services.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("Staff sign-in code was not delivered: %s", error)


@public_router.get("")
async def show_email_form(request: Request) -> Response:
    return render_page(request, "sign_in/email.html", form=EmailForm())


@public_router.post("")
async def request_code(
    request: Request, ip_address: ClientIp, context: ContextDep, background_tasks: BackgroundTasks
) -> Response:
    """Stores a code for any address, and mails it to a staff address after the response.

    Neither the responses nor their latency then reveal which addresses belong to staff.
    """
    form = await EmailForm.from_body(request)
    if not form.validate():
        return render_page(request, "sign_in/email.html", status_code=422, form=form)
    email = form.email.data
    try:
        await email_codes.enforce_code_limits(context, CodePurpose.STAFF, email, ip_address)
    except RateLimitedError:
        form.add_error("email", "Too many codes were requested. Try again later.")
        return render_page(request, "sign_in/email.html", status_code=429, form=form)
    code = email_codes.generate_email_code()
    await email_codes.store_email_code(context, CodePurpose.STAFF, email, code)
    async with context.database.begin() as session:
        if await find_staff_user(session, email) is not None:
            background_tasks.add_task(send_code_mail, context, email, code)
    request.session[PENDING_EMAIL_KEY] = email
    return redirect_to(request, f"{SIGN_IN_PATH}/code")


@public_router.get("/code")
async def show_code_form(request: Request) -> Response:
    email = request.session.get(PENDING_EMAIL_KEY)
    if email is None:
        return redirect_to(request, SIGN_IN_PATH)
    return render_page(request, "sign_in/code.html", form=CodeForm(), email=email)


@public_router.post("/code")
async def verify_code(request: Request, context: ContextDep, now: NowDep) -> Response:
    email = request.session.get(PENDING_EMAIL_KEY)
    if email is None:
        return redirect_to(request, SIGN_IN_PATH)
    form = await CodeForm.from_body(request)
    if form.validate():
        try:
            await email_codes.consume_email_code(context, CodePurpose.STAFF, email, form.code.data)
        except (email_codes.IncorrectCodeError, email_codes.ExpiredCodeError):
            form.add_error("code", REFUSED_CODE_MESSAGE)
    if form.errors:
        return render_page(request, "sign_in/code.html", status_code=422, form=form, email=email)

    return_path = request.session.get(RETURN_PATH_KEY, "/staff/")
    async with context.database.begin() as session:
        staff_user = await find_staff_user(session, email)
        if staff_user is None:
            return redirect_to(request, SIGN_IN_PATH, "This account was removed.", "danger")
        await start_session(session, request, staff_user, now)
    return redirect_to(request, return_path)


@public_router.get("/status")
async def get_session_status(
    request: Request, context: ContextDep, now: NowDep, role: StaffRole
) -> Response:
    """Has the header X-Csrf-Token if a form that was rendered for `role` can be posted now."""
    response = Response(status_code=204)
    if SESSION_ID_KEY in request.session:
        session_id = UUID(request.session[SESSION_ID_KEY])
        async with context.database.begin() as session:
            staff_user = await find_session_user(session, session_id, now + MIN_REMAINING_LIFETIME)
        if staff_user and (staff_user.is_administrator or staff_user.role == role):
            response.headers["X-Csrf-Token"] = get_csrf_token(request)
    return response


@router.get("/")
async def open_start_page(request: Request, staff_user: CurrentStaffUser) -> Response:
    return redirect_to(request, list_navigation_items(staff_user)[0].path)


@router.post("/sign-out")
async def sign_out(request: Request, session: SessionDep) -> Response:
    await end_session(session, request)
    return redirect_to(request, SIGN_IN_PATH, "You’re signed out.")
