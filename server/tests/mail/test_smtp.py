import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from spalla.mail.mailer import MailError
from spalla.mail.rendering import Email, EmailContent
from spalla.mail.smtp import SmtpMailer
from tests.processes import find_free_port
from tests.smtp_server import run_smtp_server

CONTENT = EmailContent(subject="Your code ½", heading="Let’s go", introduction="Thank you.")
EMAIL = Email("player@example.com", CONTENT, "Violin 4/4", "support@example.com")


def create_mailer(port, security="none", username="", password=""):
    return SmtpMailer(
        host="127.0.0.1",
        port=port,
        security=security,
        username=username,
        password=SecretStr(password),
        sender="orders@example.com",
        reply_to="support@example.com",
    )


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trust_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


def test_message_has_its_headers(inbox):
    create_mailer(inbox.port).send_email(EMAIL)

    (message,) = inbox.messages
    assert [message[name] for name in ("To", "From", "Reply-To", "Subject")] == [
        "player@example.com",
        "Spalla <orders@example.com>",
        "support@example.com",
        "Your code ½",
    ]


def test_message_has_text_then_html(inbox):
    create_mailer(inbox.port).send_email(EMAIL)

    parts = [part for part in inbox.messages[0].walk() if not part.is_multipart()]
    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", EMAIL.text),
        ("text/html", EMAIL.html),
    ]


def test_international_domain_is_sent_in_its_ascii_form():
    with run_smtp_server(enable_SMTPUTF8=False) as inbox:
        create_mailer(inbox.port).send_email(replace(EMAIL, recipient="player@bücher.de"))

    assert inbox.messages[0]["To"] == "player@xn--bcher-kva.de"


@pytest.mark.usefixtures("trust_authority")
def test_login_is_sent_after_starttls(tls_context):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"spalla", b"hunter2"))

    with run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate
    ) as inbox:
        create_mailer(inbox.port, "starttls", "spalla", "hunter2").send_email(EMAIL)

    assert len(inbox.messages) == 1


def test_untrusted_certificate_is_refused(tls_context):
    with run_smtp_server(tls_context=tls_context) as inbox, pytest.raises(MailError):
        create_mailer(inbox.port, "starttls").send_email(EMAIL)


def test_server_without_starttls_is_refused(inbox):
    with pytest.raises(MailError):
        create_mailer(inbox.port, "starttls").send_email(EMAIL)


def test_rejection_is_reported_without_the_servers_reply(inbox):
    inbox.reply = "550 No mailbox player@example.com"

    with pytest.raises(MailError) as error:
        create_mailer(inbox.port).send_email(EMAIL)

    assert "player@example.com" not in str(error.value)


def test_stopped_server_is_reported():
    with pytest.raises(MailError):
        create_mailer(find_free_port()).send_email(EMAIL)
