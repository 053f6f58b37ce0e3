from dataclasses import replace
from datetime import timedelta

from marvento.mail.icalendar import CalendarEvent, build_calendar_attachment
from tests.fake_clock import NOW

EVENT = CalendarEvent("7KQ2M-X9HD4", "Visit", "", "", NOW, NOW + timedelta(hours=1))


def render_event(**overrides):
    return build_calendar_attachment(replace(EVENT, **overrides), NOW).content


def test_times_are_in_utc():
    assert b"DTSTART:20270616T100000Z\r\nDTEND:20270616T110000Z\r\n" in render_event()


def test_text_cannot_add_a_property():
    assert rb"SUMMARY:a\, b\;\nSTATUS:CANCELLED" in render_event(title="a, b;\r\nSTATUS:CANCELLED")


def test_long_lines_are_folded_between_characters():
    content = render_event(title="ñ" * 100)

    assert max(len(line) for line in content.split(b"\r\n")) <= 75
    assert "ñ" * 100 in content.decode().replace("\r\n ", "")
