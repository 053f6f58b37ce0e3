"""Extend the index of table bookings, so that it returns them grouped by sitting."""

from alembic import op

revision = "0004"
down_revision = "0003"

PREVIOUS_INDEX_NAME = "ix_table_bookings_service_date_restaurant_id"


def upgrade() -> None:
    op.create_index(
        "ix_table_bookings_sitting",
        "table_bookings",
        ["service_date", "restaurant_id", "slot_start", "slot_end"],
        postgresql_include=["status", "party_size"],
    )
    op.drop_index(PREVIOUS_INDEX_NAME, "table_bookings")


def downgrade() -> None:
    op.create_index(PREVIOUS_INDEX_NAME, "table_bookings", ["service_date", "restaurant_id"])
    op.drop_index("ix_table_bookings_sitting", "table_bookings")
