"""Sign-in and password reset requests, and the throttled states that they lead to."""

from kindpatch.auth.models import ThrottleCounter
from tests.support.factory import PASSWORD

NEW_PASSWORD = "battery staple"


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def fail_sign_ins(client, email, failure_count):
    for _ in range(failure_count):
        assert (await sign_in(client, email, "wrong password")).status_code == 401


async def exhaust_client_limit(client, factory, remaining_count=0):
    """Leave the address of `client` with `remaining_count` of its 300 failures."""
    await fail_sign_ins(client, "nobody@school.example", 1)
    [counter] = await factory.list_records(ThrottleCounter, ThrottleCounter.key.like("client:%"))
    await factory.save_record(counter, attempt_count=299 - remaining_count)
    await fail_sign_ins(client, "nobody@school.example", 1)


async def issue_reset_code(staff_client, user):
    return (await staff_client.post(f"/users/{user.id}/password-reset")).json()["code"]


async def accept_reset_code(client, code):
    body = {"code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset/accept", json=body)
