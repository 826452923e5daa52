import pytest


@pytest.mark.parametrize("escaped_text", [r"a\u0000b", r"a\ud800b"])
async def test_unstorable_text_is_422(anonymous_client, escaped_text):
    response = await anonymous_client.post(
        "/auth/login",
        content=f'{{"email": "{escaped_text}", "password": "password"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["email"]


async def test_validation_error_does_not_echo_a_password(anonymous_client):
    credentials = {"email": "a@school.example", "password": "secret" * 30}

    response = await anonymous_client.post("/auth/login", json=credentials)

    assert response.status_code == 422
    assert "secret" not in response.text


async def test_unknown_route_uses_the_error_format(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
