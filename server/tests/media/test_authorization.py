import pytest

from kindpatch.core.models import get_current_time
from kindpatch.lessons.models import LessonVideo
from kindpatch.media.models import MediaFile

CLASS_READERS = {"student", "classmate", "teacher", "coordinator"}
EVERYONE = CLASS_READERS | {"outsider", "other_teacher"}
DOWNLOAD_REQUESTS = [("GET", ""), ("HEAD", ""), ("GET", "/thumbnail"), ("HEAD", "/thumbnail")]


@pytest.fixture
def list_readers(
    key,
    student_client,
    classmate_client,
    teacher_client,
    coordinator_client,
    outsider_client,
    other_teacher_client,
):
    """Return a function that names the users who can download the student's upload."""
    clients = {
        "student": student_client,
        "classmate": classmate_client,
        "teacher": teacher_client,
        "coordinator": coordinator_client,
        "outsider": outsider_client,
        "other_teacher": other_teacher_client,
    }

    async def list_names():
        return {
            name
            for name, client in clients.items()
            if (await client.get(f"/media/{key}")).status_code == 200
        }

    return list_names


@pytest.fixture
async def post(factory, school_class, student, key):
    return await factory.create_post(school_class, student, media_key=key)


@pytest.fixture
async def share(factory, other_class, teacher, post):
    return await factory.create_post(other_class, teacher, text="", shared_from_post_id=post.id)


@pytest.fixture
async def submission(factory, release, student, key):
    return await factory.create_submission(release, student, media_key=key)


@pytest.fixture
async def submission_card(factory, school_class, student, submission):
    return await factory.create_post(
        school_class, student, kind="submission", submission_id=submission.id
    )


@pytest.fixture
async def report(factory, post, classmate):
    """A report of a photo that its author has since removed from the post."""
    report = await factory.create_report(post, classmate)
    await factory.save_record(post, media_key=None)
    return report


@pytest.mark.parametrize(("method", "path_suffix"), DOWNLOAD_REQUESTS)
async def test_outsider_is_refused(outsider_client, post, method, path_suffix):
    url = f"/media/{post.media_key}{path_suffix}"

    response = await outsider_client.request(method, url, headers={"Range": "bytes=0-1"})

    assert response.status_code == 404


async def test_unattached_upload_is_private(list_readers):
    assert await list_readers() == {"student"}


@pytest.mark.usefixtures("post")
async def test_post_photo_is_for_the_class(list_readers):
    assert await list_readers() == CLASS_READERS


async def test_hidden_post_photo_is_for_its_teachers(list_readers, factory, post):
    await factory.save_record(post, hidden=True)

    assert await list_readers() == {"teacher"}


@pytest.mark.usefixtures("post")
async def test_removed_members_lose_access(list_readers, factory, student, classmate):
    await factory.remove_memberships(student)
    await factory.remove_memberships(classmate)

    assert await list_readers() == {"teacher", "coordinator"}


@pytest.mark.usefixtures("share")
async def test_share_exposes_the_photo_to_its_class(list_readers):
    assert await list_readers() == EVERYONE


@pytest.mark.usefixtures("share")
async def test_hiding_the_source_withdraws_the_share(list_readers, factory, post):
    await factory.save_record(post, hidden=True)

    assert await list_readers() == {"teacher"}


async def test_hidden_share_is_refused_to_its_students(list_readers, factory, share):
    await factory.save_record(share, hidden=True)

    assert await list_readers() == EVERYONE - {"outsider"}


@pytest.mark.usefixtures("submission")
async def test_proof_is_for_the_student_and_teacher(list_readers):
    assert await list_readers() == {"student", "teacher"}


@pytest.mark.usefixtures("submission_card")
async def test_submission_card_exposes_the_proof_to_the_class(list_readers):
    assert await list_readers() == CLASS_READERS


async def test_student_keeps_the_proof_of_a_hidden_card(list_readers, factory, submission_card):
    await factory.save_record(submission_card, hidden=True)

    assert await list_readers() == {"student", "teacher"}


async def test_profile_photo_is_for_the_class(list_readers, factory, student, key):
    await factory.save_record(student, photo_key=key)

    assert await list_readers() == CLASS_READERS


async def test_patch_image_is_for_everyone(list_readers, factory, value, key):
    await factory.create_patch(value, image_key=key)

    assert await list_readers() == EVERYONE


async def test_lesson_video_is_for_staff(list_readers, factory, school_class, key):
    lesson = await factory.create_lesson(school_class)
    await factory.save_record(LessonVideo(lesson_id=lesson.id, position=0, media_key=key))

    assert await list_readers() == {"teacher", "coordinator"}


async def test_published_library_item_is_for_everyone(list_readers, factory, key):
    await factory.create_media_item(MediaFile(key=key))

    assert await list_readers() == EVERYONE


async def test_draft_library_item_is_for_coordinators(list_readers, factory, key):
    await factory.create_media_item(MediaFile(key=key), published_at=None)

    assert await list_readers() == {"coordinator"}


@pytest.mark.usefixtures("report")
async def test_open_report_keeps_the_photo_for_moderators(list_readers):
    assert await list_readers() == {"teacher", "coordinator"}


async def test_resolved_report_grants_nothing(list_readers, factory, report):
    await factory.save_record(report, resolution="dismissed", resolved_at=get_current_time())

    assert await list_readers() == set()
