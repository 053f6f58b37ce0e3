"""The page on which administrators manage staff accounts."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import SelectField

from marvento.dependencies import NowDep, SessionDep
from marvento.staff import accounts
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.dependencies import CurrentStaffUser
from marvento.staff.formatting import format_label
from marvento.staff.forms import StaffForm, create_email_field
from marvento.staff.models import StaffRole
from marvento.staff.pages import redirect_to, render_page

USERS_PATH = "/staff/users"
LAST_ADMINISTRATOR_MESSAGE = "The resort needs an administrator. Add another one first."

router = APIRouter(prefix="/users")


class StaffUserForm(StaffForm):
    email = create_email_field("Work email")
    role = SelectField(
        "Role",
        choices=[(role.value, format_label(role)) for role in StaffRole],
        default=StaffRole.OPERATOR.value,
    )


async def render_users(request: Request, session: AsyncSession, form: StaffUserForm) -> Response:
    return render_page(
        request,
        "users.html",
        status_code=422 if form.errors else 200,
        form=form,
        users=await accounts.list_staff_users(session),
    )


@router.get("")
async def show_users(request: Request, session: SessionDep) -> Response:
    return await render_users(request, session, StaffUserForm())


@router.post("")
async def add_user(
    request: Request, session: SessionDep, change_log: ChangeLogDep, now: NowDep
) -> Response:
    form = await StaffUserForm.from_body(request)
    if not form.validate():
        return await render_users(request, session, form)
    try:
        await accounts.add_staff_user(session, form.email.data, StaffRole(form.role.data), now)
    except accounts.DuplicateStaffUserError:
        form.add_error("email", "This address already has an account.")
        return await render_users(request, session, form)
    description = f"Added {form.email.data} as an {form.role.data}"
    return redirect_after_change(request, change_log, USERS_PATH, description)


@router.post("/{staff_user_id}/role")
async def change_role(
    request: Request,
    staff_user_id: UUID,
    role: Annotated[StaffRole, Form()],
    current_user: CurrentStaffUser,
    session: SessionDep,
    change_log: ChangeLogDep,
) -> Response:
    try:
        staff_user = await accounts.change_role(session, staff_user_id, role)
    except accounts.LastAdministratorError:
        return redirect_to(request, USERS_PATH, LAST_ADMINISTRATOR_MESSAGE, "danger")
    path = "/staff/" if staff_user.id == current_user.id else USERS_PATH
    return redirect_after_change(request, change_log, path, f"Made {staff_user.email} an {role}")


@router.post("/{staff_user_id}/remove")
async def remove_user(
    request: Request, staff_user_id: UUID, session: SessionDep, change_log: ChangeLogDep
) -> Response:
    try:
        staff_user = await accounts.remove_staff_user(session, staff_user_id)
    except accounts.LastAdministratorError:
        return redirect_to(request, USERS_PATH, LAST_ADMINISTRATOR_MESSAGE, "danger")
    return redirect_after_change(request, change_log, USERS_PATH, f"Removed {staff_user.email}")
