from datetime import date

from marvento.errors import ConflictError, InvalidInputError


class SoldOutError(ConflictError):
    code = "sold_out"


class DateUnavailableError(InvalidInputError):
    """The date is past, closed or not on sale; `code` says which."""


class PriceChangedError(ConflictError):
    code = "price_changed"

    def __init__(self, expected_total_cents: int, total_cents: int) -> None:
        super().__init__(
            f"The total is {total_cents} cents, not expectedTotalCents={expected_total_cents}."
        )
        self.total_cents = total_cents


class CapacityBelowSoldError(ConflictError):
    code = "capacity_below_sold"

    def __init__(self, capacity: int, sold_counts: dict[date, int]) -> None:
        dates = ", ".join(f"{day} ({count})" for day, count in sold_counts.items())
        super().__init__(f"Capacity {capacity} is below the number sold on {dates}.")
        self.sold_counts = sold_counts
