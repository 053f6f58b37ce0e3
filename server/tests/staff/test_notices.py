import pytest

from tests.factories.catalogue import PARK_ID, create_park, create_resort
from tests.staff.console_client import read_text

NOTICES_PATH = "/staff/live/notices"


@pytest.fixture
def publish(operator, db):
    create_resort(db)
    create_park(db)
    defaults = {"park_id": PARK_ID, "text-es": " Viento fuerte ", "duration": "1 hour"}
    return lambda values=None: operator.post(NOTICES_PATH, defaults | (values or {}))


@pytest.fixture
def list_notices(client):
    return lambda locale="es": client.get(f"/catalogue?locale={locale}").json()["notices"]


@pytest.mark.parametrize(("locale", "expected"), [("en", "Strong wind"), ("fr", "Viento fuerte")])
def test_visitors_read_a_notice_in_their_language_or_spanish(
    publish, list_notices, locale, expected
):
    publish({"text-en": "Strong wind"})

    assert [notice["text"] for notice in list_notices(locale)] == [expected]


@pytest.mark.parametrize(
    ("duration", "expected"),
    [("1 hour", "Wed 16 Jun 2027, 13:00"), ("Rest of the day", "Thu 17 Jun 2027, 05:00")],
)
def test_a_notice_expires_after_the_chosen_duration(publish, duration, expected):
    assert f"Main Park {expected}" in read_text(publish({"duration": duration}))


def test_a_notice_without_spanish_keeps_the_typed_text(publish, list_notices):
    response = publish({"text-es": " ", "text-en": "Strong wind"})

    assert "Fill this in. English Strong wind" in read_text(response)
    assert list_notices() == []


def test_markup_in_a_notice_stays_text(publish):
    response = publish({"text-es": "<b>Viento</b>"})

    assert "<b>" not in response.text
    assert "<b>Viento</b>" in read_text(response)


def test_a_withdrawn_notice_leaves_the_app(operator, publish, list_notices):
    publish()

    operator.post(f"{NOTICES_PATH}/{list_notices()[0]['id']}/withdraw")

    assert list_notices() == []
