from tests.factories.sales import VISIT_DATE

RANGE = f"first_date = {VISIT_DATE}\nlast_date = {VISIT_DATE}\n"
CALENDAR = f'[[openings]]\npark_id = "main-park"\n{RANGE}open_time = "10:00"\nclose_time = "20:00"'
CAPACITY = f'[[capacities]]\npark_id = "main-park"\n{RANGE}capacity = 500'
PRICES = f"""[[prices]]
park_ids = ["main-park"]
{RANGE}adult_cents = 4900
child_cents = 4200
senior_cents = 4200"""


def write_sale_files(import_files):
    import_files.write("calendar.toml", CALENDAR)
    import_files.write("park_capacity.toml", CAPACITY)
    import_files.write("ticket_prices.toml", PRICES)


def test_imported_date_can_be_ordered(import_files, run_import, visitor):
    write_sale_files(import_files)

    assert run_import() == []
    assert visitor.create_order()["totalCents"] == 9800


def test_unknown_park_is_reported(import_files, run_import):
    import_files.write("ticket_prices.toml", PRICES.replace("main-park", "moon-park"))

    [issue] = run_import()

    assert "ticket_prices.toml" in issue
    assert "moon-park" in issue


def test_capacity_below_the_number_sold_is_reported(import_files, run_import, visitor):
    write_sale_files(import_files)
    run_import()
    visitor.create_order()
    import_files.replace("park_capacity.toml", "500", "1")

    [issue] = run_import()

    assert f"below the number sold on {VISIT_DATE} (2)" in issue
