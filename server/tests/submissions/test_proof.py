import pytest

from tests.support.missions import post_submission
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("proof_types", "text", "expected_message"),
    [
        (["photo"], "Done", "A photo is required"),
        (["video"], "Done", "A video is required"),
        (["video", "photo"], "Done", "A photo or video is required"),
        (["text"], " \n\u00a0\u3000", "Text is required"),
        (["text", "photo"], None, "A photo or text is required"),
        (["text", "video", "photo"], "", "A photo, video or text is required"),
    ],
)
async def test_missing_proof_is_named(
    student_client, release_new_mission, proof_types, text, expected_message
):
    release = await release_new_mission(proof_types=proof_types)

    response = await post_submission(student_client, release, text=text)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_any_one_proof_type_is_enough(student_client, release_new_mission, factory, student):
    release = await release_new_mission(proof_types=["text", "photo"])
    photo = await factory.create_photo(student)

    response = await post_submission(student_client, release, text=None, mediaKey=str(photo.key))

    assert (response.json()["mediaType"], response.json()["media"]["width"]) == ("photo", 400)


async def test_video_does_not_replace_a_photo(
    student_client, release_new_mission, factory, student
):
    release = await release_new_mission(proof_types=["photo"])
    video = await factory.create_video(student)

    response = await post_submission(student_client, release, mediaKey=str(video.key))

    assert get_error(response) == (422, "proof_required")


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(180, 201), (181, 422)])
async def test_video_proof_is_limited_to_three_minutes(
    student_client, release_new_mission, factory, student, duration_sec, expected_status
):
    release = await release_new_mission(proof_types=["video"])
    video = await factory.create_video(student, duration_sec=duration_sec)

    response = await post_submission(student_client, release, mediaKey=str(video.key))

    assert response.status_code == expected_status


async def test_another_users_upload_is_refused(student_client, release, factory, classmate):
    photo = await factory.create_photo(classmate)

    response = await post_submission(student_client, release, mediaKey=str(photo.key))

    assert get_error(response) == (422, "unknown_media")


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 422)])
async def test_text_limit_counts_code_points(student_client, release, length, expected_status):
    response = await post_submission(student_client, release, text="💛" * length)

    assert response.status_code == expected_status
