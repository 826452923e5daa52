import pytest

from kindpatch.journey.models import PatchAward

pytestmark = pytest.mark.usefixtures("approved_submission")


@pytest.fixture
async def awarded_patch(factory, value, student):
    patch = await factory.create_patch(value)
    await factory.save_record(PatchAward(patch_id=patch.id, student_id=student.id))
    return patch


async def list_awards(factory):
    return [(award.patch_id, award.student_id) for award in await factory.list_records(PatchAward)]


@pytest.mark.parametrize(("rule", "expected_count"), [(1, 1), (2, 0)])
async def test_new_patch_goes_to_students_who_qualify(
    coordinator_client, factory, value, release, classmate, rule, expected_count
):
    await factory.create_submission(release, classmate, status="submitted")
    body = {"valueId": str(value.id), "name": "Kind Heart", "ruleMissionsApproved": rule}

    response = await coordinator_client.post("/patches", json=body)

    assert response.json()["awardCount"] == expected_count


async def test_lowering_the_rule_awards_the_patch(coordinator_client, factory, value, student):
    patch = await factory.create_patch(value, rule_missions_approved=2)

    await coordinator_client.patch(f"/patches/{patch.id}", json={"ruleMissionsApproved": 1})

    assert await list_awards(factory) == [(patch.id, student.id)]


async def test_moving_a_patch_awards_it(coordinator_client, factory, value, other_value, student):
    patch = await factory.create_patch(other_value)

    await coordinator_client.patch(f"/patches/{patch.id}", json={"valueId": str(value.id)})

    assert await list_awards(factory) == [(patch.id, student.id)]


async def test_moving_a_mission_awards_the_new_value_patch(
    coordinator_client, factory, mission, other_value, student
):
    patch = await factory.create_patch(other_value)

    await coordinator_client.patch(f"/missions/{mission.id}", json={"valueId": str(other_value.id)})

    assert await list_awards(factory) == [(patch.id, student.id)]


async def test_raising_the_rule_keeps_the_award(coordinator_client, awarded_patch):
    response = await coordinator_client.patch(
        f"/patches/{awarded_patch.id}", json={"ruleMissionsApproved": 9}
    )

    assert response.json()["awardCount"] == 1


async def test_moving_the_patch_keeps_the_award(coordinator_client, awarded_patch, other_value):
    response = await coordinator_client.patch(
        f"/patches/{awarded_patch.id}", json={"valueId": str(other_value.id)}
    )

    assert response.json()["awardCount"] == 1


async def test_moving_the_mission_keeps_the_award(
    coordinator_client, factory, mission, awarded_patch, other_value, student
):
    response = await coordinator_client.patch(
        f"/missions/{mission.id}", json={"valueId": str(other_value.id)}
    )

    assert response.status_code == 200
    assert await list_awards(factory) == [(awarded_patch.id, student.id)]


async def test_awarded_patch_cannot_be_deleted(coordinator_client, awarded_patch):
    response = await coordinator_client.delete(f"/patches/{awarded_patch.id}")

    assert (response.status_code, response.json()["message"]) == (409, "Used by 1 student")
