import pytest


@pytest.fixture
def get_live(client):
    def get_entry(poi_id):
        return next(entry for entry in client.get("/poi-live").json() if entry["poiId"] == poi_id)

    return get_entry
