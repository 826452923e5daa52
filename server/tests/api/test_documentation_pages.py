import pytest


@pytest.mark.parametrize("path", ["/docs", "/redoc"])
async def test_page_with_third_party_scripts_is_not_served(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 404
