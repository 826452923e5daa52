from kindpatch.core.models import get_current_time
from tests.support.responses import get_error


async def test_deletion_revokes(coordinator_client, invite):
    await coordinator_client.delete(f"/invites/{invite.id}")

    assert (await coordinator_client.get(f"/invites/{invite.id}")).json()["status"] == "revoked"


async def test_used_invite_cannot_be_revoked(coordinator_client, invite, factory):
    await factory.save_record(invite, used_at=get_current_time())

    response = await coordinator_client.delete(f"/invites/{invite.id}")

    assert get_error(response) == (409, "invite_used")
