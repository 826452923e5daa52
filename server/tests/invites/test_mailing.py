import asyncio

import pytest

from kindpatch.core.models import get_current_time
from kindpatch.invites.mailing import BATCH_SIZE, CLAIM_TIMEOUT, send_pending_invite_mails
from kindpatch.invites.models import Invite


@pytest.fixture
def post_invite(coordinator_client, school_class):
    """Return a function that creates an invite and returns it after the mail attempt."""

    async def post_invite(**fields):
        body = {"role": "student", "classId": str(school_class.id)} | fields
        invite = (await coordinator_client.post("/invites", json=body)).json()
        return (await coordinator_client.get(f"/invites/{invite['id']}")).json()

    return post_invite


async def test_invite_is_mailed_with_its_link(inbox, post_invite):
    invite = await post_invite(email="ana@school.example", name="Inês O'Neill")

    [message] = inbox.messages
    assert (message["To"], invite["mailStatus"]) == ("ana@school.example", "sent")
    assert invite["link"] in message.get_content()
    assert "Inês O'Neill" in message.get_content()


async def test_generated_address_is_not_mailed(inbox, post_invite):
    assert (await post_invite(name="Ana Reis"))["mailStatus"] == "not_sent"
    assert inbox.messages == []


async def test_nothing_is_queued_without_smtp(post_invite):
    assert (await post_invite(email="ana@school.example"))["mailStatus"] == "not_sent"


async def test_mail_failure_is_shown_and_keeps_the_invite(inbox, post_invite):
    inbox.refused_recipients.add("ana@school.example")

    invite = await post_invite(email="ana@school.example")

    assert (invite["mailStatus"], invite["status"]) == ("failed", "open")


async def test_retry_mails_the_same_code(inbox, coordinator_client, invite, factory):
    await factory.save_record(invite, mail_status="failed")

    response = await coordinator_client.post("/invites/retry-mail")

    assert response.json() == {"inviteCount": 1}
    assert invite.code in inbox.messages[0].get_content()


async def test_invite_of_an_archived_class_is_not_mailed(
    inbox, coordinator_client, invite, school_class, factory
):
    await factory.save_record(invite, mail_status="failed")
    await factory.save_record(school_class, archived=True)

    (await coordinator_client.post("/invites/retry-mail")).raise_for_status()

    assert inbox.messages == []


async def test_renewal_mails_the_new_code(inbox, coordinator_client, invite):
    renewed_invite = (await coordinator_client.patch(f"/invites/{invite.id}")).json()

    assert renewed_invite["code"] in inbox.messages[0].get_content()


async def test_import_mails_every_batch(inbox, coordinator_client, school_class):
    text = "\n".join(f"child{index}@school.example" for index in range(BATCH_SIZE + 1))

    await coordinator_client.post(
        "/invites/import", files={"file": text.encode()}, data={"classId": str(school_class.id)}
    )

    assert len(inbox.messages) == BATCH_SIZE + 1


async def test_mail_claimed_by_a_crashed_process_is_sent(inbox, database, invite, factory):
    claimed_at = get_current_time() - CLAIM_TIMEOUT
    await factory.save_record(invite, mail_status="pending", mail_claimed_at=claimed_at)

    await send_pending_invite_mails(database, inbox.settings)

    assert len(inbox.messages) == 1


async def test_concurrent_jobs_send_a_mail_once(inbox, database, invite, factory):
    await factory.save_record(invite, mail_status="pending")

    await asyncio.gather(*(send_pending_invite_mails(database, inbox.settings) for _ in range(3)))

    assert len(inbox.messages) == 1


async def test_invite_revoked_in_the_queue_is_not_mailed(inbox, database, invite, factory):
    await factory.save_record(invite, mail_status="pending", revoked_at=get_current_time())

    await send_pending_invite_mails(database, inbox.settings)

    assert inbox.messages == []
    assert [invite.mail_status for invite in await factory.list_records(Invite)] == ["not_sent"]
