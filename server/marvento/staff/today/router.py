from fastapi import APIRouter, Request, Response

from marvento.catalogue.enums import PoiType
from marvento.clock import SERVICE_DAY_START, create_period, get_service_date
from marvento.dependencies import NowDep, SessionDep
from marvento.mail.outbox import count_stuck_mails
from marvento.payments.refunds import count_stuck_refunds
from marvento.staff.catalogue.bookings.alert import has_affected_bookings
from marvento.staff.live.board import load_board
from marvento.staff.live.router import build_row_path
from marvento.staff.pages import render_page
from marvento.staff.sales.ledger import sum_revenue
from marvento.staff.today import figures

router = APIRouter(prefix="/today")


@router.get("")
async def show_today(request: Request, session: SessionDep, now: NowDep) -> Response:
    day = get_service_date(now)
    period = create_period(day, SERVICE_DAY_START, SERVICE_DAY_START)
    board = await load_board(session, now, figures.match_alert_candidates(now))
    return render_page(
        request,
        "today.html",
        now=now,
        day=day,
        day_start=SERVICE_DAY_START,
        revenue=await sum_revenue(session, day, period),
        parks=await figures.list_park_attendance(session, day),
        hotels=await figures.list_hotel_occupancy(session, day),
        restaurants=await figures.list_restaurant_guests(session, day),
        rides_down=[row for row in board if row.poi.type == PoiType.ATTRACTION and row.is_down],
        stale_feeds=[row for row in board if row.is_feed_stale],
        stuck_refund_count=await count_stuck_refunds(session),
        stuck_mail_count=await count_stuck_mails(session),
        has_affected_bookings=await has_affected_bookings(session, now),
        build_row_path=build_row_path,
    )
