import pytest

from marvento.catalogue.images import MAX_UPLOAD_BYTES
from marvento.catalogue.inputs import MAX_PHOTO_COUNT
from tests.factories.catalogue import create_photo, create_poi, create_promotion
from tests.factories.images import create_image_file
from tests.staff.catalogue.page_forms import read_errors, read_values, submit_form

PHOTO_FILES = {"photos-upload": ("front.png", create_image_file())}
UNUSABLE_FILES = {
    "HEIC is not supported": b"\x00\x00\x00\x18ftypheic" + bytes(32),
    "not a JPEG, PNG or WebP": b"%PDF-1.7",
    "damaged": create_image_file("JPEG", size=(640, 480))[:-2000],
    "larger than 20 MB": bytes(MAX_UPLOAD_BYTES + 1),
}


@pytest.fixture
def create_shop_with_photos(db, resort):
    def create(photo_count):
        photo_ids = [create_photo(db, id=f"photo-{index}").id for index in range(photo_count)]
        create_poi(db, zone_id="old-port", shop_category="sweets", photo_ids=photo_ids)

    return create


def test_an_uploaded_photo_is_served_to_the_app(client, submit_record, shop_values, get_catalogue):
    submit_record("shops/new", shop_values, PHOTO_FILES)

    [path] = get_catalogue()["pois"][0]["photos"]
    assert client.get(path).headers["content-type"] == "image/webp"


@pytest.mark.parametrize("cause", UNUSABLE_FILES)
def test_a_refused_file_names_its_cause_and_keeps_the_form(submit_record, shop_values, cause):
    files = {"photos-upload": ("front.jpg", UNUSABLE_FILES[cause])}

    page = submit_record("shops/new", shop_values, files)

    assert read_errors(page)["photos"].startswith("front.jpg wasn’t added.")
    assert cause in read_errors(page)["photos"]
    assert read_values(page)["name-es"] == ["El Bazar"]


def test_a_photo_survives_an_error_in_another_field(
    administrator, submit_record, shop_values, get_catalogue
):
    refused_page = submit_record("shops/new", shop_values | {"name-es": ""}, PHOTO_FILES)

    submit_form(administrator, refused_page, {"name-es": "El Bazar"})

    assert len(get_catalogue()["pois"][0]["photos"]) == 1


def test_photos_can_be_reordered_and_removed(create_shop_with_photos, submit_record):
    create_shop_with_photos(3)

    page = submit_record("shops/gift-shop/edit", {"photos": ["photo-2", "photo-0"]})

    assert page.status_code == 200
    assert read_values(page)["photos"] == ["photo-2", "photo-0"]


def test_a_photo_above_the_limit_is_refused(create_shop_with_photos, submit_record):
    create_shop_with_photos(MAX_PHOTO_COUNT)

    page = submit_record("shops/gift-shop/edit", files=PHOTO_FILES)

    assert "There is room for 12 photos." in read_errors(page)["photos"]


def test_a_promotion_needs_a_stored_photo(db, submit_record):
    create_promotion(db)

    page = submit_record("promotions/summer-offer/edit", {"photo": "unknown"})

    assert read_errors(page) == {"photo": "Add a photo."}


def test_an_upload_replaces_the_photo_of_a_promotion(db, submit_record, get_catalogue):
    create_promotion(db)
    files = {"photo-upload": ("banner.png", create_image_file())}

    submit_record("promotions/summer-offer/edit", files=files)

    assert "summer-offer-photo" not in get_catalogue()["promotions"][0]["imageUrl"]
