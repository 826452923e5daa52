import asyncio
import re
from datetime import datetime, timedelta

import pytest

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.invites.addresses import get_local_part
from kindpatch.invites.links import get_invite_link
from kindpatch.users.models import User
from tests.support.responses import get_error


@pytest.fixture
def post_invite(coordinator_client, school_class):
    def post_invite(**overrides):
        body = {"email": "ana@school.example", "role": "student", "classId": str(school_class.id)}
        return coordinator_client.post("/invites", json=body | overrides)

    return post_invite


async def test_code_has_three_groups_without_look_alike_characters(post_invite):
    invite = (await post_invite()).json()

    assert re.fullmatch(r"([2-9A-HJKMNP-Z]{4}-){2}[2-9A-HJKMNP-Z]{4}", invite["code"])


async def test_link_holds_the_public_url_and_the_code(post_invite):
    invite = (await post_invite()).json()

    assert invite["link"] == f"https://school.example/invite/{invite['code']}"


def test_link_opens_the_app_without_a_public_url(settings):
    local_settings = settings.model_copy(update={"public_url": None})

    assert get_invite_link(local_settings, "CODE") == "kindpatch://invite/CODE"


async def test_invite_is_valid_for_14_days(post_invite):
    expires_at = datetime.fromisoformat((await post_invite()).json()["expiresAt"])

    assert timedelta(days=13, hours=23) < expires_at - get_current_time() <= timedelta(days=14)


async def test_repeated_requests_share_one_invite(post_invite):
    responses = await asyncio.gather(post_invite(), post_invite())

    assert len({response.json()["code"] for response in responses}) == 1


async def test_inviting_again_renews_an_expired_invite(post_invite, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    renewed_invite = (await post_invite(email=invite.email)).json()

    assert (renewed_invite["id"], renewed_invite["status"]) == (str(invite.id), "open")


async def test_namesakes_without_email_get_their_own_addresses(post_invite):
    invites = [(await post_invite(email=None, name="Ana Reis")).json() for _ in range(2)]

    assert [invite["email"] for invite in invites] == [
        "ana.reis@kindpatch.invalid",
        "ana.reis2@kindpatch.invalid",
    ]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("João da Conceição", "joao.conceicao"), ("Søren Weiß", "soren.weiss"), ("美", "student")],
)
def test_generated_address_is_plain_ascii(name, expected):
    assert get_local_part(name) == expected


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"email": "ana@school"}, "email"),
        ({"email": None}, "email"),
        ({"email": None, "name": "Omar", "role": "teacher"}, "email"),
        ({"classId": None}, "classId"),
    ],
)
async def test_incomplete_invite_names_the_field(post_invite, overrides, expected_field):
    response = await post_invite(**overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


async def test_staff_need_no_class(post_invite):
    assert (await post_invite(role="teacher", classId=None)).status_code == 201


@pytest.mark.parametrize("email", ["ivy@school.example", "ivy.chen@kindpatch.invalid"])
async def test_existing_user_is_enrolled_at_once(post_invite, outsider, factory, email):
    await factory.save_record(outsider, email=email)

    invite = (await post_invite(email=email, name="Other Name")).json()

    assert (invite["outcome"], invite["status"], invite["name"]) == ("enroll", "used", "Ivy Chen")
    assert len(await factory.list_records(ClassMember, ClassMember.user_id == outsider.id)) == 2


async def test_enrolment_keeps_the_users_name_role_and_password(post_invite, outsider, factory):
    (await post_invite(email=outsider.email, name="Other Name")).raise_for_status()

    [user] = await factory.list_records(User, User.id == outsider.id)
    assert (user.name, user.role) == ("Ivy Chen", "student")
    assert user.password_hash == outsider.password_hash


async def test_existing_user_with_an_open_invite_is_enrolled(
    post_invite, factory, school_class, outsider
):
    await factory.create_invite(school_class, email=outsider.email)

    assert (await post_invite(email=outsider.email)).json()["outcome"] == "enroll"


async def test_existing_member_is_unchanged(post_invite, student):
    assert (await post_invite(email=student.email)).json()["outcome"] == "unchanged"


async def test_role_mismatch_is_a_conflict(post_invite, student, invite):
    for email in (student.email, invite.email):
        response = await post_invite(email=email, role="teacher")

        assert get_error(response) == (409, "role_mismatch")


async def test_deactivated_user_is_a_conflict(post_invite, outsider, factory):
    await factory.save_record(outsider, deactivated_at=get_current_time())

    assert get_error(await post_invite(email=outsider.email)) == (409, "user_deactivated")
