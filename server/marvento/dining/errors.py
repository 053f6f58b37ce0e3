from collections.abc import Mapping
from datetime import date
from uuid import UUID

from marvento.errors import ConflictError


class TableAlreadyBookedError(ConflictError):
    code = "table_already_booked"

    def __init__(self, booking_id: UUID) -> None:
        super().__init__(f"The user has table booking {booking_id} for this restaurant and date.")
        self.booking_id = booking_id


class SeatsBelowBookedError(ConflictError):
    """`booked_counts` holds the peak number of seats of each date that exceeds `seat_count`."""

    code = "seats_below_booked"

    def __init__(self, seat_count: int, booked_counts: Mapping[date, int]) -> None:
        dates = ", ".join(f"{day} ({count})" for day, count in sorted(booked_counts.items()))
        super().__init__(f"seat_count {seat_count} is below the seats booked on {dates}.")
        self.booked_counts = booked_counts
