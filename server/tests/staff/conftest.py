import pytest
from sqlmodel import select

from marvento.staff.models import ChangeLogEntry, StaffRole
from tests.factories.staff import create_staff_user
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
