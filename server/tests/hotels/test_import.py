from tests.factories.catalogue import create_room_type
from tests.factories.sales import VISIT_DATE

RATES = f"""[[rates]]
room_type_id = "double-room"
first_date = {VISIT_DATE}
last_date = 2027-06-30
price_cents = 14200
room_count = 40"""


def test_imported_nights_can_be_booked(import_files, run_import, visitor):
    import_files.write("room_rates.toml", RATES)

    assert run_import() == []
    assert visitor.create_booking()["totalCents"] == 28_400


def test_price_in_euros_is_reported(import_files, run_import):
    import_files.write("room_rates.toml", RATES.replace("14200", "142.00"))

    [issue] = run_import()

    assert "price_cents" in issue


def test_room_count_below_the_number_sold_is_reported(import_files, run_import, visitor):
    import_files.write("room_rates.toml", RATES)
    run_import()
    visitor.create_booking()
    import_files.replace("room_rates.toml", "room_count = 40", "room_count = 0")

    [issue] = run_import()

    assert "below the number sold" in issue


def test_rates_of_an_archived_room_type_are_accepted(db, import_files, run_import):
    create_room_type(db, is_archived=True)
    import_files.write("room_rates.toml", RATES)

    assert run_import() == []
