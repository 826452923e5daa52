from kindpatch.core.models import get_current_time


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
