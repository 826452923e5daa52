from uuid import uuid4

import pytest

from kindpatch.core.models import get_current_time
from kindpatch.invites.rendering import render_qr_svg


@pytest.fixture
def get_cards(coordinator_client, school_class):
    def get_cards(class_id=school_class.id):
        return coordinator_client.get("/invites/cards", params={"classId": str(class_id)})

    return get_cards


async def test_card_shows_what_a_child_needs_to_join(get_cards, invite):
    html = (await get_cards()).json()["html"].replace("<wbr>", "")

    qr_svg = render_qr_svg(f"https://school.example/invite/{invite.code}")
    for expected_text in (invite.name, "Class 5A", invite.email, invite.code, qr_svg):
        assert expected_text in html


async def test_cards_cover_only_the_open_invites_of_the_class(
    get_cards, invite, factory, school_class, other_class
):
    await factory.create_invite(other_class)
    await factory.create_invite(school_class, used_at=get_current_time())
    await factory.create_invite(school_class, expires_at=get_current_time())

    assert (await get_cards()).json()["cardCount"] == 1


async def test_card_escapes_the_name(get_cards, factory, school_class):
    await factory.create_invite(school_class, name="<i>=1+1")

    assert "&lt;i&gt;=1+1" in (await get_cards()).json()["html"]


async def test_cards_of_an_unknown_class_are_not_found(get_cards):
    assert (await get_cards(uuid4())).status_code == 404
