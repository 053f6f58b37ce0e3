import pytest


@pytest.fixture
def update_profile(client, auth_headers):
    return lambda **changes: client.patch("/account", json=changes, headers=auth_headers)


def test_profile_changes_are_normalised_and_saved(client, auth_headers, update_profile):
    update_profile(displayName="  Núria O'Neill ", phone="+34 (600) 12-34.56", locale="ca")

    profile = client.get("/account", headers=auth_headers).json()

    assert profile["displayName"] == "Núria O'Neill"
    assert profile["phone"] == "+34600123456"
    assert profile["locale"] == "ca"


def test_omitted_fields_keep_their_values(update_profile):
    update_profile(displayName="Ana", phone="600123456")

    profile = update_profile(locale="fr").json()

    assert (profile["displayName"], profile["phone"]) == ("Ana", "600123456")


@pytest.mark.parametrize("empty_phone", [None, "", "  "])
def test_empty_phone_removes_the_number(update_profile, empty_phone):
    update_profile(phone="600123456")

    assert update_profile(phone=empty_phone).json()["phone"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "  "),
        ("displayName", "a" * 81),
        ("displayName", "A\x00"),
        ("phone", "call me"),
        ("phone", "123"),
        ("locale", "de"),
    ],
)
def test_invalid_value_is_a_field_error(update_profile, field, value):
    assert list(update_profile(**{field: value}).json()["fieldErrors"]) == [field]
