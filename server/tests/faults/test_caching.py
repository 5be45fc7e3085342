import pytest

from tests.support.api import create_photo_entry


@pytest.mark.parametrize("path", ["/account", "/entries/{id}/photo", "/export.csv"])
async def test_no_response_may_be_stored_by_a_cache(live_client, path):
    entry = await create_photo_entry(live_client, source="manual")

    response = await live_client.get(path.format(id=entry["id"]))

    assert response.headers["Cache-Control"] == "no-store"
