"""One-event iCalendar (RFC 5545) attachments."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime

from marvento.mail.message import MailAttachment

MAX_LINE_OCTETS = 75


@dataclass(frozen=True)
class CalendarEvent:
    reference: str
    title: str
    description: str
    location: str
    starts_at: datetime
    ends_at: datetime


def build_calendar_attachment(event: CalendarEvent, now: datetime) -> MailAttachment:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Marvento Resort//Bookings//EN",
        "METHOD:PUBLISH",
        "BEGIN:VEVENT",
        f"UID:{event.reference}@marvento",
        f"DTSTAMP:{_format_instant(now)}",
        f"DTSTART:{_format_instant(event.starts_at)}",
        f"DTEND:{_format_instant(event.ends_at)}",
        f"SUMMARY:{_escape_text(event.title)}",
        f"DESCRIPTION:{_escape_text(event.description)}",
        f"LOCATION:{_escape_text(event.location)}",
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return MailAttachment(
        filename=f"marvento-{event.reference}.ics",
        media_type="text/calendar",
        content="".join(f"{_fold_line(line)}\r\n" for line in lines).encode(),
    )


def _format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def _escape_text(text: str) -> str:
    return "\\n".join(re.sub(r"([\\;,])", r"\\\1", text).splitlines())


def _fold_line(line: str) -> str:
    """Split `line` into segments of at most 75 octets without splitting a character."""
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_OCTETS:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)
