"""One request per operation that succeeds, with every documented parameter and field."""

from dataclasses import dataclass
from uuid import uuid4

from sqlmodel import Session

from marvento.accounts.models import User
from tests.auth.sign_in import obtain_code
from tests.bad_input.mutations import ApiRequest
from tests.factories.catalogue import PARK_ID
from tests.factories.dining import RESTAURANT_ID, build_table_body, create_table_booking
from tests.factories.sales import build_booking_body, build_order_body, build_search
from tests.fake_clock import TOMORROW
from tests.fakes.mailer import FakeMailer
from tests.payments.visitor import Visitor

ATTRACTION_ID = "coaster"
LOCALE = {"locale": "en"}


@dataclass
class Scenario:
    """A signed-in user who has bought and booked nothing yet."""

    db: Session
    user: User
    visitor: Visitor
    mailer: FakeMailer
    feed_headers: dict[str, str]


def build_creation(body):
    return ApiRequest(headers={"Idempotency-Key": str(uuid4())}, body=body)


def build_retry(visitor, purchase):
    visitor.decline(purchase)
    body = {"expectedTotalCents": purchase["totalCents"]}
    return ApiRequest(path={"id": purchase["id"]}, body=body)


def build_order_request(scenario):
    return ApiRequest(path={"id": scenario.visitor.create_order()["id"]})


def build_stay_request(scenario):
    return ApiRequest(path={"id": scenario.visitor.create_booking()["id"]})


def build_payment_page_request(scenario):
    reference = scenario.visitor.create_order()["paymentRef"]
    return ApiRequest(path={"reference": reference}, query={"error": "unknown"})


def build_verification(scenario):
    email = scenario.user.email
    code = obtain_code(scenario.visitor.client, scenario.mailer, email)
    return ApiRequest(body={"email": email, "code": code, **LOCALE})


# An operation that is not listed takes no input.
REQUEST_BUILDERS = {
    "update_poi_live": lambda scenario: ApiRequest(
        headers=scenario.feed_headers,
        body=[{"poiId": ATTRACTION_ID, "status": "open", "waitMinutes": 5}],
    ),
    "get_catalogue": lambda _: ApiRequest(query=LOCALE),
    "get_wait_forecast": lambda _: ApiRequest(query={"parkId": PARK_ID, "date": TOMORROW}),
    "list_ticket_availability": lambda _: ApiRequest(query={"parkIds": PARK_ID}),
    "create_order": lambda _: build_creation(build_order_body(expectedTotalCents=10_000)),
    "get_order": build_order_request,
    "cancel_order": build_order_request,
    "retry_order_payment": lambda scenario: build_retry(
        scenario.visitor, scenario.visitor.create_order()
    ),
    "list_room_offers": lambda _: ApiRequest(query=build_search()),
    "list_alternative_room_offers": lambda _: ApiRequest(query=build_search()),
    "create_hotel_booking": lambda _: build_creation(build_booking_body(expectedTotalCents=20_000)),
    "get_hotel_booking": build_stay_request,
    "cancel_hotel_booking": build_stay_request,
    "retry_hotel_booking_payment": lambda scenario: build_retry(
        scenario.visitor, scenario.visitor.create_booking()
    ),
    "show_card_form": build_payment_page_request,
    "show_result": build_payment_page_request,
    "list_table_slots": lambda _: ApiRequest(
        query={"restaurantId": RESTAURANT_ID, "date": TOMORROW, "partySize": 2}
    ),
    "create_table_booking": lambda _: build_creation(build_table_body(notes="Window")),
    "cancel_table_booking": lambda scenario: ApiRequest(
        path={"id": create_table_booking(scenario.db, scenario.user).id}
    ),
    "request_code": lambda scenario: ApiRequest(body={"email": scenario.user.email, **LOCALE}),
    "verify_code": build_verification,
    "update_account": lambda _: ApiRequest(
        body={"displayName": "Ana", "phone": "+34 600 000 000", **LOCALE}
    ),
    "add_favourite": lambda _: ApiRequest(path={"poiId": ATTRACTION_ID}),
    "remove_favourite": lambda _: ApiRequest(path={"poiId": ATTRACTION_ID}),
    "search_origins": lambda _: ApiRequest(query={"query": "Reus", **LOCALE}),
    "list_transport_options": lambda _: ApiRequest(
        query=LOCALE, body={"lat": 41.39, "lng": 2.17, "partySize": 2, "hasCar": True}
    ),
}
