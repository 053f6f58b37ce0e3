from marvento.auth import email_codes
from marvento.staff.console import COOKIE_NAME
from tests.factories.staff import create_staff_user
from tests.staff.console_client import read_code, read_text


def is_signed_in(console):
    response = console.get("/staff/", follow_redirects=False)
    return response.headers["location"] != "/staff/sign-in"


def test_signs_in_with_a_spaced_code_and_an_address_in_any_case(anonymous, db, mailer):
    create_staff_user(db, email="ana@marvento.example")
    anonymous.request_code("  Ana@Marvento.Example ")
    code = read_code(mailer.sent_mails[0])

    anonymous.post("/staff/sign-in/code", {"code": f"{code[:3]} {code[3:]}"})

    assert is_signed_in(anonymous)


def test_an_unknown_address_sees_the_code_form_but_gets_no_mail(anonymous, mailer):
    response = anonymous.request_code("stranger@example.com")

    assert "Check your email" in read_text(response)
    assert mailer.sent_mails == []


def test_a_wrong_code_is_refused(anonymous, db, mailer):
    anonymous.request_code(create_staff_user(db).email)
    wrong_code = f"{(int(read_code(mailer.sent_mails[0])) + 1) % 10**6:06d}"

    response = anonymous.post("/staff/sign-in/code", {"code": wrong_code})

    assert "That code is wrong or has expired" in read_text(response)
    assert not is_signed_in(anonymous)


def test_a_visitor_code_does_not_open_the_console(anonymous, client, db, mailer):
    email = create_staff_user(db, email="ana@example.com").email
    anonymous.request_code(email)
    client.post("/auth/code", json={"email": email})

    anonymous.post("/staff/sign-in/code", {"code": read_code(mailer.sent_mails[-1])})

    assert not is_signed_in(anonymous)


def test_an_invalid_address_is_kept_beside_its_error(anonymous):
    response = anonymous.request_code("ana@")

    assert 'value="ana@"' in response.text
    assert "Enter an address such as" in read_text(response)


def test_a_mail_outage_does_not_reveal_a_staff_address(anonymous, db, mailer):
    mailer.is_available = False
    emails = [create_staff_user(db).email, "stranger@example.com"]

    statuses = [[anonymous.request_code(email).status_code for _ in range(6)] for email in emails]

    assert statuses[0] == statuses[1]


def test_a_mail_outage_is_logged(anonymous, db, mailer, caplog):
    mailer.is_available = False

    anonymous.request_code(create_staff_user(db).email)

    assert "Staff sign-in code was not delivered" in caplog.text


def test_the_code_of_an_unknown_address_does_not_sign_in(anonymous, monkeypatch):
    monkeypatch.setattr(email_codes, "generate_email_code", lambda: "123456")
    anonymous.request_code("stranger@example.com")

    anonymous.post("/staff/sign-in/code", {"code": "123456"})

    assert not is_signed_in(anonymous)


def test_the_cookie_is_secure_and_hidden_from_scripts(anonymous):
    cookie = anonymous.get("/staff/sign-in").headers["set-cookie"].lower()

    assert {"secure", "httponly", "samesite=lax", "path=/staff"} <= set(cookie.split("; "))


def test_signing_out_revokes_a_copy_of_the_cookie(operator, anonymous):
    anonymous.http.cookies.set(COOKIE_NAME, operator.http.cookies[COOKIE_NAME])

    operator.post("/staff/sign-out")

    assert not is_signed_in(anonymous)


def test_a_session_expires_after_sixteen_hours(operator, clock):
    clock.advance(hours=16)

    assert not is_signed_in(operator)


def test_an_unknown_path_gets_an_html_page_with_security_headers(anonymous):
    response = anonymous.get("/staff/unknown")

    assert (response.status_code, "Page not found" in read_text(response)) == (404, True)
    assert "default-src 'self'" in response.headers["content-security-policy"]


def test_signing_in_returns_to_the_requested_page(anonymous, db, mailer):
    anonymous.get("/staff/bookings?query=7KQ2M")
    anonymous.request_code(create_staff_user(db).email)

    response = anonymous.post("/staff/sign-in/code", {"code": read_code(mailer.sent_mails[0])})

    assert response.url == "https://testserver/staff/bookings?query=7KQ2M"


def test_a_sixth_code_request_is_refused(anonymous):
    responses = [anonymous.request_code("stranger@example.com") for _ in range(6)]

    assert "Too many codes were requested" in read_text(responses[-1])


def get_status_token(console, role="administrator"):
    return console.get("/staff/sign-in/status", params={"role": role}).headers.get("x-csrf-token")


def test_the_status_of_a_session_has_its_csrf_token(administrator):
    assert get_status_token(administrator) == administrator.csrf_token


def test_the_status_has_no_token_without_a_session(anonymous):
    anonymous.get("/staff/sign-in")

    assert get_status_token(anonymous, "operator") is None


def test_the_status_has_no_token_shortly_before_the_session_expires(administrator, clock):
    clock.advance(hours=15, minutes=50)

    assert get_status_token(administrator) is None


def test_the_status_has_no_token_for_a_form_of_a_higher_role(operator):
    assert get_status_token(operator, "administrator") is None
