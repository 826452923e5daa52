import pytest


@pytest.mark.parametrize(("resolution", "expected_status"), [(None, 409), ("dismissed", 204)])
async def test_only_an_open_report_blocks_the_deletion(
    coordinator_client, factory, school_class, student, classmate, resolution, expected_status
):
    post = await factory.create_post(school_class, student)
    emptied_class = await factory.create_class()
    await factory.create_report(
        post, classmate, class_id=emptied_class.id, post_id=None, resolution=resolution
    )

    response = await coordinator_client.delete(f"/classes/{emptied_class.id}")

    assert response.status_code == expected_status


async def test_refusal_does_not_reveal_a_report_about_the_coordinator(
    coordinator_client, factory, school_class, coordinator, student
):
    await factory.create_report(await factory.create_post(school_class, coordinator), student)

    response = await coordinator_client.delete(f"/classes/{school_class.id}")

    assert response.json()["message"] == "Used by 1 member, 1 post"
