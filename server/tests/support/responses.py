"""Reads the list envelope and the error format."""


def get_error(response):
    return response.status_code, response.json()["code"]


async def list_items(client, path, **parameters):
    response = await client.get(path, params=parameters)
    return response.raise_for_status().json()["items"]
