import pytest

from kindpatch.audit.models import AuditEntry
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.models import Base
from kindpatch.journey.models import PatchAward
from kindpatch.media.storage import get_media_path
from kindpatch.mural.models import Like, Post
from kindpatch.notifications.models import Notification
from tests.support.erasure import erase_user
from tests.support.responses import get_error
from tests.support.sign_in import issue_reset_code, sign_in


async def list_tables_containing(database, text):
    async with database.read_engine.connect() as connection:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            if text in str((await connection.execute(table.select())).all())
        }


@pytest.fixture
async def student_activity(
    factory, school_class, release, value, student, classmate, student_client, teacher_client,
    store_file,
):  # fmt: skip
    """One record of each kind for `student`. All of their text contains "Maya"."""
    keys = [store_file((await factory.create_photo(student)).key) for _ in range(4)]
    await factory.save_record(student, email="maya@example.org", phone="Maya", photo_key=keys[0])
    await factory.create_invite(school_class, email=student.email, name=student.name)
    post = await factory.create_post(school_class, student, text="Maya", media_key=keys[1])
    await factory.create_report(post, classmate)
    other_post = await factory.create_post(school_class, classmate)
    await factory.create_comment(other_post, student, text="Maya")
    await factory.save_record(Like(post_id=other_post.id, user_id=student.id))
    await factory.create_submission(release, student, text="Maya", media_key=keys[2])
    patch = await factory.create_patch(value)
    await factory.save_record(PatchAward(patch_id=patch.id, student_id=student.id))
    await factory.save_record(Notification(user_id=student.id, kind="mission_released"))
    await student_client.post("/me/erasure-request", headers={"Idempotency-Key": "Maya"})
    await issue_reset_code(teacher_client, student)


@pytest.mark.parametrize("text", ["Maya", "maya@example.org"])
async def test_no_table_keeps_the_users_text(
    coordinator_client, database, student, student_activity, text
):
    await erase_user(coordinator_client, student)

    assert await list_tables_containing(database, text) == set()


async def test_only_the_account_row_and_audit_log_keep_the_users_id(
    coordinator_client, database, student, student_activity
):
    await erase_user(coordinator_client, student)

    assert await list_tables_containing(database, str(student.id)) == {"users", "audit_entries"}


async def test_files_and_thumbnails_are_deleted(
    coordinator_client, settings, student, student_activity
):
    await erase_user(coordinator_client, student)

    assert list(settings.media_directory.glob("*/*")) == []


async def test_unattached_upload_of_another_user_is_kept(
    coordinator_client, factory, settings, store_file, student, classmate
):
    key = store_file((await factory.create_photo(classmate)).key)

    await erase_user(coordinator_client, student)

    assert get_media_path(settings.media_directory, key).exists()


async def test_erasure_works_in_an_archived_class(
    coordinator_client, factory, school_class, student
):
    await factory.create_post(school_class, student)
    await factory.save_record(school_class, archived=True)

    await erase_user(coordinator_client, student)

    assert await factory.list_records(Post) == []


async def test_erased_user_cannot_sign_in(coordinator_client, anonymous_client, student):
    await erase_user(coordinator_client, student)

    assert (await sign_in(anonymous_client, student.email)).status_code == 401


async def test_erasure_applies_to_the_next_request(coordinator_client, student_client, student):
    await erase_user(coordinator_client, student)

    assert (await student_client.get("/me")).status_code == 401


async def test_erased_user_is_not_listed(coordinator_client, student):
    await erase_user(coordinator_client, student)

    assert (await coordinator_client.get("/users?role=student")).json()["items"] == []


async def test_erased_user_cannot_be_reactivated(coordinator_client, student):
    await erase_user(coordinator_client, student)

    response = await coordinator_client.patch(f"/users/{student.id}", json={"deactivated": False})

    assert response.status_code == 404


async def test_erasure_is_audited(coordinator_client, coordinator, factory, student):
    await erase_user(coordinator_client, student)

    [entry] = await factory.list_records(AuditEntry)
    assert (entry.action, entry.staff_id) == ("user_erased", coordinator.id)


async def test_school_video_outlives_its_uploader(
    coordinator_client, factory, settings, store_file
):
    uploader = await factory.create_user("coordinator")
    video = await factory.create_video(uploader)
    store_file(video.key)
    await factory.create_media_item(video)

    await erase_user(coordinator_client, uploader)

    assert get_media_path(settings.media_directory, video.key).exists()


async def test_review_is_kept_as_by_a_former_member(
    coordinator_client, student_client, factory, submission, teacher
):
    await factory.save_record(submission, status="approved", reviewed_by=teacher.id)

    await erase_user(coordinator_client, teacher)

    body = (await student_client.get(f"/submissions/{submission.id}")).json()
    assert (body["status"], body["reviewer"]["name"]) == ("approved", "Former member")


async def test_report_outlives_its_reporter(
    coordinator_client, factory, school_class, student, classmate
):
    await factory.create_report(await factory.create_post(school_class, classmate), student)

    await erase_user(coordinator_client, student)

    assert [report.text for report in await factory.list_records(ContentReport)] == ["Hello"]


async def test_last_coordinator_cannot_be_erased(coordinator_client, coordinator):
    response = await coordinator_client.post(f"/users/{coordinator.id}/erase")

    assert get_error(response) == (409, "last_coordinator")
