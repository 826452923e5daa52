from kindpatch.releases.models import Release


async def test_release_can_be_cancelled(teacher_client, release, factory):
    response = await teacher_client.delete(f"/releases/{release.id}")

    assert response.status_code == 204
    assert await factory.list_records(Release) == []


async def test_release_with_a_submission_cannot_be_cancelled(teacher_client, release, submission):
    response = await teacher_client.delete(f"/releases/{release.id}")

    assert (response.status_code, response.json()["message"]) == (409, "Used by 1 submission")
