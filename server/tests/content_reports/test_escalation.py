"""A report about the only coordinator, in a class without another teacher."""

import pytest

from kindpatch.core.models import get_current_time
from kindpatch.notifications.models import Notification
from tests.support.mural import list_posts
from tests.support.reports import list_reports, resolve_report
from tests.support.responses import list_items


@pytest.fixture
async def post(factory, school_class, coordinator):
    await factory.add_member(school_class, coordinator)
    photo = await factory.create_photo(coordinator)
    return await factory.create_post(school_class, coordinator, media_key=photo.key)


@pytest.fixture
async def report_id(report_post, student_client, other_teacher):
    return (await report_post(student_client)).json()["id"]


async def test_teacher_of_another_class_is_notified(other_teacher_client, report_id):
    [notification] = await list_items(other_teacher_client, "/notifications")

    assert (notification["kind"], notification["reportId"]) == ("content_reported", report_id)


async def test_teacher_of_another_class_sees_the_report(other_teacher_client, report_id):
    [report] = await list_reports(other_teacher_client)

    assert (report["id"], report["author"]["name"]) == (report_id, "Grace Bell")


async def test_teacher_of_another_class_hides_the_post(
    other_teacher_client, student_client, school_class, report_id
):
    await resolve_report(other_teacher_client, report_id, "hidden")

    assert await list_posts(student_client, school_class) == []


async def test_author_does_not_see_the_report(coordinator_client, report_id):
    assert await list_reports(coordinator_client) == []


async def test_only_active_teachers_are_notified(
    report_post, student_client, other_teacher, outsider, factory
):
    await factory.create_user("teacher", deactivated_at=get_current_time())

    await report_post(student_client)

    assert [row.user_id for row in await factory.list_records(Notification)] == [other_teacher.id]


@pytest.mark.parametrize(("role", "expected_status"), [("teacher", 200), ("student", 404)])
async def test_reported_photo_is_for_staff_only(
    create_client, factory, store_file, post, report_id, role, expected_status
):
    store_file(post.media_key)
    client = await create_client(await factory.create_user(role))

    assert (await client.get(f"/media/{post.media_key}")).status_code == expected_status


@pytest.mark.parametrize("role", ["teacher", "coordinator"])
async def test_report_is_not_escalated_if_the_class_has_other_staff(
    report_post, student_client, other_teacher_client, school_class, factory, role
):
    colleague = await factory.create_user(role, school_class)

    await report_post(student_client)

    assert [row.user_id for row in await factory.list_records(Notification)] == [colleague.id]
    assert await list_reports(other_teacher_client) == []


async def test_second_coordinator_takes_the_report_over(
    other_teacher_client, create_client, factory, report_id
):
    client = await create_client(await factory.create_user("coordinator"))

    assert [report["id"] for report in await list_reports(client)] == [report_id]
    assert await list_reports(other_teacher_client) == []


async def test_report_is_escalated_once_the_class_teacher_is_deactivated(
    other_teacher_client, teacher, factory, report_id
):
    await factory.save_record(teacher, deactivated_at=get_current_time())

    assert [report["id"] for report in await list_reports(other_teacher_client)] == [report_id]


async def test_report_in_a_school_without_other_staff_waits_for_the_first_teacher(
    report_post, student_client, create_client, factory
):
    await report_post(student_client)

    client = await create_client(await factory.create_user("teacher"))

    assert len(await list_reports(client)) == 1
