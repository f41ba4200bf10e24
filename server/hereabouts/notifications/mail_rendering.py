from fastapi_mail import MessageSchema, MessageType, MultipartSubtypeEnum
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from hereabouts.core.schemas import collapse_whitespace
from hereabouts.core.settings import Settings
from hereabouts.notifications.models import OutboxMail

# fastapi-mail's own environment would HTML-escape the plain-text part too.
templates = Environment(
    loader=PackageLoader("hereabouts.notifications"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def render_mail(mail: OutboxMail, settings: Settings) -> MessageSchema:
    """Render the plain-text template, which sets `subject`, and derive the HTML part from it."""
    template = templates.get_template(f"{mail.template_name}.txt")
    rendered = template.make_module(mail.context | {"contact_email": settings.operator_email})
    # A line break in a user's text must not start another header.
    subject = collapse_whitespace(vars(rendered)["subject"])
    text = str(rendered).strip()
    html = templates.get_template("layout.html").render(
        subject=subject, paragraphs=text.split("\n\n")
    )
    return MessageSchema(
        recipients=[mail.recipient],
        subject=subject,
        body=text,
        alternative_body=html,
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
