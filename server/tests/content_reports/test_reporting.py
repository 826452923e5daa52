import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_error, list_items


async def list_reports(client):
    return await list_items(client, "/content-reports")


async def test_report_reaches_teachers_and_coordinators(
    report_post, classmate_client, teacher_client, coordinator_client
):
    assert (await report_post(classmate_client)).status_code == 201

    for client in (teacher_client, coordinator_client):
        [report] = await list_reports(client)
        assert (report["author"]["name"], report["text"]) == ("Maya Okafor", "Hello")
        assert (report["reporter"]["name"], report["className"]) == ("Theo Lima", "Class 5A")


async def test_report_notifies_teachers_and_coordinators(
    report_post, classmate_client, teacher_client, coordinator_client
):
    report_id = (await report_post(classmate_client)).json()["id"]

    for client in (teacher_client, coordinator_client):
        [notification] = await list_items(client, "/notifications")
        assert (notification["kind"], notification["reportId"]) == ("content_reported", report_id)


@pytest.mark.parametrize("role", ["teacher", "coordinator"])
async def test_staff_author_learns_nothing(
    report_post, classmate_client, post, school_class, factory, create_client, connect_socket, role
):
    author = await factory.create_user(role, school_class)
    await factory.save_record(post, author_id=author.id)
    author_client = await create_client(author)
    socket = await connect_socket(author_client, school_class)

    (await report_post(classmate_client)).raise_for_status()

    assert await socket.list_event_names() == []
    assert await list_reports(author_client) == []
    assert await list_items(author_client, "/notifications") == []


async def test_report_about_the_only_staff_member_waits_for_another(
    report_post, classmate_client, post, factory, coordinator, create_client
):
    await factory.save_record(post, author_id=coordinator.id)
    await report_post(classmate_client)

    new_coordinator_client = await create_client(await factory.create_user("coordinator"))

    assert len(await list_reports(new_coordinator_client)) == 1


async def test_snapshot_survives_an_edit(
    report_post, classmate_client, student_client, teacher_client, post
):
    await report_post(classmate_client)

    await student_client.patch(f"/posts/{post.id}", json={"text": "Changed"})

    [report] = await list_reports(teacher_client)
    assert (report["text"], report["isContentDeleted"]) == ("Hello", False)


async def test_snapshot_survives_deletion(
    report_post, classmate_client, student_client, teacher_client, post, student, factory
):
    photo = await factory.create_photo(student)
    await factory.save_record(post, media_key=photo.key)
    await report_post(classmate_client)

    await student_client.delete(f"/posts/{post.id}")

    [report] = await list_reports(teacher_client)
    assert (report["media"]["mediaKey"], report["isContentDeleted"]) == (str(photo.key), True)


async def test_notification_survives_deletion(
    report_comment, student_client, classmate_client, teacher_client, comment
):
    await report_comment(student_client)

    await classmate_client.delete(f"/comments/{comment.id}")

    assert len(await list_items(teacher_client, "/notifications")) == 1


async def test_report_of_a_share_holds_the_original(
    outsider_client, other_teacher_client, coordinator, other_class, post, factory
):
    share = await factory.create_post(
        other_class, coordinator, text="", shared_from_post_id=post.id
    )

    await outsider_client.post(
        "/content-reports", json={"postId": str(share.id), "reason": "other"}
    )

    [report] = await list_reports(other_teacher_client)
    assert (report["author"]["name"], report["text"]) == ("Maya Okafor", "Hello")


async def test_repeated_reports_have_no_second_effect(
    report_post, classmate_client, teacher_client
):
    responses = await asyncio.gather(*(report_post(classmate_client) for _ in range(4)))

    [report] = await list_reports(teacher_client)
    assert {response.json()["id"] for response in responses} == {report["id"]}
    assert len(await list_items(teacher_client, "/notifications")) == 1


async def test_post_and_its_comment_are_reported_separately(
    report_post, report_comment, teacher_client
):
    for send_report in (report_comment, report_post, report_comment):
        await send_report(teacher_client)

    reports = await list_reports(teacher_client)

    assert [report["contentType"] for report in reports] == ["comment", "post"]


async def test_replay_returns_the_receipt_after_deletion(
    report_post, classmate_client, student_client, post
):
    headers = {"Idempotency-Key": "report-1"}
    report_id = (await report_post(classmate_client, headers=headers)).json()["id"]
    await student_client.delete(f"/posts/{post.id}")

    assert (await report_post(classmate_client, headers=headers)).json()["id"] == report_id


async def test_archived_class_accepts_reports(report_post, classmate_client, school_class, factory):
    await factory.save_record(school_class, archived=True)

    assert (await report_post(classmate_client)).status_code == 201


@pytest.mark.parametrize("id_fields", [[], ["postId", "commentId"]])
async def test_report_needs_exactly_one_target(student_client, id_fields):
    body = {"reason": "other"} | dict.fromkeys(id_fields, str(uuid4()))

    response = await student_client.post("/content-reports", json=body)

    assert get_error(response) == (422, "invalid_request")


async def test_outsider_cannot_report(report_post, report_comment, outsider_client):
    assert get_error(await report_post(outsider_client)) == (404, "post_not_found")
    assert get_error(await report_comment(outsider_client)) == (404, "comment_not_found")


async def test_other_teacher_sees_no_report(report_post, classmate_client, other_teacher_client):
    await report_post(classmate_client)

    assert await list_reports(other_teacher_client) == []


async def test_student_cannot_list_reports(student_client):
    assert get_error(await student_client.get("/content-reports")) == (403, "staff_only")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", ""), ("POST", "/{report_id}/resolve")]
)
async def test_anonymous_request_is_refused(anonymous_client, method, suffix):
    url = "/content-reports" + suffix.format(report_id=uuid4())

    assert (await anonymous_client.request(method, url)).status_code == 401


async def test_report_list_is_one_statement_after_authentication(
    report_post, report_comment, teacher_client, count_statements
):
    await report_post(teacher_client)
    await report_comment(teacher_client)

    assert await count_statements(teacher_client.get("/content-reports")) == 2
