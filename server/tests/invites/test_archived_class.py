import pytest


@pytest.mark.parametrize("is_archived", [True, False])
async def test_invite_reports_whether_its_class_is_archived(
    coordinator_client, invite, school_class, factory, is_archived
):
    await factory.save_record(school_class, archived=is_archived)

    response = await coordinator_client.get(f"/invites/{invite.id}")

    assert response.json()["isClassArchived"] is is_archived


async def test_invite_without_a_class_is_not_archived(coordinator_client):
    body = {"role": "teacher", "email": "ana@school.example"}

    response = await coordinator_client.post("/invites", json=body)

    assert response.json()["isClassArchived"] is False
