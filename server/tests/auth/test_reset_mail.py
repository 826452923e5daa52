import re

from kindpatch.core.models import get_current_time
from tests.support.sign_in import accept_reset_code, issue_reset_code


async def request_reset(client, email):
    return await client.post("/auth/password-reset/request", json={"email": email})


def get_code(message):
    return re.search(r"\w{4}-\w{4}-\w{4}", message.get_content())[0]


async def test_receipt_reports_that_mail_is_disabled(anonymous_client, student):
    response = await request_reset(anonymous_client, student.email)

    assert response.json() == {"isMailEnabled": False}


async def test_mailed_code_resets_the_password(anonymous_client, student, inbox):
    await request_reset(anonymous_client, student.email.upper())

    [message] = inbox.messages
    response = await accept_reset_code(anonymous_client, get_code(message))

    assert (message["To"], response.json()["user"]["id"]) == (student.email, str(student.id))


async def test_responses_do_not_reveal_an_account(anonymous_client, student, inbox):
    for email in (student.email, "nobody@school.example"):
        responses = [await request_reset(anonymous_client, email) for _ in range(4)]

        assert [response.status_code for response in responses] == [202, 202, 202, 429]
        assert responses[0].json() == {"isMailEnabled": True}


async def test_mailbox_gets_three_mails_an_hour(anonymous_client, student, inbox):
    for _ in range(5):
        await request_reset(anonymous_client, student.email)

    assert len(inbox.messages) == 3


async def test_unknown_address_gets_no_mail(anonymous_client, inbox):
    (await request_reset(anonymous_client, "nobody@school.example")).raise_for_status()

    assert inbox.messages == []


async def test_deactivated_user_gets_no_mail(anonymous_client, factory, student, inbox):
    await factory.save_record(student, deactivated_at=get_current_time())

    (await request_reset(anonymous_client, student.email)).raise_for_status()

    assert inbox.messages == []


async def test_request_keeps_a_staff_code_valid(anonymous_client, teacher_client, student, inbox):
    code = await issue_reset_code(teacher_client, student)

    (await request_reset(anonymous_client, student.email)).raise_for_status()

    assert (await accept_reset_code(anonymous_client, code)).status_code == 200


async def test_reset_revokes_the_other_mailed_codes(anonymous_client, student, inbox):
    await request_reset(anonymous_client, student.email)
    await request_reset(anonymous_client, student.email)
    first_code, second_code = map(get_code, inbox.messages)

    await accept_reset_code(anonymous_client, first_code)

    assert (await accept_reset_code(anonymous_client, second_code)).status_code == 410
