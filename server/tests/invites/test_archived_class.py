"""An open invite to an archived class cannot be accepted or revoked, so it blocks nothing."""

import pytest


@pytest.fixture
async def invite(factory):
    return await factory.create_invite(
        await factory.create_class(archived=True), mail_status="failed"
    )


async def test_address_can_be_invited_in_another_role(coordinator_client, invite):
    body = {"email": invite.email, "role": "teacher"}

    assert (await coordinator_client.post("/invites", json=body)).status_code == 201


async def test_address_can_be_imported_in_another_role(coordinator_client, invite):
    content = f"name,email,role\nAna Reis,{invite.email},teacher".encode()

    response = await coordinator_client.post("/invites/import", files={"file": ("roster", content)})

    assert response.json()["rows"][0]["outcome"] == "invite"


async def test_failed_mail_is_not_retried(coordinator_client, invite):
    response = await coordinator_client.post("/invites/retry-mail")

    assert response.json()["inviteCount"] == 0


async def test_class_can_be_deleted(coordinator_client, invite):
    assert (await coordinator_client.delete(f"/classes/{invite.class_id}")).status_code == 204
