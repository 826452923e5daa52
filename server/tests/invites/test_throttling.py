from datetime import timedelta

import pytest

from kindpatch.auth.throttling import Limit, create_client_limit


@pytest.fixture
def single_failure_limit(app):
    limit = Limit("client", "test", max_count=1, window=timedelta(minutes=1))
    app.dependency_overrides[create_client_limit] = lambda: limit
    yield
    del app.dependency_overrides[create_client_limit]


@pytest.mark.usefixtures("single_failure_limit")
@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/auth/invite/accept"), ("POST", "/auth/invite/lookup"), ("GET", "/invite/AAAA")],
)
async def test_failed_codes_are_throttled(anonymous_client, method, path):
    body = {"code": "AAAA", "name": "Ana", "password": "new password"}

    responses = [await anonymous_client.request(method, path, json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [404, 429]
    assert "Retry-After" in responses[1].headers
