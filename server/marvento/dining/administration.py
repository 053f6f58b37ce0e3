"""What staff do with table bookings. Visitors' deadlines do not apply."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.catalogue.models import Poi
from marvento.clock import get_service_date
from marvento.dining.locks import lock_booking, lock_bookings
from marvento.dining.mails import enqueue_cancellation_mail, enqueue_confirmation_mail
from marvento.dining.models import SEATED_STATUSES, TableBooking, TableBookingStatus
from marvento.dining.service import list_bookings
from marvento.errors import ConflictError
from marvento.payments.administration import MAX_SEARCH_RESULT_COUNT
from marvento.payments.references import normalize_reference

Attendance = Literal[TableBookingStatus.COMPLETED, TableBookingStatus.NO_SHOW]


async def list_day_bookings(
    session: AsyncSession, service_date: date, restaurant_id: str | None = None
) -> Sequence[TableBooking]:
    """Return the bookings of `service_date` that are not cancelled, earliest first."""
    conditions = [
        col(TableBooking.service_date) == service_date,
        col(TableBooking.status) != TableBookingStatus.CANCELLED,
    ]
    if restaurant_id is not None:
        conditions.append(col(TableBooking.restaurant_id) == restaurant_id)
    return await list_bookings(session, *conditions)


async def count_guests(session: AsyncSession, service_date: date) -> dict[str, int]:
    """Return the guests expected or served on `service_date`, by restaurant id."""
    statement = (
        select(col(TableBooking.restaurant_id), func.sum(col(TableBooking.party_size)))
        .where(TableBooking.service_date == service_date)
        .where(col(TableBooking.status).in_(SEATED_STATUSES))
        .group_by(col(TableBooking.restaurant_id))
    )
    return dict((await session.exec(statement)).all())


async def search_bookings(session: AsyncSession, query: str) -> Sequence[TableBooking]:
    """Return the newest bookings of a typed reference or email address."""
    user_id = select(User.id).where(User.email == query.strip().lower()).scalar_subquery()
    has_reference = TableBooking.reference == normalize_reference(query)
    statement = (
        select(TableBooking)
        .where(or_(has_reference, TableBooking.user_id == user_id))
        .order_by(col(TableBooking.created_at).desc())
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return (await session.exec(statement)).all()


async def record_attendance(
    session: AsyncSession, booking_id: UUID, status: Attendance, now: datetime
) -> TableBooking:
    """Mark a booking completed or no-show, or correct that mark, from its service date on."""
    booking = await lock_booking(session, booking_id)
    if booking.status == TableBookingStatus.CANCELLED:
        raise ConflictError(f"Table booking {booking_id} is cancelled.", code="not_confirmed")
    if booking.service_date > get_service_date(now):
        raise ConflictError(
            f"Table booking {booking_id} is for {booking.service_date}.", code="not_due_yet"
        )
    booking.status = status
    return booking


async def resend_confirmation(session: AsyncSession, booking_id: UUID, now: datetime) -> None:
    booking = await _lock_confirmed_booking(session, booking_id)
    if booking.user_id is None:
        raise ConflictError(f"Table booking {booking_id} has no recipient.", code="account_deleted")
    user = await session.get_one(User, booking.user_id)
    await enqueue_confirmation_mail(session, user, booking, now)


async def cancel_booking(session: AsyncSession, booking_id: UUID) -> TableBooking:
    """Cancel a confirmed booking and mail the visitor."""
    booking = await _lock_confirmed_booking(session, booking_id)
    await _cancel_as_resort(session, [booking])
    return booking


async def list_affected_bookings(
    session: AsyncSession, park_id: str, dates: Iterable[date], now: datetime
) -> Sequence[TableBooking]:
    """Return the upcoming bookings that closing the park on `dates` makes unreachable."""
    return await list_bookings(session, _build_affected_condition(park_id, dates, now))


async def cancel_affected_bookings(
    session: AsyncSession, park_id: str, dates: Iterable[date], now: datetime
) -> Sequence[TableBooking]:
    """Call after `close_park`, in its transaction, so that no new booking is missed."""
    bookings = await lock_bookings(session, _build_affected_condition(park_id, dates, now))
    await _cancel_as_resort(session, bookings)
    return bookings


def _build_affected_condition(
    park_id: str, dates: Iterable[date], now: datetime
) -> ColumnElement[bool]:
    return and_(
        col(TableBooking.restaurant_id).in_(select(Poi.id).where(Poi.park_id == park_id)),
        col(TableBooking.service_date).in_(list(dates)),
        col(TableBooking.status) == TableBookingStatus.CONFIRMED,
        col(TableBooking.slot_start) > now,
    )


async def _lock_confirmed_booking(session: AsyncSession, booking_id: UUID) -> TableBooking:
    booking = await lock_booking(session, booking_id)
    if booking.status != TableBookingStatus.CONFIRMED:
        raise ConflictError(
            f"Table booking {booking_id} is {booking.status}.", code="not_confirmed"
        )
    return booking


async def _cancel_as_resort(session: AsyncSession, bookings: Sequence[TableBooking]) -> None:
    user_ids = {booking.user_id for booking in bookings}
    users = await session.exec(select(User).where(col(User.id).in_(user_ids)))
    users_by_id = {user.id: user for user in users}
    for booking in bookings:
        booking.status = TableBookingStatus.CANCELLED
        booking.is_cancelled_by_resort = True
        if booking.user_id is not None:
            enqueue_cancellation_mail(session, users_by_id[booking.user_id], booking)
