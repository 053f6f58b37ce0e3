import pytest


def search_origins(client, query, locale="en"):
    response = client.get("/origins", params={"query": query, "locale": locale})
    return [(origin["name"], origin["country"]) for origin in response.json()]


@pytest.mark.parametrize("query", ["Málaga", "malaga", "  MALAGA ", "Málaga, España"])
def test_search_ignores_accents_case_spaces_and_a_country(client, query):
    assert search_origins(client, query)[0] == ("Málaga", "Spain")


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("Londres", "London"), ("Saragossa", "Zaragoza"), ("Gerona", "Girona"), ("Eivissa", "Ibiza")],
)
def test_search_knows_names_in_other_languages(client, query, expected_name):
    assert search_origins(client, query)[0][0] == expected_name


def test_results_are_in_the_requested_language(client):
    assert search_origins(client, "London", locale="es")[0] == ("Londres", "Reino Unido")


def test_a_prefix_ranks_the_largest_city_first(client):
    assert search_origins(client, "bar")[0] == ("Barcelona", "Spain")


def test_an_exact_name_outranks_a_larger_town_with_that_prefix(client):
    assert search_origins(client, "Vic")[0] == ("Vic", "Spain")


def test_search_matches_a_later_word(client):
    assert search_origins(client, "hospitalet de llo")[0][0] == "L'Hospitalet de Llobregat"


@pytest.mark.parametrize("query", ["", " ", "%", "\x00", "zzzzzz"])
def test_a_query_without_a_match_gives_no_origins(client, query):
    assert search_origins(client, query) == []
