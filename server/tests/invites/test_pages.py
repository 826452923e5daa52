from datetime import timedelta
from uuid import uuid4

import pytest

from kindpatch.auth.throttling import Limit, create_client_limit
from kindpatch.core.models import get_current_time
from kindpatch.invites.rendering import render_qr_svg


@pytest.fixture
def get_cards(coordinator_client, school_class):
    def get(class_id=school_class.id):
        return coordinator_client.get("/invites/cards", params={"classId": str(class_id)})

    return get


@pytest.fixture
def single_failure_limit(app):
    limit = Limit("client", "test", max_count=1, window=timedelta(minutes=1))
    app.dependency_overrides[create_client_limit] = lambda: limit
    yield
    del app.dependency_overrides[create_client_limit]


async def test_page_links_to_the_app(anonymous_client, invite):
    response = await anonymous_client.get(f"/invite/{invite.code.lower()}")

    assert f'href="kindpatch://invite/{invite.code}"' in response.text


async def test_page_does_not_name_the_invitee(anonymous_client, invite):
    html = (await anonymous_client.get(f"/invite/{invite.code}")).text

    assert invite.name not in html
    assert invite.email not in html


async def test_page_keeps_its_url_private(anonymous_client, invite):
    headers = (await anonymous_client.get(f"/invite/{invite.code}")).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")


async def test_page_escapes_the_class_name(anonymous_client, invite, factory, school_class):
    await factory.save_record(school_class, name="<i>5A")

    assert "&lt;i&gt;5A" in (await anonymous_client.get(f"/invite/{invite.code}")).text


async def test_page_explains_an_expired_invite(anonymous_client, invite, factory):
    await factory.save_record(invite, expires_at=get_current_time())

    response = await anonymous_client.get(f"/invite/{invite.code}")

    assert response.status_code == 410
    assert "expired invite" in response.text


async def test_page_of_a_malformed_code_is_not_found(anonymous_client):
    assert (await anonymous_client.get("/invite/%00%ff")).status_code == 404


@pytest.mark.usefixtures("single_failure_limit")
@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/auth/invite/accept"), ("POST", "/auth/invite/lookup"), ("GET", "/invite/AAAA")],
)
async def test_failed_codes_are_throttled(anonymous_client, method, path):
    body = {"code": "AAAA", "name": "Ana", "password": "new password"}

    responses = [await anonymous_client.request(method, path, json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [404, 429]
    assert "Retry-After" in responses[1].headers


async def test_card_shows_what_a_child_needs_to_join(get_cards, invite):
    html = (await get_cards()).json()["html"].replace("<wbr>", "")

    qr_svg = render_qr_svg(f"https://school.example/invite/{invite.code}")
    for expected_text in (invite.name, "Class 5A", invite.email, invite.code, qr_svg):
        assert expected_text in html


async def test_cards_cover_only_the_open_invites_of_the_class(
    get_cards, invite, create_invite, school_class, other_class
):
    await create_invite(other_class)
    await create_invite(school_class, used_at=get_current_time())
    await create_invite(school_class, expires_at=get_current_time())

    assert (await get_cards()).json()["cardCount"] == 1


async def test_card_escapes_the_name(get_cards, create_invite, school_class):
    await create_invite(school_class, name="<i>=1+1")

    assert "&lt;i&gt;=1+1" in (await get_cards()).json()["html"]


async def test_cards_of_an_unknown_class_are_not_found(get_cards):
    assert (await get_cards(uuid4())).status_code == 404
