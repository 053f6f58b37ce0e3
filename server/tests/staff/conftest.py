import pytest
from sqlmodel import select

from marvento.staff.models import ChangeLogEntry, StaffRole
from tests.factories.sales import create_room_sale, create_ticket_sale
from tests.factories.staff import create_staff_user
from tests.fake_clock import TODAY
from tests.staff.console_client import ConsoleClient


@pytest.fixture
def anonymous(client):
    return ConsoleClient(client)


@pytest.fixture
def administrator(client, db, mailer):
    staff_user = create_staff_user(db, StaffRole.ADMINISTRATOR, "admin@marvento.example")
    return ConsoleClient(client).sign_in(staff_user.email, mailer)


@pytest.fixture
def operator(client, db, mailer):
    staff_user = create_staff_user(db, StaffRole.OPERATOR, "operator@marvento.example")
    return ConsoleClient(client).sign_in(staff_user.email, mailer)


@pytest.fixture
def list_changes(db):
    """Return the descriptions in the change log, oldest first."""
    return lambda: list(db.exec(select(ChangeLogEntry.description).order_by(ChangeLogEntry.id)))


@pytest.fixture
def order(db, visitor):
    """Two paid adult tickets for today, at 10,000 cents in total."""
    create_ticket_sale(db)
    return visitor.pay(visitor.create_order(visit_date=TODAY))


@pytest.fixture
def stay(db, visitor):
    """Two paid nights from today, at 20,000 cents in total."""
    create_room_sale(db)
    return visitor.pay(visitor.create_booking(check_in=TODAY))
