import pytest


async def test_value_needs_only_a_name(coordinator_client, factory):
    await factory.create_value(order=7)

    response = await coordinator_client.post("/values", json={"name": "Care"})

    expected = {"description": "", "order": 8, "icon": "leaf", "accentColor": "mint"}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_given_fields_replace_the_defaults(coordinator_client, value):
    body = {"name": "Care", "description": "Help", "order": 0, "icon": "paw", "accentColor": "sky"}

    response = await coordinator_client.post("/values", json=body)

    assert response.json().items() >= body.items()


async def test_student_reads_values_with_counts(student_client, factory, value, mission):
    await factory.create_mission(value)
    await factory.create_patch(value)

    [listed] = (await student_client.get("/values")).json()["items"]

    assert (listed["missionCount"], listed["patchCount"]) == (2, 1)


async def test_edit_keeps_omitted_fields(coordinator_client, value):
    response = await coordinator_client.patch(f"/values/{value.id}", json={"icon": "star"})

    assert (response.json()["icon"], response.json()["name"]) == ("star", "Kindness")


@pytest.mark.parametrize(
    "body", [{"icon": "x"}, {"accentColor": "red"}, {"order": 2**31}, {"name": None}]
)
async def test_invalid_field_is_named(coordinator_client, value, body):
    response = await coordinator_client.patch(f"/values/{value.id}", json=body)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(body))


async def test_unused_value_is_deleted(coordinator_client, value):
    await coordinator_client.delete(f"/values/{value.id}")

    assert (await coordinator_client.get(f"/values/{value.id}")).status_code == 404


async def test_refused_deletion_names_each_use(
    coordinator_client, factory, coordinator, school_class, value, mission
):
    await factory.create_patch(value)
    await factory.create_lesson(school_class, value_id=value.id)
    await factory.create_media_item(await factory.create_video(coordinator), value_id=value.id)

    response = await coordinator_client.delete(f"/values/{value.id}")

    assert response.status_code == 409
    assert response.json()["message"] == "Used by 1 mission, 1 patch, 1 lesson, 1 media item"
