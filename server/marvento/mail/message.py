"""A rendered mail, independent of how it is stored or delivered."""

from datetime import datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr

from pydantic import BaseModel, ConfigDict


class MailAttachment(BaseModel):
    """A file of a mail. With `content_id` it is an inline image of the HTML part."""

    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    filename: str
    media_type: str
    content: bytes
    content_id: str | None = None


class Mail(BaseModel):
    recipient: str
    subject: str
    text: str
    html: str
    attachments: list[MailAttachment] = []
    # From then on the outbox no longer retries the mail.
    expires_at: datetime | None = None


def build_mime_message(mail: Mail, sender: str) -> EmailMessage:
    """Return `mail` as a multipart message with text and HTML alternatives."""
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject can contain user text, and a header value must be one line.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    _, html_part = message.iter_parts()

    for attachment in mail.attachments:
        maintype, subtype = attachment.media_type.split("/")
        if attachment.content_id is None:
            message.add_attachment(
                attachment.content, maintype, subtype, filename=attachment.filename
            )
        else:
            html_part.add_related(
                attachment.content,
                maintype,
                subtype,
                filename=attachment.filename,
                cid=f"<{attachment.content_id}>",
                disposition="inline",
            )
    return message
