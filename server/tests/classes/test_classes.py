import pytest

from tests.support.responses import list_items


async def test_created_class_is_listed(coordinator_client):
    response = await coordinator_client.post("/classes", json={"name": " 6B ", "term": "Fall"})

    [item] = await list_items(coordinator_client, "/classes")
    assert (response.status_code, response.json()["id"]) == (201, item["id"])
    assert (item["name"], item["archived"]) == ("6B", False)


async def test_class_carries_member_ids(student_client, school_class, student, teacher):
    body = (await student_client.get(f"/classes/{school_class.id}")).json()

    assert (body["teacherIds"], body["studentIds"]) == ([str(teacher.id)], [str(student.id)])


async def test_members_carry_no_contact_data(student_client, school_class, student):
    body = (await student_client.get(f"/classes/{school_class.id}")).json()

    assert body["members"] == [
        {"id": str(student.id), "name": "Maya Okafor", "role": "student", "photoKey": None}
    ]


async def test_outsider_cannot_read_a_class(outsider_client, school_class):
    response = await outsider_client.get(f"/classes/{school_class.id}")

    assert response.status_code == 403


@pytest.mark.parametrize("archived", [True, False])
async def test_archiving_is_reversible(coordinator_client, factory, archived):
    school_class = await factory.create_class(archived=not archived)

    response = await coordinator_client.patch(
        f"/classes/{school_class.id}", json={"archived": archived}
    )

    assert (response.json()["archived"], response.json()["name"]) == (archived, "Class 5A")


async def test_archiving_keeps_earned_points(
    coordinator_client, student_client, factory, release, student
):
    await factory.create_submission(release, student, status="approved")

    (
        await coordinator_client.patch(f"/classes/{release.class_id}", json={"archived": True})
    ).raise_for_status()

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


@pytest.mark.parametrize("name", [None, " ", "x" * 101, "a\x00"])
async def test_invalid_name_is_refused(coordinator_client, school_class, name):
    response = await coordinator_client.patch(f"/classes/{school_class.id}", json={"name": name})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["name"])
