"""The one layout that all emails share."""

from dataclasses import dataclass, field
from functools import cache
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from jinja2 import Template


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    introduction: str
    steps: tuple[str, ...] = ()
    code: str | None = field(default=None, repr=False)
    quotation: str | None = None
    note: str | None = None


@dataclass(frozen=True)
class Email:
    """The bodies are rendered on access, and so in the process that sends them."""

    recipient: str
    content: EmailContent
    order_summary: str
    support_email: str

    @property
    def subject(self) -> str:
        return self.content.subject

    @property
    def text(self) -> str:
        return load_templates()["txt"].render(vars(self))

    @property
    def html(self) -> str:
        return load_templates()["html"].render(vars(self))


@cache
def load_templates() -> dict[str, "Template"]:
    # Imported on first use, to keep it off the CLI's start-up path.
    from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

    environment = Environment(
        loader=PackageLoader("spalla.mail"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    return {suffix: environment.get_template(f"email.{suffix}") for suffix in ("txt", "html")}
