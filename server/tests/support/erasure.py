"""The request that erases a user."""


async def erase_user(client, user):
    assert (await client.post(f"/users/{user.id}/erase")).status_code == 204
