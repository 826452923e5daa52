"""Reads the error format, the list envelope and the profile."""


def get_error(response):
    return response.status_code, response.json()["code"]


def get_titles(response):
    return [item["title"] for item in response.json()["items"]]


async def list_items(client, path, **parameters):
    response = await client.get(path, params=parameters)
    return response.raise_for_status().json()["items"]


async def get_profile(client):
    return (await client.get("/me")).raise_for_status().json()
