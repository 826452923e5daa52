from datetime import timedelta
from uuid import uuid4

from kindpatch.content_reports.models import ContentReport
from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite


async def get_summary(client):
    return (await client.get("/school/summary")).json()


async def test_new_school_has_no_records(coordinator_client):
    assert set((await get_summary(coordinator_client)).values()) == {0}


async def test_summary_takes_two_statements(coordinator_client, count_statements):
    assert await count_statements(coordinator_client.get("/school/summary")) == 2


async def test_journey_lessons_and_drafts_are_counted(
    coordinator_client, factory, coordinator, school_class, value, mission
):
    await factory.create_mission(value)
    await factory.create_patch(value)
    await factory.create_lesson(school_class)
    await factory.create_media_item(await factory.create_video(coordinator), published_at=None)

    expected = {
        "valueCount": 1,
        "missionCount": 2,
        "patchCount": 1,
        "lessonCount": 1,
        "mediaItemCount": 1,
    }
    assert (await get_summary(coordinator_client)).items() >= expected.items()


async def test_archived_class_is_not_counted(coordinator_client, factory, school_class):
    await factory.create_class(archived=True)

    assert (await get_summary(coordinator_client))["activeClassCount"] == 1


async def test_deactivated_users_are_not_counted(
    coordinator_client, factory, student, classmate, teacher
):
    await factory.create_user("student", deactivated_at=get_current_time())
    await factory.create_user("teacher", deactivated_at=get_current_time())

    summary = await get_summary(coordinator_client)

    assert (summary["studentCount"], summary["teacherCount"]) == (2, 1)


async def test_only_open_invites_are_counted(coordinator_client, factory):
    now = get_current_time()
    for changes in [{}, {"used_at": now}, {"revoked_at": now}, {"expires_at": now}]:
        code = uuid4().hex
        invite = Invite(
            email=f"{code}@school.example",
            role="teacher",
            code=code,
            expires_at=now + timedelta(days=1),
        )
        await factory.save_record(invite, **changes)

    assert (await get_summary(coordinator_client))["openInviteCount"] == 1


async def test_resolved_reports_and_reports_about_the_user_are_not_counted(
    coordinator_client, factory, coordinator, school_class, student, classmate
):
    resolution = {"resolution": "dismissed", "resolved_at": get_current_time()}
    for changes in [{}, resolution, {"author_id": coordinator.id}]:
        report = ContentReport(
            class_id=school_class.id,
            content_type="post",
            reason="unkind",
            reporter_id=student.id,
            author_id=classmate.id,
        )
        await factory.save_record(report, **changes)

    assert (await get_summary(coordinator_client))["openReportCount"] == 1


async def test_completed_erasure_is_not_counted(coordinator_client, factory):
    now = get_current_time()
    await factory.create_user("student", erasure_requested_at=now)
    await factory.create_user("student", erasure_requested_at=now, erased_at=now)

    assert (await get_summary(coordinator_client))["erasureRequestCount"] == 1


async def test_invite_to_an_archived_class_is_not_counted(coordinator_client, factory):
    expires_at = get_current_time() + timedelta(days=1)
    invite = Invite(email="new@school.example", role="student", code="CODE", expires_at=expires_at)
    await factory.save_record(invite, class_id=(await factory.create_class(archived=True)).id)

    assert (await get_summary(coordinator_client))["openInviteCount"] == 0
