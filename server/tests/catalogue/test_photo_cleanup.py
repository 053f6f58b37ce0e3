import pytest
from sqlmodel import select

from marvento.catalogue.models import Photo
from marvento.catalogue.photo_cleanup import delete_unused_photos
from marvento.catalogue.photos import store_photo
from tests.factories import catalogue as factories
from tests.factories.images import create_image_file


@pytest.fixture
def run_job_after(run_async, context, clock, db):
    """Run the job now and again after `days`, and return the ids of the remaining photos."""

    def run(days):
        run_async(delete_unused_photos, context)
        clock.advance(days=days)
        run_async(delete_unused_photos, context)
        return db.exec(select(Photo.id)).all()

    return run


def test_an_unused_photo_is_deleted_after_the_retention_period(db, run_job_after):
    factories.create_photo(db)

    assert run_job_after(days=31) == []


def test_the_photo_of_an_unsaved_form_is_kept_meanwhile(db, run_job_after):
    factories.create_photo(db, id="a1")

    assert run_job_after(days=29) == ["a1"]


@pytest.mark.parametrize(
    "create_record",
    [
        factories.create_park,
        factories.create_hotel,
        factories.create_room_type,
        factories.create_poi,
    ],
)
def test_the_photo_of_an_archived_record_is_kept(db, run_job_after, create_record):
    factories.create_photo(db, id="a1")
    create_record(db, photo_ids=["a1"], is_archived=True)

    assert run_job_after(days=31) == ["a1"]


def test_the_photo_of_a_promotion_is_kept(db, run_job_after):
    photo_id = factories.create_promotion(db).photo_id

    assert run_job_after(days=31) == [photo_id]


def test_uploading_a_photo_again_restarts_its_retention_period(call_service, run_job_after):
    photo_id = call_service(store_photo, create_image_file())
    run_job_after(days=29)

    call_service(store_photo, create_image_file())

    assert run_job_after(days=2) == [photo_id]
