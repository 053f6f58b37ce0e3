from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from marvento.catalogue.images import MAX_UPLOAD_BYTES, InvalidPhotoError, process_image
from marvento.catalogue.photos import get_photo_path, store_photo
from tests.factories.images import create_image_file


def open_image(content):
    return Image.open(BytesIO(content))


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_served_as_webp(client, call_service, image_format):
    photo_id = call_service(store_photo, create_image_file(image_format))

    response = client.get(get_photo_path(photo_id))

    assert response.headers["Content-Type"] == "image/webp"
    assert open_image(response.content).format == "WEBP"


def test_photo_may_be_cached_forever(client, call_service):
    photo_id = call_service(store_photo, create_image_file())

    assert "immutable" in client.get(get_photo_path(photo_id)).headers["Cache-Control"]


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 800)), ("small", (480, 240))])
def test_large_photo_is_resized(client, call_service, size, expected):
    photo_id = call_service(store_photo, create_image_file("JPEG", size=(2000, 1000)))

    response = client.get(get_photo_path(photo_id), params={"size": size})

    assert open_image(response.content).size == expected


def test_same_upload_twice_is_one_photo(call_service):
    photo_ids = {call_service(store_photo, create_image_file()) for _ in range(2)}

    assert len(photo_ids) == 1


def test_missing_photo_is_an_uncached_404(client):
    response = client.get(get_photo_path("abc123"))

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


def test_rotated_photo_is_turned_upright():
    data = create_image_file("JPEG", size=(64, 48), exif=create_exif(ExifTags.Base.Orientation, 6))

    assert open_image(process_image(data).content).size == (48, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_removed(image_format):
    data = create_image_file(image_format, exif=create_exif(ExifTags.Base.Artist, "Private Name"))

    image = process_image(data)

    assert b"Private Name" not in image.content + image.thumbnail


def test_optimised_webp_is_not_encoded_again():
    data = create_image_file("WEBP")

    assert process_image(data).content == data


def test_dominant_color_is_found():
    assert process_image(create_image_file(color="#0b8450")).dominant_color == "#0b8450"


def test_transparency_becomes_white():
    data = create_image_file(mode="RGBA", color=(0, 0, 0, 0))

    assert process_image(data).dominant_color == "#ffffff"


def test_sixteen_bit_greyscale_keeps_its_tone():
    data = create_image_file(mode="I;16", color=0x8000)

    assert process_image(data).dominant_color == "#808080"


@pytest.mark.parametrize(
    ("create_data", "expected_code"),
    [
        (lambda: bytes(MAX_UPLOAD_BYTES + 1), "photo_too_large"),
        (lambda: create_image_file(mode="1", color=0, size=(8000, 8000)), "photo_too_large"),
        (lambda: b"\x00\x00\x00\x18ftypheic" + bytes(64), "photo_heic"),
        (lambda: create_image_file("GIF"), "photo_unsupported"),
        (lambda: b"", "photo_unsupported"),
        (lambda: create_image_file("JPEG", size=(640, 480))[:2000], "photo_damaged"),
        (lambda: create_image_file("WEBP")[:40], "photo_damaged"),
    ],
    ids=["bytes", "pixels", "heic", "gif", "empty", "truncated-jpeg", "truncated-webp"],
)
def test_unusable_upload_is_refused_with_its_reason(create_data, expected_code):
    with pytest.raises(InvalidPhotoError) as error:
        process_image(create_data())

    assert error.value.code == expected_code


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"unreadable"],
    ids=["srgb", "unreadable"],
)
def test_photo_with_a_color_profile_keeps_its_colors(profile):
    data = create_image_file(color="#0b8450", icc_profile=profile)

    assert process_image(data).dominant_color == "#0b8450"
