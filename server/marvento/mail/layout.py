"""The branded layout of every mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from marvento.i18n import Locale
from marvento.mail.message import Mail, MailAttachment

FOOTERS = {
    Locale.ES: "Este es un mensaje automático. Si necesitas algo, abre Ayuda en la app.",
    Locale.EN: "This is an automatic message. If you need anything, open Help in the app.",
    Locale.CA: "Aquest és un missatge automàtic. Si necessites res, obre Ajuda a l'app.",
    Locale.FR: "Ceci est un message automatique. En cas de besoin, ouvrez Aide dans l’appli.",
}

templates = Environment(
    loader=PackageLoader("marvento.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailImage:
    png: bytes
    caption: str


@dataclass(frozen=True)
class MailContent:
    """Translated plain text, in display order. The HTML part escapes all of it."""

    subject: str
    heading: str
    paragraphs: Sequence[str] = ()
    highlight: str | None = None
    details: Sequence[tuple[str, str]] = ()
    images: Sequence[MailImage] = ()
    notes: Sequence[str] = ()
    attachments: Sequence[MailAttachment] = ()
    expires_at: datetime | None = None


def render_mail(recipient: str, locale: Locale, content: MailContent) -> Mail:
    variables = {"content": content, "locale": locale, "footer": FOOTERS[locale]}
    inline_images = [
        MailAttachment(
            filename=f"image-{number}.png",
            media_type="image/png",
            content=image.png,
            content_id=f"image-{number}",
        )
        for number, image in enumerate(content.images, start=1)
    ]
    return Mail(
        recipient=recipient,
        subject=content.subject,
        text=templates.get_template("layout.txt").render(variables),
        html=templates.get_template("layout.html").render(variables),
        attachments=[*inline_images, *content.attachments],
        expires_at=content.expires_at,
    )
