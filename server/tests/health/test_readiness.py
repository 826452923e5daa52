from tests.support.clients import open_app_client


async def get_readiness_error(settings, **overrides):
    async with open_app_client(settings.model_copy(update=overrides)) as client:
        response = await client.get("/health/ready")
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


async def test_health_does_not_depend_on_the_database(settings):
    overrides = {"database_url": f"{settings.database_url}_missing"}

    async with open_app_client(settings.model_copy(update=overrides)) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"service": "kindpatch"})
