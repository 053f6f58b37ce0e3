from datetime import datetime
from uuid import uuid4

import pytest

from marvento.clock import to_local
from marvento.mail.outbox import deliver_outbox_mails
from tests.factories.dining import RESTAURANT_ID, build_table_body
from tests.fake_clock import TOMORROW


@pytest.fixture
def get_slots(client):
    def request_slots(day=TOMORROW, party_size=2, restaurant_id=RESTAURANT_ID):
        params = {"restaurantId": restaurant_id, "date": str(day), "partySize": party_size}
        return client.get("/table-slots", params=params)

    return request_slots


@pytest.fixture
def list_free_times(get_slots):
    """Return the resort's wall-clock time of each available slot."""
    return lambda *args, **kwargs: [
        f"{to_local(datetime.fromisoformat(slot['slotStart'])):%H:%M}"
        for slot in get_slots(*args, **kwargs).json()
        if slot["isAvailable"]
    ]


@pytest.fixture
def book_table(client, auth_headers):
    def post_booking(*args, idempotency_key=None, **overrides):
        headers = {**auth_headers, "Idempotency-Key": idempotency_key or str(uuid4())}
        body = build_table_body(*args, **overrides)
        return client.post("/table-bookings", headers=headers, json=body)

    return post_booking


@pytest.fixture
def cancel_table(client, auth_headers):
    return lambda booking_id: client.post(
        f"/table-bookings/{booking_id}/cancel", headers=auth_headers
    )


@pytest.fixture
def deliver_mails(run_async, context, mailer):
    def deliver_and_list():
        run_async(deliver_outbox_mails, context)
        return mailer.sent_mails

    return deliver_and_list
