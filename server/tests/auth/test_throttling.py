import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from kindpatch.auth.models import ThrottleCounter
from kindpatch.auth.throttling import (
    Limit,
    count_attempt,
    delete_expired_counters,
    throttle_failures,
)
from kindpatch.core.errors import ThrottledError
from tests.support.clients import create_asgi_client, open_app_client
from tests.support.responses import get_error
from tests.support.sign_in import exhaust_client_limit, fail_sign_ins, sign_in
from tests.support.times import get_relative_time

SINGLE_ATTEMPT_LIMIT = Limit("test", "subject", max_count=1, window=timedelta(minutes=1))


async def expire_counters(factory):
    for counter in await factory.list_records(ThrottleCounter):
        await factory.save_record(counter, expires_at=get_relative_time(seconds=-1))


async def test_nine_failures_do_not_block_the_account(anonymous_client, student):
    await fail_sign_ins(anonymous_client, student.email, 9)

    assert (await sign_in(anonymous_client, student.email)).status_code == 200


async def test_ten_failures_block_the_right_password_for_five_minutes(anonymous_client, student):
    await fail_sign_ins(anonymous_client, student.email, 10)

    response = await sign_in(anonymous_client, student.email)

    assert get_error(response) == (429, "throttled")
    assert 240 < int(response.headers["Retry-After"]) <= 300


async def test_blocked_account_does_not_block_a_classmate(anonymous_client, student, classmate):
    await fail_sign_ins(anonymous_client, student.email, 10)

    assert (await sign_in(anonymous_client, classmate.email)).status_code == 200


async def test_unknown_address_is_blocked_like_an_account(anonymous_client):
    await fail_sign_ins(anonymous_client, "nobody@school.example", 10)

    assert (await sign_in(anonymous_client, "nobody@school.example")).status_code == 429


async def test_parallel_failures_are_throttled_after_ten(anonymous_client, student):
    requests = [sign_in(anonymous_client, student.email, "wrong") for _ in range(30)]

    responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}


async def test_parallel_successes_are_not_counted(anonymous_client, student):
    responses = await asyncio.gather(*[sign_in(anonymous_client, student.email) for _ in range(30)])

    assert {response.status_code for response in responses} == {200}


async def test_success_is_refused_if_the_limit_was_reached_meanwhile(database):
    with pytest.raises(ThrottledError):
        async with throttle_failures(database, SINGLE_ATTEMPT_LIMIT):
            await count_attempt(database, [SINGLE_ATTEMPT_LIMIT])


async def test_block_ends_with_its_window(anonymous_client, student, factory):
    await fail_sign_ins(anonymous_client, student.email, 10)
    await expire_counters(factory)

    await fail_sign_ins(anonymous_client, student.email, 1)

    assert (await sign_in(anonymous_client, student.email)).status_code == 200


async def test_block_holds_in_another_application_instance(anonymous_client, student, settings):
    await fail_sign_ins(anonymous_client, student.email, 10)
    async with open_app_client(settings) as other_client:
        response = await sign_in(other_client, student.email)
    assert response.status_code == 429


async def test_300_failures_block_the_client_address(anonymous_client, student, factory):
    await exhaust_client_limit(anonymous_client, factory)

    response = await sign_in(anonymous_client, student.email)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) <= 60


async def test_blocked_client_address_does_not_block_another(
    anonymous_client, app, student, factory
):
    await exhaust_client_limit(anonymous_client, factory)
    response = await sign_in(create_asgi_client(app, client_address="192.0.2.1"), student.email)

    assert response.status_code == 200


async def test_job_deletes_only_expired_counters(anonymous_client, database, factory):
    await fail_sign_ins(anonymous_client, "nobody@school.example", 1)
    await expire_counters(factory)
    await count_attempt(database, [SINGLE_ATTEMPT_LIMIT])

    await delete_expired_counters(database)

    counters = await factory.list_records(ThrottleCounter)
    assert [counter.key for counter in counters] == [SINGLE_ATTEMPT_LIMIT.key]
