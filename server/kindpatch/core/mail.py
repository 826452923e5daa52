"""Sends plain-text mail through the server that SMTP_URL names, off the event loop."""

import asyncio
import logging
import smtplib
import ssl
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

from kindpatch.settings import Settings

# Sign-in addresses for children without e-mail. RFC 2606 reserves `.invalid`: no mail reaches it.
GENERATED_EMAIL_DOMAIN = "kindpatch.invalid"
SMTP_TIMEOUT_SECONDS = 15
# These concern one message and leave the connection usable.
MESSAGE_ERRORS = (
    smtplib.SMTPRecipientsRefused,
    smtplib.SMTPResponseException,
    smtplib.SMTPNotSupportedError,
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


def is_generated_email(email: str) -> bool:
    return email.endswith(f"@{GENERATED_EMAIL_DOMAIN}")


def can_send_mail(settings: Settings, recipient: str) -> bool:
    return settings.smtp_url is not None and not is_generated_email(recipient)


@contextmanager
def open_smtp_connection(smtp_url: str) -> Iterator[smtplib.SMTP]:
    """`smtp://` uses STARTTLS when the server offers it, and requires it with credentials."""
    url = urlsplit(smtp_url)
    host, port = url.hostname or "", url.port or 0
    tls_context = ssl.create_default_context()
    is_implicit_tls = url.scheme == "smtps"
    with (
        smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        if is_implicit_tls
        else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
    ) as connection:
        connection.ehlo()
        if not is_implicit_tls and (url.username or connection.has_extn("starttls")):
            connection.starttls(context=tls_context)
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        yield connection


def build_message(sender: str, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject can hold a user's text, and a header cannot hold a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text, cte="quoted-printable")
    return message


def deliver_mails(smtp_url: str, sender: str, mails: Sequence[Mail]) -> set[Mail]:
    """Return the mails that the server accepted. The log names no recipient."""
    accepted_mails: set[Mail] = set()
    try:
        with open_smtp_connection(smtp_url) as connection:
            for mail in mails:
                try:
                    connection.send_message(build_message(sender, mail))
                except MESSAGE_ERRORS as error:
                    logger.warning("SMTP server refused a message: %s", type(error).__name__)
                else:
                    accepted_mails.add(mail)
    except (OSError, ValueError) as error:
        logger.warning("SMTP connection failed: %s", type(error).__name__)
    return accepted_mails


async def send_mails(settings: Settings, mails: Sequence[Mail]) -> list[bool]:
    """Send `mails` over one connection and return, for each, whether the server accepted it.

    Call it after the commit. An SMTP failure is logged and reported as False, never raised.
    """
    sendable_mails = [mail for mail in mails if can_send_mail(settings, mail.recipient)]
    accepted_mails: set[Mail] = set()
    if settings.smtp_url and settings.mail_from and sendable_mails:
        accepted_mails = await asyncio.to_thread(
            deliver_mails, settings.smtp_url, settings.mail_from, sendable_mails
        )
    return [mail in accepted_mails for mail in mails]
