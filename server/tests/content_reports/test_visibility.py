import pytest

from tests.support.reports import list_reports, resolve_report
from tests.support.responses import get_error, list_items


async def test_report_reaches_teachers_and_coordinators(
    report_post, classmate_client, teacher_client, coordinator_client
):
    assert (await report_post(classmate_client)).status_code == 201

    for client in (teacher_client, coordinator_client):
        [report] = await list_reports(client)
        assert (report["author"]["name"], report["text"]) == ("Maya Okafor", "Hello")
        assert (report["reporter"]["name"], report["className"]) == ("Theo Lima", "Class 5A")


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


async def test_other_teacher_sees_no_report(
    report_post, classmate_client, other_teacher_client, teacher
):
    (await report_post(classmate_client)).raise_for_status()

    assert await list_reports(other_teacher_client) == []


async def test_student_cannot_list_reports(student_client):
    assert get_error(await student_client.get("/content-reports")) == (403, "staff_only")


async def test_report_list_is_one_statement_after_authentication(
    report_post, report_comment, teacher_client, count_statements
):
    (await report_post(teacher_client)).raise_for_status()
    (await report_comment(teacher_client)).raise_for_status()

    assert await count_statements(teacher_client.get("/content-reports")) == 2


async def test_author_does_not_learn_who_reported(
    teacher_client, student_client, report_id, classmate
):
    await resolve_report(teacher_client, report_id, "hidden")

    response = await student_client.get("/notifications")

    assert [item["kind"] for item in response.json()["items"]] == ["post_hidden"]
    assert str(classmate.id) not in response.text
