"""Derives bad requests from a valid one by replacing one value at a time."""

import json
from dataclasses import dataclass, field, replace
from urllib.parse import quote

BAD_TEXTS = [
    *("", " ", "\x00", "a\x00b", "\ud800", "a\r\nBcc: b", "\u202e💥", "x" * 5000),
    *("%", "'\"<>{}\\", "unknown", "a,,b", "²", "ana@\ud800.com", "ana\x00@example.com"),
    *("-1", "0", "1.5", "2147483648", "9" * 30, "9" * 5000, "NaN", "1e999"),
    *("0001-01-01", "2000-01-01", "2027-02-30", "2100-12-31", "9999-12-31"),
    *("0001-01-01T00:00:00+23:59", "2027-03-28T02:30:00", "2100-12-31T23:59:59-23:59"),
    *("9999-12-31T23:59:59-23:59", "00000000-0000-0000-0000-000000000000"),
]
# JSON source, because `json.dumps` cannot write some of these.
BAD_JSON_VALUES = [
    *map(json.dumps, BAD_TEXTS),
    *("null", "true", "[]", "{}", "[null]", '{"\\ud800": "\\u0000"}', "[" * 300 + "]" * 300),
    *("-1", "0", "0.5", "90", "-180", "2147483648", "9" * 30, "9" * 400, "9" * 5000),
    *("1e308", "1e999", "5e-324", "NaN", "-Infinity"),
]
BAD_HEADER_VALUES = ["", "ñ💥", "x" * 5000, "[", "a:b:c", ";q=x,,", "Bearer ", "Bearer ñ.ñ.ñ"]
COMMON_HEADER_NAMES = [
    *("Accept-Encoding", "Accept-Language", "Authorization", "Content-Length", "Content-Type"),
    *("Host", "If-None-Match"),
]
PLACEHOLDER = "<bad value>"


@dataclass(frozen=True)
class ApiRequest:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    body: object = None


@dataclass(frozen=True)
class Mutation:
    """Puts `value` at `keys` within the attribute `part` of an `ApiRequest`."""

    part: str
    keys: tuple
    value: str

    def __str__(self):
        return f"{self.part}{list(self.keys)} = {self.value[:40]!a}"


def list_mutations(request):
    header_names = sorted({*COMMON_HEADER_NAMES, *request.headers})
    body_locations = [] if request.body is None else list_locations(request.body)
    return [
        *(Mutation("path", (name,), text) for name in request.path for text in BAD_TEXTS),
        *(Mutation("query", (name,), text) for name in request.query for text in BAD_TEXTS),
        *(Mutation("body", keys, value) for keys in body_locations for value in BAD_JSON_VALUES),
        *(
            Mutation("headers", (name,), value)
            for name in header_names
            for value in BAD_HEADER_VALUES
        ),
    ]


def list_locations(value, keys=()):
    """Return the keys that lead to `value` and to everything nested in it."""
    items = dict(enumerate(value)) if isinstance(value, list) else value
    if not isinstance(items, dict):
        return [keys]
    return [keys, *(found for key in items for found in list_locations(items[key], (*keys, key)))]


def replace_at(container, keys, value):
    if not keys:
        return value
    result = container.copy()
    result[keys[0]] = replace_at(container[keys[0]], keys[1:], value) if keys[1:] else value
    return result


def encode_for_url(value):
    return quote(str(value), safe="", errors="surrogatepass")


def send_request(client, method, path_template, request, mutation=None):
    if mutation:
        value = PLACEHOLDER if mutation.part == "body" else mutation.value
        part = replace_at(getattr(request, mutation.part), mutation.keys, value)
        request = replace(request, **{mutation.part: part})
    content = None
    if request.body is not None:
        content = json.dumps(request.body).replace(
            json.dumps(PLACEHOLDER), mutation.value if mutation else ""
        )
    path = path_template.format(
        **{name: encode_for_url(value) for name, value in request.path.items()}
    )
    query = "&".join(f"{name}={encode_for_url(value)}" for name, value in request.query.items())
    headers = {"Content-Type": "application/json", **request.headers}
    return client.request(
        method,
        f"{path}?{query}",
        content=content,
        headers={name: value.encode() for name, value in headers.items()},
    )
