import asyncio
from uuid import uuid4

import pytest

from tests.support.reports import list_reports
from tests.support.responses import get_error, list_items


async def test_report_notifies_teachers_and_coordinators(
    report_post, classmate_client, teacher_client, coordinator_client
):
    report_id = (await report_post(classmate_client)).json()["id"]

    for client in (teacher_client, coordinator_client):
        [notification] = await list_items(client, "/notifications")
        assert (notification["kind"], notification["reportId"]) == ("content_reported", report_id)


async def test_notification_survives_deletion(
    report_comment, student_client, classmate_client, teacher_client, comment
):
    await report_comment(student_client)

    (await classmate_client.delete(f"/comments/{comment.id}")).raise_for_status()

    assert len(await list_items(teacher_client, "/notifications")) == 1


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
    (await student_client.delete(f"/posts/{post.id}")).raise_for_status()

    assert (await report_post(classmate_client, headers=headers)).json()["id"] == report_id


@pytest.mark.parametrize("id_fields", [[], ["postId", "commentId"]])
async def test_report_needs_exactly_one_target(student_client, id_fields):
    body = {"reason": "other"} | dict.fromkeys(id_fields, str(uuid4()))

    response = await student_client.post("/content-reports", json=body)

    assert get_error(response) == (422, "invalid_request")


async def test_outsider_cannot_report_a_post(report_post, outsider_client):
    assert get_error(await report_post(outsider_client)) == (404, "post_not_found")


async def test_outsider_cannot_report_a_comment(report_comment, outsider_client):
    assert get_error(await report_comment(outsider_client)) == (404, "comment_not_found")
