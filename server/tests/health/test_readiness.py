from httpx import ASGITransport, AsyncClient

from kindpatch.main import create_app


async def get_readiness_error(settings, **overrides):
    app = create_app(settings.model_copy(update=overrides))
    response = await AsyncClient(transport=ASGITransport(app)).get("http://test/health/ready")
    await app.state.database.close()
    return response.status_code, response.json()["message"]


async def test_working_server_is_ready(anonymous_client):
    response = await anonymous_client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"service": "kindpatch"})


async def test_missing_database_fails_readiness(settings):
    error = await get_readiness_error(settings, database_url=f"{settings.database_url}_missing")

    assert error == (503, "Unavailable: database")


async def test_missing_media_directory_fails_readiness(settings, tmp_path):
    error = await get_readiness_error(settings, media_directory=tmp_path / "unmounted")

    assert error == (503, "Unavailable: media directory")
