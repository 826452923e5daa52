"""The role checks of the routes behind the Admin screen. They precede any record lookup."""

import pytest

RECORD_ID = "00000000-0000-4000-8000-000000000000"
COLLECTIONS = ["/classes", "/values", "/missions", "/patches", "/lessons", "/media-items"]

READ_ROUTES = [
    ("GET", f"{path}{suffix}") for path in COLLECTIONS for suffix in ["", f"/{RECORD_ID}"]
]
RECORD_WRITE_ROUTES = [
    (method, f"{path}/{RECORD_ID}") for path in COLLECTIONS for method in ["PATCH", "DELETE"]
]
COORDINATOR_ROUTES = [
    *[("POST", path) for path in COLLECTIONS],
    *RECORD_WRITE_ROUTES,
    ("PUT", f"/classes/{RECORD_ID}/members/{RECORD_ID}"),
    ("DELETE", f"/classes/{RECORD_ID}/members/{RECORD_ID}"),
    ("PUT", "/values/order"),
    ("PUT", f"/values/{RECORD_ID}/mission-order"),
    ("POST", f"/lessons/{RECORD_ID}/copy"),
    ("POST", f"/classes/{RECORD_ID}/lessons/copy"),
    ("GET", "/school/summary"),
]


@pytest.mark.parametrize(("method", "path"), READ_ROUTES + COORDINATOR_ROUTES)
async def test_route_refuses_an_anonymous_request(anonymous_client, method, path):
    assert (await anonymous_client.request(method, path, json={})).status_code == 401


@pytest.mark.parametrize(("method", "path"), COORDINATOR_ROUTES)
async def test_route_refuses_a_teacher(teacher_client, method, path):
    response = await teacher_client.request(method, path, json={})

    assert (response.status_code, response.json()["code"]) == (403, "coordinator_only")


@pytest.mark.parametrize(("method", "path"), RECORD_WRITE_ROUTES)
async def test_write_to_an_unknown_record_is_not_found(coordinator_client, method, path):
    assert (await coordinator_client.request(method, path, json={})).status_code == 404
