from marvento.i18n import Locale
from marvento.mail.layout import MailContent, MailImage, render_mail
from marvento.mail.message import MailAttachment, build_mime_message


def build_message(**fields):
    content = MailContent(**{"subject": "Subject", "heading": "Heading"} | fields)
    mail = render_mail("ana@example.com", Locale.EN, content)
    return build_mime_message(mail, "Marvento <hola@example.com>")


def test_markup_in_user_text_stays_text_in_both_parts():
    message = build_message(details=[("Name", "<b>Ana & Co</b>")])

    assert "&lt;b&gt;Ana &amp; Co&lt;/b&gt;" in message.get_body(["html"]).get_content()
    assert "Name: <b>Ana & Co</b>" in message.get_body(["plain"]).get_content()


def test_line_break_in_a_subject_does_not_start_a_header():
    message = build_message(subject="Ana\r\nBcc: other@example.com")

    assert (message["Subject"], message["Bcc"]) == ("Ana Bcc: other@example.com", None)


def test_html_part_refers_to_its_inline_image():
    message = build_message(images=[MailImage(b"\x89PNG", "Adult")])

    [image] = [part for part in message.walk() if part.get_content_type() == "image/png"]
    assert image.get_content() == b"\x89PNG"
    assert f"cid:{image['Content-ID'].strip('<>')}" in message.get_body(["html"]).get_content()


def test_attachment_is_a_file_beside_the_body():
    calendar = MailAttachment(filename="visit.ics", media_type="text/calendar", content=b"BEGIN")

    message = build_message(images=[MailImage(b"\x89PNG", "Adult")], attachments=[calendar])

    assert [part.get_filename() for part in message.iter_attachments()] == ["visit.ics"]
