"""Schemathesis sends valid and invalid requests for every operation to a real API process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from dev.write_openapi import OPENAPI_PATH
from tests.support.assistant_api import build_model_reply
from tests.support.routes import ROUTES, create_row_for_path

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_no_generated_request_causes_a_server_error(
    deployment, model_server, live_client, method, path
):
    model_server.set_responses(build_model_reply())
    operation = SCHEMA[path][method]
    cases = [operation.as_strategy(mode) for mode in schemathesis.GenerationMode]
    if "{id}" in path:
        # A random id ends at the 404.
        row = await create_row_for_path(live_client, path)
        cases.append(operation.as_strategy(path_parameters={"id": row["id"]}))
    headers = {"Authorization": live_client.headers["Authorization"]}

    @given(case=st.one_of(cases))
    @settings(
        derandomize=True,
        max_examples=12,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case):
        response = case.call(deployment.api_urls[0], headers=headers)
        assert response.status_code < 500, response.text

    send_request()
