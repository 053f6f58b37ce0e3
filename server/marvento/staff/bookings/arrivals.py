"""The paid stays that start on a date, per hotel."""

from fastapi import APIRouter, Request, Response
from sqlmodel import col

from marvento.catalogue.models import Hotel
from marvento.catalogue.queries import list_active
from marvento.clock import get_service_date
from marvento.dependencies import NowDep, SessionDep
from marvento.hotels.models import HotelBooking
from marvento.hotels.service import list_bookings
from marvento.payments.models import Purchase, PurchaseStatus
from marvento.staff.bookings.day_filter import read_day_filter
from marvento.staff.pages import render_page

router = APIRouter(prefix="/arrivals")


@router.get("")
async def list_arrivals(request: Request, session: SessionDep, now: NowDep) -> Response:
    hotels = await list_active(session, Hotel)
    form = read_day_filter(request, get_service_date(now), "Hotel", hotels)
    conditions = [
        col(HotelBooking.check_in) == form.day.data,
        col(Purchase.status) == PurchaseStatus.PAID,
    ]
    if form.venue_id.data:
        conditions.append(col(HotelBooking.hotel_id) == form.venue_id.data)
    stays = [] if form.errors else await list_bookings(session, *conditions)
    return render_page(request, "bookings/arrivals.html", form=form, stays=stays)
