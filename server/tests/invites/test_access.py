import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/invites"),
        ("POST", "/invites"),
        ("GET", "/invites/cards"),
        ("POST", "/invites/retry-mail"),
        *((method, f"/invites/{'0' * 32}") for method in ("GET", "PATCH", "DELETE")),
    ],
)
async def test_route_is_for_coordinators(teacher_client, method, path):
    assert (await teacher_client.request(method, path)).status_code == 403
