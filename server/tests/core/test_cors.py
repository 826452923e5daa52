from tests.support.clients import open_app_client

PREVIEW_ORIGIN = "https://preview.example"


async def test_no_origin_is_allowed_by_default(anonymous_client):
    response = await anonymous_client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_only_a_listed_origin_is_allowed(settings):
    cors_settings = settings.model_copy(update={"cors_origins": [PREVIEW_ORIGIN]})

    async with open_app_client(cors_settings) as client:
        listed_response = await client.get("/health", headers={"Origin": PREVIEW_ORIGIN})
        other_response = await client.get("/health", headers={"Origin": "https://other.example"})

    assert listed_response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert "Access-Control-Allow-Origin" not in other_response.headers
