EMAIL = "ana@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def obtain_code(client, mailer, email=EMAIL):
    request_code(client, email).raise_for_status()
    return mailer.sent_mails[-1].subject[:6]


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
