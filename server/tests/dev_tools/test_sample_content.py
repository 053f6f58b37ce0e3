from collections import Counter

import pytest

from dev.seed.runner import SAMPLE_DIRECTORY
from marvento.catalogue.enums import Intensity, PoiType, ServiceKind, ShopCategory, ShowCategory
from marvento.i18n import Locale


def collect_translations(value):
    """Yield every translated text inside a dumped record."""
    if isinstance(value, dict) and Locale.ES in value:
        yield value
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            yield from collect_translations(child)


@pytest.fixture
def featured_pois(sample_pois):
    return [poi for poi in sample_pois if poi.type is not PoiType.SERVICE]


@pytest.mark.parametrize(
    ("poi_type", "minimum"), [("attraction", 50), ("show", 12), ("restaurant", 20), ("shop", 15)]
)
def test_sample_has_enough_pois_of_each_type(sample_pois, poi_type, minimum):
    assert sum(poi.type == poi_type for poi in sample_pois) >= minimum


@pytest.mark.parametrize("park_id", ["marvento-park", "circuito", "laguna"])
def test_each_park_has_every_intensity(sample_pois, park_id):
    assert {poi.intensity for poi in sample_pois if poi.park_id == park_id} >= set(Intensity)


@pytest.mark.parametrize(
    ("field", "enum_class"),
    [
        ("show_category", ShowCategory),
        ("shop_category", ShopCategory),
        ("service_kind", ServiceKind),
    ],
)
def test_every_category_occurs(sample_pois, field, enum_class):
    assert {getattr(poi, field) for poi in sample_pois} >= set(enum_class)


def test_eight_restaurants_have_table_service(sample_pois):
    assert sum(poi.service_type == "table" for poi in sample_pois) >= 8


def test_some_table_restaurants_are_in_hotels(sample_pois):
    assert any(poi.service_type == "table" and poi.hotel_id for poi in sample_pois)


def test_every_restaurant_has_a_menu(sample_files, sample_pois):
    expected = {poi.id for poi in sample_pois if poi.type is PoiType.RESTAURANT}

    assert {menu.value.restaurant_id for menu in sample_files.menus} == expected


def test_five_hotels_have_three_room_types_each(sample_files):
    assert list(Counter(sample_files.hotel_ids_by_room_type.values()).values()) == [3] * 5


def test_sample_has_five_promotions(sample_files):
    assert len(sample_files.promotions) == 5


@pytest.mark.parametrize("field", ["name", "description"])
def test_featured_pois_have_their_own_text(featured_pois, field):
    assert len({getattr(poi, field)[Locale.ES] for poi in featured_pois}) == len(featured_pois)


def test_every_description_is_in_four_languages(sample_pois):
    assert [poi.id for poi in sample_pois if set(poi.description) != set(Locale)] == []


@pytest.mark.parametrize("table", ["parks", "hotels", "room_types", "pois", "menus", "promotions"])
def test_no_text_is_partly_translated(sample_files, table):
    records = [record.value.model_dump() for record in getattr(sample_files, table)]

    assert [text for text in collect_translations(records) if len(text) not in (1, 4)] == []


def test_featured_pois_and_room_types_have_a_photo(sample_files, featured_pois):
    records = featured_pois + [room_type.value for room_type in sample_files.room_types]

    assert [record.id for record in records if not record.photos] == []


def test_hotels_and_headline_rides_have_several_photos(sample_files, sample_pois):
    records = [poi for poi in sample_pois if poi.is_headline]
    records += [hotel.value for hotel in sample_files.hotels]

    assert [record.id for record in records if len(record.photos) < 2] == []


def test_photos_take_less_than_eight_megabytes():
    assert sum(path.stat().st_size for path in (SAMPLE_DIRECTORY / "photos").iterdir()) < 8 * 10**6
