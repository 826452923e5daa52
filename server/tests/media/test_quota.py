import asyncio

import pytest

from kindpatch.media import throttling
from kindpatch.media.formats import MEBIBYTE
from tests.media.samples import (
    list_files,
    upload_file,
)
from tests.support.times import get_relative_time


@pytest.fixture
def single_file_quota(monkeypatch):
    monkeypatch.setattr(throttling, "STUDENT_QUOTA", throttling.UploadQuota(1, MEBIBYTE))


@pytest.mark.usefixtures("single_file_quota")
async def test_exhausted_quota_is_429_with_retry_after(student_client, factory, student):
    await factory.create_photo(student, created_at=get_relative_time(minutes=-50))

    response = await upload_file(student_client)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) == pytest.approx(600, abs=30)


@pytest.mark.usefixtures("single_file_quota")
async def test_quota_ignores_uploads_older_than_an_hour(student_client, factory, student):
    await factory.create_photo(student, created_at=get_relative_time(minutes=-61))

    assert (await upload_file(student_client)).status_code == 201


@pytest.mark.usefixtures("single_file_quota")
async def test_quota_ignores_other_users(student_client, factory, classmate):
    await factory.create_photo(classmate)

    assert (await upload_file(student_client)).status_code == 201


@pytest.mark.usefixtures("single_file_quota")
async def test_parallel_uploads_cannot_exceed_the_quota(student_client, media_directory):
    responses = await asyncio.gather(*(upload_file(student_client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]
    assert len(list_files(media_directory)) == 2


@pytest.mark.parametrize(("role", "expected_status"), [("student", 429), ("coordinator", 201)])
async def test_staff_have_a_larger_byte_quota(factory, create_client, role, expected_status):
    user = await factory.create_user(role)
    for _ in range(3):
        await factory.create_video(user, byte_count=throttling.GIBIBYTE)

    response = await upload_file(await create_client(user))

    assert response.status_code == expected_status
