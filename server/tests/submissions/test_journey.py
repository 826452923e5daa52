from tests.support.times import get_relative_time


async def test_journey_reveals_nothing_of_missions_that_are_not_open(
    list_journey, factory, value, release
):
    await factory.save_record(release, opens_at=get_relative_time(days=1))
    await factory.create_mission(value)

    [journey_value] = await list_journey()

    assert journey_value["nodes"] == [{"status": "coming_soon", "mission": None}] * 2


async def test_nodes_are_in_stage_order(list_journey, release_new_mission):
    await release_new_mission(title="Second", stage_order=2)
    await release_new_mission(title="First", stage_order=1)

    [value] = await list_journey()

    assert [node["mission"]["title"] for node in value["nodes"]] == ["First", "Second"]


async def test_unfinished_stage_does_not_lock_the_next(list_journey, release_new_mission):
    for stage_order in (1, 2):
        await release_new_mission(stage_order=stage_order)

    [value] = await list_journey()

    assert [node["status"] for node in value["nodes"]] == ["available", "available"]


async def test_journey_names_a_mission_approved_in_a_former_class(
    list_journey, factory, other_release, student
):
    await factory.create_submission(other_release, student, status="approved")

    [node] = (await list_journey())[0]["nodes"]

    assert (node["status"], node["mission"]["releaseId"]) == ("done", None)


async def test_progress_divides_by_all_missions_of_the_value(
    list_journey, factory, value, submission
):
    await factory.save_record(submission, status="approved")
    await factory.create_mission(value)
    await factory.create_value(order=1)

    assert [item["percent"] for item in await list_journey()] == [50, 0]


async def test_patches_are_grouped_by_value(list_journey, factory, value):
    await factory.create_patch(await factory.create_value(order=1))

    assert [len(item["patches"]) for item in await list_journey()] == [0, 1]
