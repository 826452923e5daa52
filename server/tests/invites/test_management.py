import asyncio
import re
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.invites.addresses import get_local_part
from kindpatch.invites.links import get_invite_link
from kindpatch.invites.models import Invite
from tests.support.responses import get_error


@pytest.fixture
def post_invite(coordinator_client, school_class):
    def post(**overrides):
        body = {"email": "ana@school.example", "role": "student", "classId": str(school_class.id)}
        return coordinator_client.post("/invites", json=body | overrides)

    return post


@pytest.fixture
def list_names(coordinator_client):
    async def get(**parameters):
        response = await coordinator_client.get("/invites", params=parameters)
        return [invite["name"] for invite in response.json()["items"]]

    return get


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/invites"),
        ("POST", "/invites"),
        ("GET", "/invites/cards"),
        ("POST", "/invites/retry-mail"),
        *((method, f"/invites/{'0' * 32}") for method in ("GET", "PATCH", "DELETE")),
    ],
)
async def test_route_is_for_coordinators(anonymous_client, teacher_client, method, path):
    assert (await anonymous_client.request(method, path)).status_code == 401
    assert (await teacher_client.request(method, path)).status_code == 403


async def test_new_invite_has_a_typable_code_and_a_link(post_invite):
    invite = (await post_invite()).json()

    assert re.fullmatch(r"([2-9A-HJKMNP-Z]{4}-){2}[2-9A-HJKMNP-Z]{4}", invite["code"])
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


async def test_existing_user_with_an_open_invite_is_enrolled(
    post_invite, create_invite, school_class, outsider
):
    await create_invite(school_class, email=outsider.email)

    assert (await post_invite(email=outsider.email)).json()["outcome"] == "enroll"


async def test_existing_member_is_unchanged(post_invite, student):
    assert (await post_invite(email=student.email)).json()["outcome"] == "unchanged"


async def test_role_mismatch_is_a_conflict(post_invite, student, invite):
    for email in (student.email, invite.email):
        response = await post_invite(email=email, role="teacher")

        assert get_error(response) == (409, "role_mismatch")


async def test_deactivated_user_is_a_conflict(post_invite, outsider, factory):
    await factory.save_record(outsider, deactivated_at=get_current_time())

    assert (await post_invite(email=outsider.email)).json()["code"] == "user_deactivated"


async def test_archived_class_refuses_writes(
    post_invite, coordinator_client, invite, factory, school_class
):
    await factory.save_record(school_class, archived=True)

    assert (await post_invite()).status_code == 403
    assert (await coordinator_client.patch(f"/invites/{invite.id}")).status_code == 403
    assert (await coordinator_client.delete(f"/invites/{invite.id}")).status_code == 403


async def test_renewal_replaces_the_code_and_expiry(coordinator_client, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    renewed_invite = (await coordinator_client.patch(f"/invites/{invite.id}")).json()

    assert renewed_invite["status"] == "open"
    assert await factory.list_records(Invite, Invite.code == invite.code) == []


@pytest.mark.parametrize("column_name", ["used_at", "revoked_at"])
async def test_closed_invite_cannot_be_renewed(coordinator_client, invite, factory, column_name):
    await factory.save_record(invite, **{column_name: get_current_time()})

    assert (await coordinator_client.patch(f"/invites/{invite.id}")).status_code == 409


async def test_deletion_revokes(coordinator_client, invite):
    await coordinator_client.delete(f"/invites/{invite.id}")

    assert (await coordinator_client.get(f"/invites/{invite.id}")).json()["status"] == "revoked"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_unknown_invite_is_not_found(coordinator_client, method):
    assert (await coordinator_client.request(method, f"/invites/{uuid4()}")).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [("not_joined", ["Expired", "Open"]), ("open", ["Open"]), ("used", ["Used"])],
)
async def test_list_filters_by_status(
    list_names, create_invite, school_class, status, expected_names
):
    await create_invite(school_class, name="Open")
    await create_invite(school_class, name="Expired", expires_at=get_current_time())
    await create_invite(school_class, name="Used", used_at=get_current_time())

    assert await list_names(status=status) == expected_names


async def test_list_filters_by_class(list_names, invite, create_invite, other_class):
    await create_invite(other_class, name="Ivy")

    assert await list_names(classId=str(other_class.id)) == ["Ivy"]


@pytest.mark.parametrize(("search", "expected_names"), [("REIS", ["Ana Reis"]), ("%", [])])
async def test_search_is_literal_and_ignores_case(list_names, invite, search, expected_names):
    assert await list_names(search=search) == expected_names


async def test_search_matches_words_in_any_order(list_names, invite):
    assert await list_names(search="reis ana") == ["Ana Reis"]


async def test_search_refuses_nul(coordinator_client):
    assert (await coordinator_client.get("/invites", params={"search": "\0"})).status_code == 422


async def test_list_is_paged(coordinator_client, list_names, invite, create_invite, school_class):
    await create_invite(school_class, name="Newer")

    first_page = (await coordinator_client.get("/invites", params={"limit": 1})).json()

    assert await list_names(cursor=first_page["nextCursor"]) == ["Ana Reis"]


async def test_list_takes_two_statements(
    coordinator_client, count_statements, invite, create_invite, other_class
):
    await create_invite(other_class)

    assert await count_statements(coordinator_client.get("/invites")) == 2
