from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from passlib.hash import pbkdf2_sha256
from sqlmodel import select

from marvento.auth.cleanup import delete_expired_auth_records
from marvento.auth.email_codes import CodePurpose, send_email_code
from marvento.auth.models import EmailCode, RateLimitCounter
from marvento.i18n import Locale
from tests.auth.sign_in import EMAIL, create_wrong_code, obtain_code, request_code, verify_code
from tests.factories.accounts import create_user


def verify_in_parallel(client, code, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: verify_code(client, code), range(request_count)))


def test_mailed_code_gives_a_token_that_opens_the_account(client, mailer):
    token = verify_code(client, obtain_code(client, mailer)).json()["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_address_matches_regardless_of_case_and_spaces(client, mailer, db):
    user = create_user(db, email=EMAIL)
    code = obtain_code(client, mailer, " Ana@Example.com")

    response = verify_code(client, code, "ANA@EXAMPLE.COM  ")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_may_contain_spaces(client, mailer):
    code = obtain_code(client, mailer)

    assert verify_code(client, f" {code[:3]} {code[3:]} ").status_code == 200


def test_only_a_hash_of_the_code_is_stored(client, mailer, db):
    code = obtain_code(client, mailer)

    assert pbkdf2_sha256.verify(code, db.exec(select(EmailCode)).one().code_hash)


def test_replies_are_the_same_for_known_and_unknown_addresses(client, mailer, db):
    create_user(db, email="known@example.com")

    def get_replies(email):
        code_reply = request_code(client, email)
        wrong_code = create_wrong_code(mailer.sent_mails[-1].subject[:6])
        return code_reply.status_code, code_reply.text, verify_code(client, wrong_code, email).text

    assert get_replies("known@example.com") == get_replies("unknown@example.com")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(seconds=599), 200), (timedelta(minutes=10), 400)]
)
def test_code_is_valid_for_ten_minutes(client, mailer, clock, age, expected_status):
    code = obtain_code(client, mailer)
    clock.advance(seconds=age.total_seconds())

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, mailer, failure_count, expected_status):
    code = obtain_code(client, mailer)
    for _ in range(failure_count):
        verify_code(client, create_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_parallel_guesses_share_the_five_attempts(client, mailer, db):
    wrong_code = create_wrong_code(obtain_code(client, mailer))

    responses = verify_in_parallel(client, wrong_code, 20)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 4, "code_expired": 16}
    assert db.exec(select(EmailCode)).one().attempt_count == 5


def test_code_works_once(client, mailer):
    code = obtain_code(client, mailer)
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "code_expired"


def test_parallel_uses_of_one_code_give_one_session(client, mailer):
    responses = verify_in_parallel(client, obtain_code(client, mailer), 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


def test_new_code_replaces_the_old_one(client, mailer):
    old_code = obtain_code(client, mailer)
    new_code = obtain_code(client, mailer)

    assert verify_code(client, old_code).json()["code"] == "code_incorrect"
    assert verify_code(client, new_code).status_code == 200


def test_code_is_bound_to_its_address(client, mailer):
    code = obtain_code(client, mailer)

    assert verify_code(client, code, "other@example.com").status_code == 400


def test_staff_code_does_not_sign_in_a_visitor(client, mailer, context, run_async):
    run_async(send_email_code, context, CodePurpose.STAFF, EMAIL, Locale.EN)

    assert verify_code(client, mailer.sent_mails[0].subject[:6]).status_code == 400


@pytest.mark.parametrize(
    ("locale", "expected_heading"),
    [
        ("es", "Tu código de acceso"),
        ("en", "Your sign-in code"),
        ("ca", "El teu codi"),
        ("fr", "Votre code de connexion"),
    ],
)
def test_mail_is_translated_in_both_parts(client, mailer, locale, expected_heading):
    request_code(client, locale=locale)

    [mail] = mailer.sent_mails
    for part in (mail.text, mail.html):
        assert expected_heading in part
        assert mail.subject[:6] in part


@pytest.mark.parametrize(("fields", "expected_locale"), [({"locale": "ca"}, "ca"), ({}, "fr")])
def test_sign_in_changes_the_locale_only_if_given(client, mailer, db, fields, expected_locale):
    create_user(db, email=EMAIL, locale=Locale.FR)

    response = verify_code(client, obtain_code(client, mailer), **fields)

    assert response.json()["user"]["locale"] == expected_locale


def test_smtp_failure_is_a_retryable_error(client, mailer):
    mailer.is_available = False

    response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert "Retry-After" in response.headers


def test_smtp_failure_keeps_the_previous_code_valid(client, mailer):
    code = obtain_code(client, mailer)
    mailer.is_available = False
    request_code(client)

    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "ana", "ana@example", "a\x00@example.com", f"{EMAIL}\r\nBcc: x", "a" * 300 + EMAIL],
)
def test_malformed_address_is_a_field_error(client, email):
    assert list(request_code(client, email).json()["fieldErrors"]) == ["email"]


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦"])
def test_malformed_code_is_a_field_error(client, code):
    assert list(verify_code(client, code).json()["fieldErrors"]) == ["code"]


def test_cleanup_deletes_expired_codes_and_counters(client, clock, context, run_async, db):
    request_code(client, "expired@example.com")
    clock.advance(days=1)
    request_code(client, "current@example.com")

    run_async(delete_expired_auth_records, context)

    assert db.exec(select(EmailCode.email)).all() == ["current@example.com"]
    assert min(db.exec(select(RateLimitCounter.expires_at))) > clock.now()
