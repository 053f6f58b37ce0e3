from sqlmodel import select

from marvento.staff.accounts import remove_staff_user
from marvento.staff.changes import PAGE_SIZE
from marvento.staff.models import ChangeLogEntry, StaffUser
from tests.factories.staff import create_staff_user
from tests.fake_clock import NOW
from tests.payments.concurrency import run_interleaved
from tests.staff.console_client import read_text


def get_user_path(db, email):
    return f"/staff/users/{db.exec(select(StaffUser.id).filter_by(email=email)).one()}"


def test_an_added_operator_can_sign_in(administrator, anonymous, mailer):
    administrator.post("/staff/users", {"email": " Pau@Marvento.Example", "role": "operator"})

    anonymous.sign_in("pau@marvento.example", mailer)

    assert anonymous.get("/staff/gate").url.path == "/staff/gate"


def test_a_repeated_address_is_refused(administrator):
    response = administrator.post("/staff/users", {"email": "admin@marvento.example"})

    assert "already has an account" in read_text(response)


def test_a_promotion_applies_to_an_open_session(administrator, operator, db):
    path = get_user_path(db, "operator@marvento.example")

    administrator.post(f"{path}/role", {"role": "administrator"})

    assert operator.get("/staff/users").status_code == 200


def test_removing_a_user_ends_their_session(administrator, operator, db):
    administrator.post(f"{get_user_path(db, 'operator@marvento.example')}/remove")

    assert operator.get("/staff/gate").url.path == "/staff/sign-in"


def test_the_last_administrator_cannot_be_removed(administrator, db):
    response = administrator.post(f"{get_user_path(db, 'admin@marvento.example')}/remove")

    assert "The resort needs an administrator" in read_text(response)


def test_the_last_administrator_cannot_become_an_operator(administrator, db):
    path = get_user_path(db, "admin@marvento.example")

    response = administrator.post(f"{path}/role", {"role": "operator"})

    assert "The resort needs an administrator" in read_text(response)


def test_two_administrators_cannot_remove_each_other_at_once(db, context, run_async):
    first_id, second_id = create_staff_user(db).id, create_staff_user(db).id

    _, second_result = run_async(
        run_interleaved,
        context,
        lambda session: remove_staff_user(session, first_id),
        lambda session: remove_staff_user(session, second_id),
    )

    assert second_result == "last_administrator"


def test_the_change_log_shows_what_changed_with_who_and_when(administrator):
    administrator.post("/staff/users", {"email": "pau@marvento.example", "role": "operator"})

    text = read_text(administrator.get("/staff/changes"))

    assert (
        "pau@marvento.example as an operator admin@marvento.example Wed 16 Jun 2027, 12:00" in text
    )


def test_the_change_log_continues_on_an_older_page(administrator, db):
    db.add_all(
        ChangeLogEntry(id=number, author="ana", description=f"Change {number}.", created_at=NOW)
        for number in range(1, PAGE_SIZE + 2)
    )
    db.commit()

    first_page = administrator.get("/staff/changes")
    second_page = administrator.get("/staff/changes?before=2")

    assert 'href="/staff/changes?before=2"' in first_page.text
    assert ("Change 1." in first_page.text, "Change 1." in second_page.text) == (False, True)
