"""The two responses of a console route: a rendered page, or a redirect with a flash message."""

from typing import Any, Literal

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from marvento.staff.csrf import get_csrf_token
from marvento.staff.formatting import FILTERS
from marvento.staff.navigation import PRIMARY_ITEM_COUNT, list_navigation_items

FLASH_KEY = "flash"
# The message travels in the session cookie, which browsers limit to 4 KB.
MAX_FLASH_LENGTH = 200

FlashTone = Literal["success", "warning", "danger"]

templates = Environment(
    loader=PackageLoader("marvento.staff"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(FILTERS)


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **values: Any
) -> HTMLResponse:
    staff_user = getattr(request.state, "staff_user", None)
    html = templates.get_template(template_name).render(
        request=request,
        staff_user=staff_user,
        navigation_items=list_navigation_items(staff_user) if staff_user else [],
        primary_item_count=PRIMARY_ITEM_COUNT,
        csrf_token=get_csrf_token(request),
        flash=request.session.pop(FLASH_KEY, None),
        **values,
    )
    return HTMLResponse(html, status_code)


def redirect_to(
    request: Request, path: str, message: str | None = None, tone: FlashTone = "success"
) -> RedirectResponse:
    """Redirect after a POST. The next page shows `message` once."""
    if message is not None:
        request.session[FLASH_KEY] = {"message": message[:MAX_FLASH_LENGTH], "tone": tone}
    return RedirectResponse(path, status_code=303)
