import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from kindpatch.audit.models import AuditEntry
from kindpatch.mural.models import Like


async def download_export(client, path="/me/export"):
    """Return the content of each entry, by name."""
    response = (await client.get(path)).raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


async def test_export_holds_the_profile(student_client, student):
    entries = await download_export(student_client)

    assert json.loads(entries["profile.json"])["email"] == student.email


async def test_export_holds_no_password_hash(student_client, student):
    entries = await download_export(student_client)

    assert student.password_hash.encode() not in b"".join(entries.values())


async def test_post_names_its_file(student_client, factory, school_class, student, store_file):
    key = store_file((await factory.create_photo(student)).key, b"my drawing")
    await factory.create_post(school_class, student, media_key=key)

    entries = await download_export(student_client)

    [post] = json.loads(entries["posts.json"])
    assert (post["mediaFile"], entries[post["mediaFile"]]) == (f"media/{key}.jpg", b"my drawing")


async def test_submission_has_its_mission_feedback_and_video(
    student_client, factory, release, student, store_file
):
    key = store_file((await factory.create_video(student)).key, b"frames")
    await factory.create_submission(release, student, media_key=key, feedback="Lovely")

    entries = await download_export(student_client)

    [submission] = json.loads(entries["submissions.json"])
    assert (submission["missionTitle"], submission["feedback"]) == ("Write a card", "Lovely")
    assert entries[f"media/{key}.mp4"] == b"frames"


async def test_text_is_readable_without_escapes(student_client, factory, school_class, student):
    await factory.create_comment(
        await factory.create_post(school_class, student), student, text="Olá 🌱"
    )

    assert "Olá 🌱" in (await download_export(student_client))["comments.json"].decode()


async def test_export_holds_nothing_of_a_classmate(
    student_client, factory, school_class, student, classmate, store_file
):
    key = store_file((await factory.create_photo(classmate)).key, b"Theo's photo")
    post = await factory.create_post(school_class, classmate, text="Theo's post", media_key=key)
    await factory.create_comment(post, student)
    await factory.save_record(Like(post_id=post.id, user_id=student.id))
    await factory.create_report(post, student)
    own_post = await factory.create_post(school_class, student)
    await factory.create_comment(own_post, classmate, text="Theo's comment")

    content = b"".join((await download_export(student_client)).values()).decode()

    assert "Theo" not in content
    assert str(classmate.id) not in content


async def test_teachers_export_holds_no_reviewed_work(
    teacher_client, factory, release, teacher, student
):
    await factory.create_submission(release, student, reviewed_by=teacher.id, feedback="Well done")

    assert b"Well done" not in b"".join((await download_export(teacher_client)).values())


async def test_author_does_not_learn_of_a_report(
    student_client, factory, school_class, student, classmate
):
    await factory.create_report(await factory.create_post(school_class, student), classmate)

    assert json.loads((await download_export(student_client))["reports.json"]) == []


async def test_export_lists_the_filed_reports(classmate_client, factory, post, classmate):
    await factory.create_report(post, classmate)

    [report] = json.loads((await download_export(classmate_client))["reports.json"])

    assert (report["className"], report["reason"]) == ("Class 5A", "unkind")


async def test_coordinator_does_not_learn_who_reported_them(
    coordinator_client, factory, school_class, coordinator, student
):
    await factory.create_report(await factory.create_post(school_class, coordinator), student)

    entries = await download_export(coordinator_client, f"/users/{student.id}/export")

    assert json.loads(entries["reports.json"]) == []


@pytest.mark.parametrize(
    ("author_role", "expected_kinds"), [("coordinator", []), ("student", ["content_reported"])]
)
async def test_teachers_export_omits_only_notifications_of_reports_about_the_exporter(
    coordinator_client,
    classmate_client,
    factory,
    school_class,
    coordinator,
    student,
    teacher,
    author_role,
    expected_kinds,
):
    author = {"coordinator": coordinator, "student": student}[author_role]
    post = await factory.create_post(school_class, author)
    body = {"postId": str(post.id), "reason": "unkind"}
    (await classmate_client.post("/content-reports", json=body)).raise_for_status()

    entries = await download_export(coordinator_client, f"/users/{teacher.id}/export")

    assert [item["kind"] for item in json.loads(entries["notifications.json"])] == expected_kinds


async def test_missing_file_is_listed(student_client, factory, student):
    photo = await factory.create_photo(student)
    await factory.save_record(student, photo_key=photo.key)

    entries = await download_export(student_client)

    assert json.loads(entries["missing-files.json"]) == [f"media/{photo.key}.jpg"]


async def test_coordinators_export_is_the_users_own(coordinator_client, student_client, student):
    entries = await download_export(coordinator_client, f"/users/{student.id}/export")

    assert entries == await download_export(student_client)


async def test_coordinators_export_is_audited(coordinator_client, factory, student):
    await download_export(coordinator_client, f"/users/{student.id}/export")

    [entry] = await factory.list_records(AuditEntry)
    assert (entry.action, entry.subject_id) == ("user_exported", student.id)
