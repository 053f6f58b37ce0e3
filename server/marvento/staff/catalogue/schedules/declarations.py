"""The opening calendar, ticket prices, park capacity and room rates."""

from datetime import date
from itertools import combinations

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.editing import set_park_hours
from marvento.catalogue.inputs import OpeningInput
from marvento.catalogue.models import ParkDay
from marvento.hotels.administration import set_room_rates
from marvento.hotels.importer import RoomRateInput
from marvento.hotels.models import RoomNight
from marvento.payments.errors import CapacityBelowSoldError
from marvento.staff.catalogue.fields import INTEGER, MONEY, TIME, ParsedField
from marvento.staff.catalogue.references import (
    Option,
    References,
    Values,
    get_name,
    list_park_options,
)
from marvento.staff.catalogue.schedules.schedule import DateRangeForm, DayCell, Schedule
from marvento.staff.catalogue.validation import RefusedValueError, format_date_counts
from marvento.staff.formatting import format_count, format_money, format_number, format_time
from marvento.tickets.administration import set_park_capacity, set_ticket_prices
from marvento.tickets.importer import ParkCapacityInput, TicketPriceInput
from marvento.tickets.models import ParkCapacity, TicketPrice, get_combination_key
from marvento.tickets.schemas import MAX_PARK_COUNT, TicketPrices

Cells = dict[date, DayCell]


def format_price(cents: int) -> str:
    return format_money(cents).removesuffix(".00")


class OpeningForm(DateRangeForm):
    open_time = ParsedField("Opens", TIME)
    close_time = ParsedField("Closes", TIME)


async def load_openings(session: AsyncSession, subject: Values, dates: list[date]) -> Cells:
    statement = select(ParkDay).filter_by(**subject).where(col(ParkDay.date).in_(dates))
    return {
        day.date: DayCell(
            format_time(day.open_time), [format_time(day.close_time)], day.model_dump()
        )
        for day in await session.exec(statement)
    }


async def save_opening(session: AsyncSession, opening: OpeningInput) -> str:
    await set_park_hours(
        session, opening.park_id, opening.list_dates(), opening.open_time, opening.close_time
    )
    return f"open {opening.open_time:%H:%M}–{opening.close_time:%H:%M}"


class TicketPriceForm(DateRangeForm):
    adult_cents = ParsedField("Adult (€)", MONEY)
    child_cents = ParsedField("Child (€)", MONEY)
    senior_cents = ParsedField("Senior (€)", MONEY)


def list_combination_options(references: References) -> list[Option]:
    parks = [park for park in references.parks.values() if not park.is_archived]
    return [
        Option(
            get_combination_key(park.id for park in combination),
            " + ".join(map(get_name, combination)),
            {"park_ids": [park.id for park in combination]},
        )
        for park_count in range(1, MAX_PARK_COUNT + 1)
        for combination in combinations(parks, park_count)
    ]


async def load_prices(session: AsyncSession, subject: Values, dates: list[date]) -> Cells:
    statement = select(TicketPrice).where(
        TicketPrice.combination_key == get_combination_key(subject["park_ids"]),
        col(TicketPrice.date).in_(dates),
    )
    return {
        price.date: DayCell(
            format_price(price.adult_cents),
            [format_price(price.child_cents), format_price(price.senior_cents)],
            price.model_dump(),
        )
        for price in await session.exec(statement)
    }


async def save_prices(session: AsyncSession, prices: TicketPriceInput) -> str:
    await set_ticket_prices(
        session, prices.park_ids, prices.list_dates(), TicketPrices.model_validate(prices)
    )
    amounts = (prices.adult_cents, prices.child_cents, prices.senior_cents)
    return "{} adult, {} child, {} senior".format(*map(format_price, amounts))


class CapacityForm(DateRangeForm):
    capacity = ParsedField("Tickets a day", INTEGER, description="0 stops sales.")


async def load_capacities(session: AsyncSession, subject: Values, dates: list[date]) -> Cells:
    statement = select(ParkCapacity).filter_by(**subject).where(col(ParkCapacity.date).in_(dates))
    return {
        day.date: DayCell(
            format_number(day.capacity),
            [f"{day.reserved_count:,} sold"],
            day.model_dump(),
            is_sold_out=day.reserved_count >= day.capacity,
        )
        for day in await session.exec(statement)
    }


async def save_capacity(session: AsyncSession, value: ParkCapacityInput) -> str:
    try:
        await set_park_capacity(session, value.park_id, value.list_dates(), value.capacity)
    except CapacityBelowSoldError as error:
        message = f"More tickets are already sold: {format_date_counts(error.sold_counts)}."
        raise RefusedValueError("capacity", message) from None
    return f"{format_count(value.capacity, 'ticket')} a day"


class RoomRateForm(DateRangeForm):
    price_cents = ParsedField("Price a night (€)", MONEY)
    room_count = ParsedField("Rooms", INTEGER, description="Sold ones included.")


def list_room_options(references: References) -> list[Option]:
    return [
        Option(
            room_type.id,
            f"{get_name(hotel)} · {get_name(room_type)}",
            {"room_type_id": room_type.id},
            room_type.is_archived or hotel.is_archived,
        )
        for hotel in references.hotels.values()
        for room_type in references.room_types.values()
        if room_type.hotel_id == hotel.id
    ]


async def load_room_rates(session: AsyncSession, subject: Values, dates: list[date]) -> Cells:
    statement = select(RoomNight).filter_by(**subject).where(col(RoomNight.date).in_(dates))
    return {
        night.date: DayCell(
            format_price(night.price_cents),
            [f"{night.reserved_count}/{night.room_count} sold"],
            night.model_dump(),
            is_sold_out=night.reserved_count >= night.room_count,
        )
        for night in await session.exec(statement)
    }


async def save_room_rate(session: AsyncSession, rate: RoomRateInput) -> str:
    try:
        await set_room_rates(
            session,
            rate.room_type_id,
            rate.list_dates(),
            price_cents=rate.price_cents,
            room_count=rate.room_count,
        )
    except CapacityBelowSoldError as error:
        message = f"More rooms are already sold: {format_date_counts(error.sold_counts)}."
        raise RefusedValueError("room_count", message) from None
    return f"{format_count(rate.room_count, 'room')} at {format_price(rate.price_cents)}"


OPENING_CALENDAR = Schedule(
    slug="calendar",
    title="Opening calendar",
    icon="calendar",
    description="When each park opens and closes.",
    subject_label="Park",
    list_subjects=list_park_options,
    form_class=OpeningForm,
    input_model=OpeningInput,
    submit_label="Open these days",
    empty_label="Closed",
    load_cells=load_openings,
    save_range=save_opening,
)
TICKET_PRICES = Schedule(
    slug="ticket-prices",
    title="Ticket prices",
    icon="ticket",
    description="Adult, child and senior prices by day.",
    subject_label="Ticket",
    list_subjects=list_combination_options,
    form_class=TicketPriceForm,
    input_model=TicketPriceInput,
    submit_label="Save prices",
    empty_label="Not on sale",
    load_cells=load_prices,
    save_range=save_prices,
)
PARK_CAPACITY = Schedule(
    slug="capacity",
    title="Park capacity",
    icon="users",
    description="How many tickets each day can sell.",
    subject_label="Park",
    list_subjects=list_park_options,
    form_class=CapacityForm,
    input_model=ParkCapacityInput,
    submit_label="Save capacity",
    empty_label="Not on sale",
    load_cells=load_capacities,
    save_range=save_capacity,
)
ROOM_RATES = Schedule(
    slug="room-rates",
    title="Room rates",
    icon="bed",
    description="The price and number of rooms by night.",
    subject_label="Room",
    list_subjects=list_room_options,
    form_class=RoomRateForm,
    input_model=RoomRateInput,
    submit_label="Save rates",
    empty_label="Not on sale",
    load_cells=load_room_rates,
    save_range=save_room_rate,
)
SCHEDULES_BY_SLUG = {
    schedule.slug: schedule
    for schedule in (OPENING_CALENDAR, TICKET_PRICES, PARK_CAPACITY, ROOM_RATES)
}
