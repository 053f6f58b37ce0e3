import re

import pytest

from marvento.staff.catalogue.records.router import PAGE_SIZE
from tests.factories.catalogue import create_poi
from tests.staff.catalogue.page_forms import RECORDS_PATH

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


def test_the_query_count_does_not_grow_with_the_list(db, list_shop_ids, sql_statements):
    def count_queries():
        sql_statements.clear()
        list_shop_ids()
        return len([statement for statement in sql_statements if "pois" in statement])

    create_shops(db, range(1))
    initial_count = count_queries()
    create_shops(db, range(1, 10))

    assert count_queries() == initial_count
