import asyncio

import pytest

from kindpatch.audit.models import AuditEntry
from tests.support.mural import list_posts
from tests.support.reports import list_reports, resolve_report
from tests.support.responses import get_error


async def test_dismissal_keeps_the_post(teacher_client, student_client, report_id, school_class):
    await resolve_report(teacher_client, report_id, "dismissed")

    assert await list_reports(teacher_client) == []
    assert len(await list_posts(student_client, school_class)) == 1


async def test_coordinator_hides_a_post_in_an_archived_class(
    coordinator_client, student_client, report_id, school_class, factory
):
    await factory.save_record(school_class, archived=True)

    response = await resolve_report(coordinator_client, report_id, "hidden")

    assert response.status_code == 204
    assert await list_posts(student_client, school_class) == []


async def test_upholding_a_comment_report_hides_only_the_comment(
    report_comment, teacher_client, student_client, post
):
    report_id = (await report_comment(student_client)).json()["id"]

    await resolve_report(teacher_client, report_id, "hidden")

    shown_post = (await student_client.get(f"/posts/{post.id}")).json()
    assert (shown_post["hidden"], shown_post["commentCount"]) == (False, 0)


async def test_report_of_a_deleted_post_can_be_upheld(
    teacher_client, student_client, report_id, post
):
    (await student_client.delete(f"/posts/{post.id}")).raise_for_status()

    assert (await resolve_report(teacher_client, report_id, "hidden")).status_code == 204


async def test_upholding_a_deleted_comment_keeps_its_post(
    report_comment, teacher_client, student_client, classmate_client, comment, school_class
):
    report_id = (await report_comment(student_client)).json()["id"]
    (await classmate_client.delete(f"/comments/{comment.id}")).raise_for_status()

    (await resolve_report(teacher_client, report_id, "hidden")).raise_for_status()

    assert len(await list_posts(student_client, school_class)) == 1


async def test_resolution_closes_reports_of_the_same_snapshot(
    report_post, teacher_client, report_id
):
    (await report_post(teacher_client)).raise_for_status()

    await resolve_report(teacher_client, report_id, "dismissed")

    assert await list_reports(teacher_client) == []


async def test_report_of_another_version_stays_open(
    report_post, teacher_client, report_id, post, factory
):
    await factory.save_record(post, text="Changed")
    await report_post(teacher_client)

    await resolve_report(teacher_client, report_id, "dismissed")

    [report] = await list_reports(teacher_client)
    assert report["text"] == "Changed"


async def test_report_of_a_post_outlives_that_of_a_deleted_comment_with_the_same_text(
    report_comment, teacher_client, classmate_client, report_id, post, comment, factory
):
    await factory.save_record(comment, text=post.text)
    comment_report_id = (await report_comment(teacher_client)).json()["id"]
    (await classmate_client.delete(f"/comments/{comment.id}")).raise_for_status()

    await resolve_report(teacher_client, comment_report_id, "dismissed")

    assert [report["id"] for report in await list_reports(teacher_client)] == [report_id]


async def test_post_can_be_reported_again_after_a_dismissal(
    report_post, classmate_client, teacher_client, report_id
):
    (await resolve_report(teacher_client, report_id, "dismissed")).raise_for_status()

    await report_post(classmate_client)

    assert len(await list_reports(teacher_client)) == 1


async def test_second_resolution_changes_nothing(
    teacher_client, student_client, report_id, school_class
):
    await resolve_report(teacher_client, report_id, "dismissed")

    response = await resolve_report(teacher_client, report_id, "hidden")

    assert get_error(response) == (409, "already_resolved")
    assert len(await list_posts(student_client, school_class)) == 1


async def test_one_concurrent_resolution_wins(teacher_client, coordinator_client, report_id):
    responses = await asyncio.gather(
        resolve_report(teacher_client, report_id, "dismissed"),
        resolve_report(coordinator_client, report_id, "hidden"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    ("resolution", "expected_actions"),
    [("dismissed", ["report_dismissed"]), ("hidden", ["post_hidden", "report_upheld"])],
)
async def test_resolution_is_audited(
    teacher_client, report_id, factory, resolution, expected_actions
):
    await resolve_report(teacher_client, report_id, resolution)

    entries = await factory.list_records(AuditEntry)
    assert sorted(entry.action for entry in entries) == expected_actions


async def test_other_teacher_cannot_resolve(other_teacher_client, report_id):
    response = await resolve_report(other_teacher_client, report_id, "dismissed")

    assert get_error(response) == (404, "report_not_found")


async def test_student_cannot_resolve(classmate_client, report_id):
    response = await resolve_report(classmate_client, report_id, "hidden")

    assert get_error(response) == (403, "staff_only")
