import pytest

from tests.support.responses import get_error


@pytest.fixture
def patch_body(value):
    return {"valueId": str(value.id), "name": "Kind Heart", "ruleMissionsApproved": 1}


@pytest.fixture
async def illustrated_patch(factory, value):
    """A patch whose image another coordinator uploaded."""
    photo = await factory.create_photo(await factory.create_user("coordinator"))
    return await factory.create_patch(value, image_key=photo.key)


async def test_patch_takes_its_value_icon(coordinator_client, factory, value, patch_body):
    await factory.save_record(value, icon="paw")

    response = await coordinator_client.post("/patches", json=patch_body)

    assert (response.status_code, response.json()["icon"]) == (201, "paw")


async def test_patch_takes_an_uploaded_image(coordinator_client, factory, coordinator, patch_body):
    image_key = str((await factory.create_photo(coordinator)).key)

    response = await coordinator_client.post("/patches", json=patch_body | {"imageKey": image_key})

    assert response.json()["imageKey"] == image_key


async def test_video_is_not_a_patch_image(coordinator_client, factory, coordinator, patch_body):
    image_key = str((await factory.create_video(coordinator)).key)

    response = await coordinator_client.post("/patches", json=patch_body | {"imageKey": image_key})

    assert get_error(response) == (422, "wrong_media_type")


async def test_student_photo_is_not_a_patch_image(
    coordinator_client, factory, student, illustrated_patch
):
    body = {"imageKey": str((await factory.create_photo(student)).key)}

    response = await coordinator_client.patch(f"/patches/{illustrated_patch.id}", json=body)

    assert get_error(response) == (422, "unknown_media")


async def test_edit_keeps_another_coordinators_image(coordinator_client, illustrated_patch):
    body = {"name": "Helper", "imageKey": str(illustrated_patch.image_key)}

    response = await coordinator_client.patch(f"/patches/{illustrated_patch.id}", json=body)

    assert response.json().items() >= body.items()


async def test_image_is_cleared(coordinator_client, illustrated_patch):
    response = await coordinator_client.patch(
        f"/patches/{illustrated_patch.id}", json={"imageKey": None}
    )

    assert response.json()["imageKey"] is None


async def test_student_reads_patches_without_award_counts(student_client, factory, value, mission):
    await factory.create_patch(value)

    [listed] = (await student_client.get("/patches")).json()["items"]

    assert (listed["valueMissionCount"], listed["awardCount"]) == (1, None)


async def test_unawarded_patch_is_deleted(coordinator_client, illustrated_patch):
    await coordinator_client.delete(f"/patches/{illustrated_patch.id}")

    assert (await coordinator_client.get(f"/patches/{illustrated_patch.id}")).status_code == 404
