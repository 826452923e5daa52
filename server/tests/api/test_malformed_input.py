"""Sends each malformed value in each field of each route. Only that field differs from valid."""

import json

import pytest

from tests.api.route_table import ROUTES
from tests.api.routes import OPENAPI_DOCUMENT, substitute_values

# JSON source text, because an encoder refuses some of these.
MALFORMED_JSON_VALUES = {
    "NUL": r'"long enough\u0000text"',
    "lone surrogate": r'"long enough\ud800text"',
    "nesting past the parser's limit": "[" * 20_000 + "]" * 20_000,
    "nesting within the parser's limit": "[" * 500 + "]" * 500,
    "integer past 64 bits": "9" * 30,
    "integer past the parser's limit": "9" * 5_000,
    "infinity": "1e999",
    "not a number": "NaN",
}
MALFORMED_URL_VALUES = {"NUL": "a\x00b", "huge integer": "9" * 5_000}


def list_body_fields(route):
    content = route.operation["requestBody"]["content"]["application/json"]
    schema = content["schema"].get("anyOf", [content["schema"]])[0]
    schema_name = schema["$ref"].rpartition("/")[2]
    return list(OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"])


def list_unrefused_cases(responses):
    return [key for key, response in responses.items() if not response.is_client_error]


async def send_body_field(scenario, route, field_name, json_value):
    body = substitute_values(route.body, scenario) | {field_name: "VALUE"}
    return await route.send_request(
        scenario,
        route.allowed_actors[0],
        json=None,
        content=json.dumps(body).replace('"VALUE"', json_value),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("route", [route for route in ROUTES if route.body is not None], ids=str)
async def test_malformed_body_field_is_4xx(scenario, route):
    responses = {
        (field_name, description): await send_body_field(scenario, route, field_name, json_value)
        for field_name in list_body_fields(route)
        for description, json_value in MALFORMED_JSON_VALUES.items()
    }

    assert list_unrefused_cases(responses) == []


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.list_parameters("query")], ids=str
)
async def test_malformed_query_parameter_is_4xx(scenario, route):
    valid_query = substitute_values(route.query, scenario)

    responses = {
        (name, description): await route.send_request(
            scenario, route.allowed_actors[0], params=valid_query | {name: value}
        )
        for name in route.list_parameters("query")
        for description, value in MALFORMED_URL_VALUES.items()
    }

    assert list_unrefused_cases(responses) == []


@pytest.mark.parametrize("route", [route for route in ROUTES if "{" in route.path], ids=str)
async def test_nul_and_surrogate_bytes_in_the_path_are_4xx(scenario, route):
    url = route.path.format_map(dict.fromkeys(route.list_parameters("path"), "a%00%ED%A0%80"))

    response = await route.send_request(
        scenario, route.allowed_actors[0], url=url, headers={"Idempotency-Key": "write-1"}
    )

    assert response.is_client_error
