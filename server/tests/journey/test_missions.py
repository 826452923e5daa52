import pytest

from tests.support.responses import get_error


@pytest.fixture
def mission_body(value):
    return {
        "valueId": str(value.id),
        "title": "Share",
        "instructions": "Share a snack.",
        "points": 10,
        "proofTypes": ["photo"],
    }


async def test_new_mission_comes_last_in_its_value(coordinator_client, mission, mission_body):
    response = await coordinator_client.post("/missions", json=mission_body)

    assert response.status_code == 201
    assert response.json().items() >= (mission_body | {"stageOrder": 1}).items()


async def test_repeated_proof_type_is_stored_once(coordinator_client, mission_body):
    response = await coordinator_client.post(
        "/missions", json=mission_body | {"proofTypes": ["text", "photo", "text"]}
    )

    assert response.json()["proofTypes"] == ["photo", "text"]


@pytest.mark.parametrize(
    "changes",
    [
        {"points": 0},
        {"points": 101},
        {"proofTypes": []},
        {"title": ""},
        {"valueId": "00000000-0000-4000-8000-000000000000"},
    ],
)
async def test_invalid_field_is_named(coordinator_client, mission_body, changes):
    response = await coordinator_client.post("/missions", json=mission_body | changes)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(changes))


async def test_teacher_reads_missions_with_value_and_release_count(teacher_client, release):
    [listed] = (await teacher_client.get("/missions")).json()["items"]

    assert (listed["value"]["name"], listed["releaseCount"]) == ("Kindness", 1)


async def test_list_filters_by_value(teacher_client, factory, mission):
    await factory.create_mission(await factory.create_value())

    response = await teacher_client.get("/missions", params={"valueId": str(mission.value_id)})

    assert [item["id"] for item in response.json()["items"]] == [str(mission.id)]


@pytest.mark.parametrize("path", ["/missions", "/missions/{mission.id}"])
async def test_student_cannot_read_missions(student_client, mission, path):
    assert get_error(await student_client.get(path.format(mission=mission))) == (403, "staff_only")


async def test_edit_within_a_value_keeps_the_stage_order(coordinator_client, mission):
    body = {"valueId": str(mission.value_id), "points": 5}

    response = await coordinator_client.patch(f"/missions/{mission.id}", json=body)

    assert (response.json()["points"], response.json()["stageOrder"]) == (5, 0)


async def test_moved_mission_comes_last_in_the_new_value(coordinator_client, factory, mission):
    courage = await factory.create_value(name="Courage")
    await factory.create_mission(courage, stage_order=4)

    response = await coordinator_client.patch(
        f"/missions/{mission.id}", json={"valueId": str(courage.id)}
    )

    assert (response.json()["value"]["name"], response.json()["stageOrder"]) == ("Courage", 5)


async def test_unsent_mission_is_deleted(coordinator_client, mission):
    await coordinator_client.delete(f"/missions/{mission.id}")

    assert (await coordinator_client.get(f"/missions/{mission.id}")).status_code == 404


async def test_sent_mission_cannot_be_deleted(coordinator_client, release):
    response = await coordinator_client.delete(f"/missions/{release.mission_id}")

    assert (response.status_code, response.json()["message"]) == (409, "Used by 1 class")
