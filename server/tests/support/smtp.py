"""A local SMTP server that records what it receives."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP


class Inbox:
    """An aiosmtpd handler. `settings` are the application settings that mail to it."""

    def __init__(self):
        self.settings = None
        self.messages = []
        self.client_addresses = set()
        self.refused_recipients = set()

    async def handle_DATA(self, _server, session, envelope):  # noqa: N802
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "550 Mailbox unavailable"
        self.client_addresses.add(session.peer)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def start_smtp_server(settings):
    """Return a function that starts a server. `options` go to aiosmtpd's `SMTP`."""
    servers = []

    async def start_smtp_server(url_prefix="smtp://", implicit_tls_context=None, **options):
        inbox = Inbox()
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(inbox, hostname="localhost", **options),
            "127.0.0.1",
            ssl=implicit_tls_context,
        )
        servers.append(server)
        smtp_url = f"{url_prefix}127.0.0.1:{server.sockets[0].getsockname()[1]}"
        mail_settings = {"smtp_url": smtp_url, "mail_from": "School <office@school.example>"}
        inbox.settings = settings.model_copy(update=mail_settings)
        return inbox

    yield start_smtp_server
    for server in servers:
        server.close()


@pytest.fixture
async def inbox(app, start_smtp_server, settings):
    """The inbox of the SMTP server that the application mails through."""
    inbox = await start_smtp_server()
    app.state.settings = inbox.settings
    yield inbox
    app.state.settings = settings
