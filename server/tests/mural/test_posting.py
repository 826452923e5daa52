import pytest

from tests.support.mural import list_posts
from tests.support.responses import get_error


async def send_post(client, school_class, **fields):
    return await client.post("/posts", json={"classId": str(school_class.id), **fields})


async def test_new_post_appears_in_the_feed(student_client, classmate_client, school_class):
    response = await send_post(student_client, school_class, text=" Hello ")

    assert response.status_code == 201
    assert response.json()["text"] == "Hello"
    assert await list_posts(classmate_client, school_class) == [response.json()]


async def test_post_needs_text_or_media(student_client, school_class):
    response = await send_post(student_client, school_class, text=" \n ")

    assert get_error(response) == (422, "empty_post")


async def test_post_with_media_needs_no_text(student_client, school_class, factory, student):
    video = await factory.create_video(student)

    response = await send_post(student_client, school_class, mediaKey=str(video.key))

    assert response.json()["mediaType"] == "video"
    assert response.json()["media"]["durationSec"] == 10


async def test_video_of_a_post_can_exceed_three_minutes(
    student_client, school_class, factory, student
):
    video = await factory.create_video(student, duration_sec=181)

    response = await send_post(student_client, school_class, mediaKey=str(video.key))

    assert response.status_code == 201


async def test_another_users_upload_is_refused(student_client, school_class, factory, classmate):
    photo = await factory.create_photo(classmate)

    response = await send_post(student_client, school_class, mediaKey=str(photo.key))

    assert get_error(response) == (422, "unknown_media")


@pytest.mark.parametrize(("emoji_count", "status_code"), [(1000, 201), (1001, 422)])
async def test_post_length_counts_code_points(
    student_client, school_class, emoji_count, status_code
):
    response = await send_post(student_client, school_class, text="😀" * emoji_count)

    assert response.status_code == status_code


async def test_coordinator_posts_in_a_class_they_do_not_teach(coordinator_client, school_class):
    response = await send_post(coordinator_client, school_class, text="Welcome")

    assert response.json()["author"]["role"] == "coordinator"
