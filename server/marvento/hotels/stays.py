"""The calendar rules of a stay."""

from datetime import date, datetime, time, timedelta

from marvento.clock import Period, combine_local, get_local_date, list_dates
from marvento.payments.errors import DateUnavailableError

MAX_NIGHT_COUNT = 14
CHECK_IN_TIME = time(15)
CHECK_OUT_TIME = time(11)
CANCELLATION_NOTICE = timedelta(hours=48)


def validate_stay_dates(check_in: date, check_out: date, now: datetime) -> None:
    if check_in < get_local_date(now):
        field, code = "checkIn", "date_in_past"
    elif check_out <= check_in:
        field, code = "checkOut", "check_out_not_after_check_in"
    elif (check_out - check_in).days > MAX_NIGHT_COUNT:
        field, code = "checkOut", "stay_too_long"
    else:
        return
    raise DateUnavailableError(
        f"A stay is 1 to {MAX_NIGHT_COUNT} nights from today on;"
        f" got checkIn {check_in} and checkOut {check_out}.",
        code=code,
        field_errors={field: code},
    )


def list_nights(check_in: date, check_out: date) -> list[date]:
    """The night that starts on `check_out` is not part of the stay."""
    return list_dates(check_in, check_out - timedelta(days=1))


def get_stay_period(check_in: date, check_out: date) -> Period:
    return Period(combine_local(check_in, CHECK_IN_TIME), combine_local(check_out, CHECK_OUT_TIME))


def get_cancellation_deadline(check_in: date) -> datetime:
    return combine_local(check_in, CHECK_IN_TIME) - CANCELLATION_NOTICE
