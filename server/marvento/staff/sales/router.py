from datetime import date

from fastapi import APIRouter, Request, Response
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import Field, RadioField, ValidationError

from marvento.clock import get_local_date
from marvento.dependencies import ContextDep, NowDep, SessionDep
from marvento.staff.forms import BoundedDateField, StaffForm
from marvento.staff.pages import render_page
from marvento.staff.sales.daily_revenue import list_recent_revenue
from marvento.staff.sales.export import CSV_FORMATS, stream_sales_csv

MAX_EXPORT_DAY_COUNT = 366

router = APIRouter(prefix="/sales")


class ExportForm(StaffForm):
    first_date = BoundedDateField("From")
    last_date = BoundedDateField("To")
    csv_format = RadioField(
        "Your Excel’s number format",
        choices=[(key, csv_format.label) for key, csv_format in CSV_FORMATS.items()],
        default="es",
    )

    def validate_last_date(self, field: Field) -> None:
        if self.first_date.data is None or field.data is None:
            return
        day_count = (field.data - self.first_date.data).days + 1
        if day_count < 1:
            raise ValidationError("Choose a date on or after the first one.")
        if day_count > MAX_EXPORT_DAY_COUNT:
            raise ValidationError(f"Export up to {MAX_EXPORT_DAY_COUNT} days at a time.")


def read_export_form(request: Request, today: date) -> ExportForm:
    return ExportForm.from_query(request, first_date=today.replace(day=1), last_date=today)


async def render_sales(
    request: Request, session: AsyncSession, form: ExportForm, today: date
) -> Response:
    return render_page(
        request,
        "sales.html",
        status_code=422 if form.errors else 200,
        form=form,
        days=await list_recent_revenue(session, today),
    )


@router.get("")
async def show_sales(request: Request, session: SessionDep, now: NowDep) -> Response:
    today = get_local_date(now)
    return await render_sales(request, session, read_export_form(request, today), today)


@router.get("/export")
async def export_sales(
    request: Request, context: ContextDep, session: SessionDep, now: NowDep
) -> Response:
    today = get_local_date(now)
    form = read_export_form(request, today)
    if not form.validate():
        return await render_sales(request, session, form, today)
    first_date, last_date = form.first_date.data, form.last_date.data
    filename = f"marvento-sales-{first_date}-to-{last_date}.csv"
    return StreamingResponse(
        stream_sales_csv(
            context.database, first_date, last_date, CSV_FORMATS[form.csv_format.data]
        ),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )
