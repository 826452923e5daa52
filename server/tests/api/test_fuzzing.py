"""Schemathesis sends valid and invalid requests to each route of the application on loopback.

FUZZ_EXAMPLE_COUNT sets the number of generated cases per route, and FUZZ_SEED the seed. A case
is sent as generated, then by each actor with the ids of existing records. Each test reports its
`request_count` as a property: `pytest -o junit_family=legacy --junitxml FILE`.
"""

import asyncio
import os
import sys
from concurrent.futures import ThreadPoolExecutor

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from tests.api.route_table import EVERYONE, ROUTES
from tests.api.routes import OPENAPI_DOCUMENT, substitute_values

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "2"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# Earlier writes can cause these, so the scenario is restored after one.
STATE_REFUSALS = (401, 403, 404, 409, 410, 429)

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
checks.load_all_checks()
CHECKS = checks.CHECKS.get_by_names(
    [
        "not_a_server_error",
        "status_code_conformance",
        "content_type_conformance",
        "response_schema_conformance",
    ]
)

EXISTING_IDS_BY_FIELD = {
    "classId": "$class_id",
    "classIds": ["$class_id"],
    "commentId": "$comment_id",
    "imageKey": "$key",
    "mediaKey": "$key",
    "missionId": "$mission_id",
    "photoKey": "$key",
    "postId": "$post_id",
    "releaseId": "$release_id",
    "valueId": "$value_id",
    "videoKey": "$video_key",
    "videoKeys": ["$video_key"],
}


def replace_ids(value, existing_ids):
    """Replace each non-empty id field in `value`, at any depth, with an existing record's id."""
    if isinstance(value, list):
        return [replace_ids(item, existing_ids) for item in value]
    if isinstance(value, dict):
        return {
            name: (item and existing_ids.get(name)) or replace_ids(item, existing_ids)
            for name, item in value.items()
        }
    return value


def target_existing_records(case, route, scenario):
    existing_ids = substitute_values(EXISTING_IDS_BY_FIELD, scenario)
    path_values = route.get_path_values(scenario)
    case.path_parameters = {name: str(path_values[name]) for name in case.path_parameters}
    case.query = replace_ids(case.query, existing_ids)
    case.body = replace_ids(case.body, existing_ids)


def keep_one_generated_field(case, route, scenario, data):
    """Make the rest of the body valid, so that the field reaches the route's service."""
    name = data.draw(strategies.sampled_from(sorted(case.body)))
    case.body = substitute_values(route.body, scenario) | {name: case.body[name]}


def fuzz_route(route, scenario, server_url, http_session, loop):
    """Run in a worker thread, because the server runs on `loop`. Return each status code."""
    operation = SCHEMA[route.path][route.method]
    status_codes = []

    def send_request(case, actor_name):
        response = case.call(server_url, http_session, scenario.get_headers(actor_name))
        status_codes.append(response.status_code)
        case.validate_response(response, checks=CHECKS)
        return response.status_code

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=strategies.one_of(*map(operation.as_strategy, GenerationMode)),
        allowed_actor=strategies.sampled_from(route.allowed_actors),
        data=strategies.data(),
    )
    def send_variants(case, allowed_actor, data):
        send_request(case, allowed_actor)
        target_existing_records(case, route, scenario)
        variant_status_codes = {name: send_request(case, name) for name in EVERYONE}
        if route.is_write and variant_status_codes[allowed_actor] in STATE_REFUSALS:
            asyncio.run_coroutine_threadsafe(scenario.restore_records(), loop).result()
        if route.body and case.body and isinstance(case.body, dict):
            keep_one_generated_field(case, route, scenario, data)
            send_request(case, allowed_actor)

    send_variants()
    return status_codes


@pytest.fixture
def http_session():
    with requests.Session() as session:
        # A proxy from the environment must not receive loopback requests.
        session.trust_env = False
        yield session


@pytest.fixture(scope="module")
def untraced_executor():
    """A thread without coverage's tracer, which would only slow Schemathesis down."""
    with ThreadPoolExecutor(1, initializer=sys.settrace, initargs=[None]) as executor:
        yield executor


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_responses_match_the_schema_and_are_never_5xx(
    scenario, server_url, http_session, untraced_executor, route, record_property
):
    loop = asyncio.get_running_loop()

    status_codes = await loop.run_in_executor(
        untraced_executor, fuzz_route, route, scenario, server_url, http_session, loop
    )

    record_property("request_count", len(status_codes))
    record_property("success_count", status_codes.count(route.success_status))
    assert max(status_codes) < 500
