from kindpatch.journey.awards import award_patches


async def test_points_sum_approved_missions_only(
    student_client, student, release, factory, value, school_class, teacher
):
    other_mission = await factory.create_mission(value, points=5)
    other_release = await factory.create_release(other_mission, school_class, teacher)
    await factory.create_submission(release, student, status="approved")
    await factory.create_submission(other_release, student, status="submitted")

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


async def test_progress_divides_by_unreleased_missions_too(
    student_client, student, release, factory, value
):
    await factory.create_mission(value)
    await factory.create_mission(value)
    await factory.create_submission(release, student, status="approved")

    assert (await student_client.get("/me")).json()["progress"][0]["percent"] == 33


async def test_value_without_missions_has_zero_progress(student_client, value):
    assert (await student_client.get("/me")).json()["progress"][0]["percent"] == 0


async def test_only_earned_patches_have_an_award_date(
    student_client, student, release, factory, value, database
):
    await factory.create_patch(value, rule_missions_approved=1)
    await factory.create_patch(value, rule_missions_approved=2)
    submission = await factory.create_submission(release, student, status="approved")
    async with database.begin_transaction() as session:
        await award_patches(session, value.id, submission)

    patches = (await student_client.get("/me")).json()["patches"]

    assert [patch["awardedAt"] is not None for patch in patches] == [True, False]
