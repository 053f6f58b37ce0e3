from datetime import UTC, datetime
from uuid import uuid4

from marvento.staff.models import StaffRole, StaffUser
from tests.factories.base import save


def create_staff_user(db, role=StaffRole.ADMINISTRATOR, email=None):
    email = email or f"{role}-{uuid4().hex[:8]}@marvento.example"
    return save(db, StaffUser(email=email, role=role, created_at=datetime(2026, 1, 1, tzinfo=UTC)))
