import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from kindpatch.core.mail import Mail, send_mails

MAIL = Mail("ana@school.example", "Welcome", "Olá")
OTHER_MAIL = Mail("theo@school.example", "Welcome", "Hello")


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose self-signed certificate the client trusts."""
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test "
        "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"p@ss", handled=False)


async def test_batch_uses_one_connection(start_smtp_server):
    inbox = await start_smtp_server()

    assert await send_mails(inbox.settings, [MAIL, OTHER_MAIL]) == [True, True]
    assert len(inbox.client_addresses) == 1


async def test_refused_mail_does_not_stop_the_batch(start_smtp_server):
    inbox = await start_smtp_server()
    inbox.refused_recipients.add(MAIL.recipient)

    assert await send_mails(inbox.settings, [MAIL, OTHER_MAIL]) == [False, True]


async def test_generated_address_is_never_mailed(start_smtp_server):
    inbox = await start_smtp_server()

    assert await send_mails(inbox.settings, [Mail("ana@kindpatch.invalid", "Hi", "Hi")]) == [False]
    assert inbox.messages == []


async def test_line_break_in_a_subject_adds_no_header(start_smtp_server):
    inbox = await start_smtp_server()

    await send_mails(inbox.settings, [Mail(MAIL.recipient, "5A\r\nX-Class: 5B", "Hi")])

    assert inbox.messages[0]["Subject"] == "5A X-Class: 5B"


async def test_starttls_is_used_when_offered(start_smtp_server, tls_context):
    inbox = await start_smtp_server(tls_context=tls_context, require_starttls=True)

    assert await send_mails(inbox.settings, [MAIL]) == [True]


async def test_smtps_uses_implicit_tls(start_smtp_server, tls_context):
    inbox = await start_smtp_server("smtps://", implicit_tls_context=tls_context)

    assert await send_mails(inbox.settings, [MAIL]) == [True]


async def test_untrusted_certificate_is_refused(start_smtp_server, tls_context, monkeypatch):
    inbox = await start_smtp_server(tls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    assert await send_mails(inbox.settings, [MAIL]) == [False]


async def test_percent_encoded_credentials_sign_in(start_smtp_server, tls_context):
    inbox = await start_smtp_server(
        "smtp://office:p%40ss@",
        tls_context=tls_context,
        authenticator=check_password,
        auth_required=True,
    )

    assert await send_mails(inbox.settings, [MAIL]) == [True]


async def test_credentials_are_never_sent_without_tls(start_smtp_server):
    inbox = await start_smtp_server(
        "smtp://office:p%40ss@", authenticator=check_password, auth_require_tls=False
    )

    assert await send_mails(inbox.settings, [MAIL]) == [False]
