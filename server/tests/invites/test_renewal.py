import pytest

from kindpatch.core.models import get_current_time
from kindpatch.invites.models import Invite


async def test_renewal_replaces_the_code_and_expiry(coordinator_client, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    renewed_invite = (await coordinator_client.patch(f"/invites/{invite.id}")).json()

    assert renewed_invite["status"] == "open"
    assert await factory.list_records(Invite, Invite.code == invite.code) == []


@pytest.mark.parametrize("column_name", ["used_at", "revoked_at"])
async def test_closed_invite_cannot_be_renewed(coordinator_client, invite, factory, column_name):
    await factory.save_record(invite, **{column_name: get_current_time()})

    assert (await coordinator_client.patch(f"/invites/{invite.id}")).status_code == 409
