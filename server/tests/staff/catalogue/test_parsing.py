from datetime import date, time

import pytest

from marvento.staff.catalogue import parsing


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("12,50", 1250),
        ("12.50", 1250),
        (" 12,5 € ", 1250),
        ("€12", 1200),
        ("0,05", 5),
        ("1.200,50", 120_050),
        ("1,200.50", 120_050),
        ("1 200", 120_000),
    ],
)
def test_amounts_are_parsed_as_typed(text, expected_cents):
    assert parsing.parse_cents(text) == expected_cents


@pytest.mark.parametrize("text", ["12.505", "1.200", "-5", "1e3", "nan", "twelve"])
def test_ambiguous_or_invalid_amounts_are_refused(text):
    with pytest.raises(ValueError, match="does not match"):
        parsing.parse_cents(text)


@pytest.mark.parametrize("text", ["12000", "12 000", "12.000", "12,000"])
def test_integers_may_have_group_separators(text):
    assert parsing.parse_integer(text) == 12_000


@pytest.mark.parametrize("text", ["9:30", "09:30", "9.30", "9,30", "9h30", "0930", "930"])
def test_times_are_parsed_as_typed(text):
    assert parsing.parse_time(text) == time(9, 30)


@pytest.mark.parametrize("text", ["2027-03-01", "01/03/2027", "1-3-2027", "1.3.2027"])
def test_dates_put_the_day_first_unless_they_start_with_the_year(text):
    assert parsing.parse_date(text) == date(2027, 3, 1)


def test_degrees_may_have_a_decimal_comma():
    assert parsing.parse_degrees("-41,25°") == -41.25
