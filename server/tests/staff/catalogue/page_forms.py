"""Submits a page's form as a browser does: with its current values, except those that are typed."""

import html
import re
from collections import defaultdict
from html.parser import HTMLParser

RECORDS_PATH = "/staff/catalogue/records"
DATES_PATH = "/staff/catalogue/dates"


class FormValueParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.values = defaultdict(list)
        self.control_name = None
        self.is_in_textarea = False

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        if tag == "input" and attributes["type"] != "file":
            if attributes["type"] != "checkbox" or "checked" in attributes:
                self.values[attributes["name"]].append(attributes.get("value", ""))
        elif tag in ("select", "textarea"):
            self.control_name, self.is_in_textarea = attributes["name"], tag == "textarea"
        elif tag == "option" and "selected" in attributes:
            self.values[self.control_name].append(attributes["value"])

    def handle_data(self, text):
        if self.is_in_textarea:
            self.values[self.control_name].append(text.strip())

    def handle_endtag(self, _tag):
        self.is_in_textarea = False


def find_form(page):
    """Return the action and the content of the page's last form that posts."""
    main = re.search(r"<main.*</main>", page.text, re.DOTALL)[0]
    forms = re.findall(r'<form method="post" action="([^"]+)"(.*?)</form>', main, re.DOTALL)
    action, content = forms[-1]
    return html.unescape(action), re.sub(r"<template.*?</template>", "", content, flags=re.DOTALL)


def read_values(page):
    parser = FormValueParser()
    parser.feed(find_form(page)[1])
    return dict(parser.values)


def submit_form(console, page, typed_values=None, action=None, files=None):
    values = read_values(page) | (typed_values or {})
    return console.post(action or find_form(page)[0], values, files=files)


def press_button(console, page, label, typed_values=None):
    """Submit the form to the `formaction` of the button `label`."""
    action = re.search(rf'formaction="([^"]+)">{label}<', page.text)[1]
    return submit_form(console, page, typed_values, action=html.unescape(action))


def read_errors(page):
    """Return the error messages by the name of their field."""
    pattern = r'id="([\w-]+)-messages"[^>]*><p class="field-error">(.*?)</p>'
    return {name: html.unescape(message) for name, message in re.findall(pattern, page.text)}
