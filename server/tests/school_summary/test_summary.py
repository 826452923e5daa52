from kindpatch.core.models import get_current_time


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


async def test_only_open_invites_are_counted(coordinator_client, factory, school_class, invite):
    for column_name in ("used_at", "revoked_at", "expires_at"):
        await factory.create_invite(school_class, **{column_name: get_current_time()})

    assert (await get_summary(coordinator_client))["openInviteCount"] == 1


async def test_only_open_reports_are_counted(coordinator_client, factory, post, classmate):
    await factory.create_report(
        post, classmate, resolution="dismissed", resolved_at=get_current_time()
    )
    await factory.create_report(post, classmate)

    assert (await get_summary(coordinator_client))["openReportCount"] == 1


async def test_report_about_the_user_is_not_counted(
    coordinator_client, factory, coordinator, school_class, student
):
    await factory.create_report(await factory.create_post(school_class, coordinator), student)

    assert (await get_summary(coordinator_client))["openReportCount"] == 0


async def test_completed_erasure_is_not_counted(coordinator_client, factory):
    current_time = get_current_time()
    await factory.create_user("student", erasure_requested_at=current_time)
    await factory.create_user("student", erasure_requested_at=current_time, erased_at=current_time)

    assert (await get_summary(coordinator_client))["erasureRequestCount"] == 1


async def test_invite_to_an_archived_class_is_not_counted(coordinator_client, factory):
    await factory.create_invite(await factory.create_class(archived=True))

    assert (await get_summary(coordinator_client))["openInviteCount"] == 0
