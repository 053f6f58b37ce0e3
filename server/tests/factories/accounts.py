from datetime import UTC, datetime
from uuid import uuid4

from marvento.accounts.models import User
from marvento.auth.sessions import create_session_token
from marvento.i18n import Locale
from tests.factories.base import save


def create_user(db, **overrides):
    defaults = {
        "email": f"visitor-{uuid4().hex[:12]}@example.com",
        "locale": Locale.EN,
        "created_at": datetime(2026, 1, 1, tzinfo=UTC),
    }
    return save(db, User(**defaults | overrides))


def create_auth_headers(db, settings, user=None):
    """Return the headers of a new session of `user`, or of a new user."""
    token = create_session_token(db, user or create_user(db), settings.secret_key)
    db.commit()
    return {"Authorization": f"Bearer {token}"}
