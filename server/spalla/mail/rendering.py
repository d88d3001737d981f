"""Renders a message in the one layout that all emails share."""

from dataclasses import dataclass

from spalla.mail.mailer import Email


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    introduction: str
    steps: tuple[str, ...] = ()
    code: str | None = None
    quotation: str | None = None
    note: str | None = None


def render_email(
    content: EmailContent, *, recipient: str, order_summary: str, support_email: str
) -> Email:
    # Imported on first use, to keep it off the CLI's start-up path.
    from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

    environment = Environment(
        loader=PackageLoader("spalla.mail"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    values = {"content": content, "order_summary": order_summary, "support_email": support_email}
    return Email(
        recipient=recipient,
        subject=content.subject,
        text=environment.get_template("email.txt").render(values),
        html=environment.get_template("email.html").render(values),
    )
