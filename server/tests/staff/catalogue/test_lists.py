import re

import pytest

from marvento.catalogue.models import Poi
from marvento.staff.catalogue.records.listing import PAGE_SIZE
from tests.factories.catalogue import create_menu, create_poi, create_restaurant
from tests.factories.dining import create_table_service
from tests.staff.catalogue.page_forms import RECORDS_PATH
from tests.staff.console_client import read_text
from tests.staff.loaded_rows import record_loaded_rows

TRANSLATED_TEXT = {"es": "Texto", "en": "Text", "ca": "Text", "fr": "Texte"}


@pytest.fixture
def list_shop_ids(administrator, resort):
    def list_ids(**params):
        page = administrator.get(f"{RECORDS_PATH}/shops", params=params)
        return re.findall(r'shops/([\w-]+)/edit"', page.text)

    return list_ids


def create_shops(db, indexes):
    for index in indexes:
        create_poi(db, id=f"shop-{index}", sort_order=index)


def test_search_ignores_case_accents_and_language(db, list_shop_ids):
    create_poi(db, id="first", name={"es": "El Cañón", "en": "The Canyon"})
    create_poi(db, id="second")

    assert list_shop_ids(query=" CANON el") == ["first"]


def test_search_finds_the_records_of_a_zone(db, list_shop_ids):
    create_poi(db, id="first", zone_id="old-port")
    create_poi(db, id="second")

    assert list_shop_ids(query="puerto viejo") == ["first"]


def test_search_finds_a_table_service_by_restaurant_and_meal(db, administrator):
    create_table_service(db, id="first")
    create_table_service(db, id="second", meal="dinner")

    page = administrator.get(f"{RECORDS_PATH}/table-services", params={"query": "tavern dinner"})

    assert re.findall(r'([\w-]+)/edit"', page.text) == ["second"]


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_search_has_no_wildcards(db, list_shop_ids, character):
    create_poi(db, id="first", name={"es": f"Todo {character}"})
    create_poi(db, id="second")

    assert list_shop_ids(query=character) == ["first"]


def test_search_ignores_nul(db, list_shop_ids):
    create_poi(db, id="first")

    assert list_shop_ids(query="fir\x00st") == ["first"]


def test_each_filter_counts_the_matches_of_the_search(db, administrator, resort):
    create_poi(db, id="match-1", name=TRANSLATED_TEXT, description=TRANSLATED_TEXT)
    create_poi(db, id="match-2")
    create_poi(db, id="match-3", is_archived=True)
    create_poi(db, id="other")

    page = administrator.get(f"{RECORDS_PATH}/shops", params={"query": "match"})

    assert "Active · 2 Untranslated · 1 Archived · 1" in read_text(page)


@pytest.mark.parametrize(
    ("texts", "is_untranslated"),
    [
        ({}, False),
        ({"name": {"es": "Paella"}, "description": {}}, False),
        ({"name": {"es": "Sopa", "en": "Soup"}}, True),
        ({"description": {"es": "Texto"}}, True),
        ({"title": TRANSLATED_TEXT | {"fr": ""}}, True),
    ],
)
def test_the_filter_and_the_label_of_a_menu_agree(db, administrator, texts, is_untranslated):
    item = dict.fromkeys(("title", "name", "description"), TRANSLATED_TEXT) | texts
    create_restaurant(db)
    create_menu(db, sections=[{"title": item.pop("title"), "items": [item]}])

    text = read_text(administrator.get(f"{RECORDS_PATH}/menus"))

    assert ("Untranslated · 1" in text, "French" in text) == (is_untranslated, is_untranslated)


def test_the_untranslated_filter_lists_records_that_lack_a_language(db, list_shop_ids):
    create_poi(db, id="complete", name=TRANSLATED_TEXT, description=TRANSLATED_TEXT)
    create_poi(db, id="incomplete", name=TRANSLATED_TEXT)

    assert list_shop_ids(show="untranslated") == ["incomplete"]


def test_a_proper_name_needs_no_translation(db, list_shop_ids):
    create_poi(db, name={"es": "El Faro"}, description=TRANSLATED_TEXT)

    assert list_shop_ids(show="untranslated") == []


def test_archived_records_have_their_own_list(db, list_shop_ids):
    create_poi(db, id="active")
    create_poi(db, id="archived", is_archived=True)

    assert (list_shop_ids(), list_shop_ids(show="archived")) == (["active"], ["archived"])


def test_a_long_list_is_paginated(db, list_shop_ids):
    create_shops(db, range(PAGE_SIZE + 1))

    assert list_shop_ids(page=2) == [f"shop-{PAGE_SIZE}"]


def test_a_page_past_the_end_shows_the_last_page(db, list_shop_ids):
    create_shops(db, range(1))

    assert list_shop_ids(page=10**30) == ["shop-0"]


def test_only_the_records_of_the_page_are_loaded(db, list_shop_ids):
    create_shops(db, range(PAGE_SIZE + 1))
    create_restaurant(db)

    with record_loaded_rows(Poi) as pois:
        list_shop_ids(page=2)

    assert [poi.id for poi in pois] == [f"shop-{PAGE_SIZE}"]


def test_the_query_count_does_not_grow_with_the_list(db, list_shop_ids, sql_statements):
    def count_queries():
        sql_statements.clear()
        list_shop_ids()
        return len([statement for statement in sql_statements if "pois" in statement])

    create_shops(db, range(1))
    initial_count = count_queries()
    create_shops(db, range(1, 10))

    assert count_queries() == initial_count
