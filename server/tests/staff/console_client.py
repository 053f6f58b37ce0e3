import html
import re

from fastapi.testclient import TestClient


class ConsoleClient:
    """A browser with its own cookies. It follows redirects and adds the CSRF token to a POST."""

    def __init__(self, api_client, **options):
        self.http = TestClient(api_client.app, base_url="https://testserver", **options)
        # Shares the event loop on which the app's connection pool runs.
        self.http.portal = api_client.portal
        self.csrf_token = ""

    def get(self, path, **options):
        return self._store_csrf_token(self.http.get(path, **options))

    def post(self, path, data=None, **options):
        data = {"csrf_token": self.csrf_token, **(data or {})}
        return self._store_csrf_token(self.http.post(path, data=data, **options))

    def request_code(self, email):
        self.get("/staff/sign-in")
        return self.post("/staff/sign-in", {"email": email})

    def sign_in(self, email, mailer):
        self.request_code(email)
        code = read_code(mailer.sent_mails.pop())
        self.post("/staff/sign-in/code", {"code": code}, follow_redirects=False)
        self.get("/staff/sign-in")
        return self

    def _store_csrf_token(self, response):
        if match := re.search(r'name="csrf_token" value="([^"]+)"', response.text):
            self.csrf_token = match[1]
        return response


def read_code(mail):
    return re.search(r"\d{6}", mail.subject)[0]


def read_text(response):
    """Return the visible text of the page's main element, with single spaces."""
    main = re.search(r"<main.*</main>", response.text, re.DOTALL)[0]
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", main)).split())
