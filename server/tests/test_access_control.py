from uuid import uuid4

import pytest

from tests.support import api
from tests.support.routes import ROUTES, create_row_for_path

PUBLIC_PATHS = {
    "/auth/signup",
    "/auth/login",
    "/auth/code/request",
    "/auth/code/verify",
    "/healthz",
}
# Valid for every route with an id in its path, since unknown fields are ignored.
UPDATE_BODY = {"name": "Renamed", "exercises": [{"name": "Row"}], "done": True}


@pytest.mark.parametrize(
    ("method", "path"), [(method, path) for method, path in ROUTES if path not in PUBLIC_PATHS]
)
async def test_every_private_route_needs_a_token(anonymous_client, method, path):
    response = await anonymous_client.request(method, path.format(id=uuid4(), date=api.TODAY))

    assert api.read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"), [(method, path) for method, path in ROUTES if "{id}" in path]
)
async def test_another_users_row_is_a_404_on_every_route(client, other_client, method, path):
    row = await create_row_for_path(other_client, path)
    url = path.format(id=row["id"], date=api.TODAY)

    response = await client.request(method, url, json=UPDATE_BODY)

    assert api.read_error(response) == (404, "not_found")
    assert (await other_client.request(method, url, json=UPDATE_BODY)).is_success


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/entries", api.build_entry()),
        ("/gym-sessions", api.build_gym_session()),
        ("/habits", {"name": "Walk", "days": [1]}),
        ("/routines", UPDATE_BODY),
    ],
)
async def test_creating_with_another_users_id_is_a_404(client, other_client, path, body):
    row = api.read_json(await other_client.post(path, json=body))

    response = await client.post(path, json=body | {"id": row["id"]})

    assert api.read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "url",
    [
        f"/days/{api.TODAY}",
        f"/habit-checks?startDate={api.TODAY}&endDate={api.TODAY}",
        "/habits",
        "/meals/frequent",
        "/routines",
    ],
)
async def test_another_users_writes_do_not_change_a_list(client, other_client, url):
    expected = api.read_json(await client.get(url))

    await api.create_entry(other_client, source="manual", items=[api.build_item()])
    await api.update_metrics(other_client, steps=100)
    await api.check_habit(other_client, await api.create_habit(other_client))
    await api.create_routine(other_client)

    assert api.read_json(await client.get(url)) == expected
