"""Extend the index of table bookings, so that it returns them grouped by sitting."""

from marvento.migrations import replace_index

revision = "0004"
down_revision = "0003"

PREVIOUS_INDEX_NAME = "ix_table_bookings_service_date_restaurant_id"
INDEX_NAME = "ix_table_bookings_sitting"


def upgrade() -> None:
    replace_index(
        "table_bookings",
        PREVIOUS_INDEX_NAME,
        INDEX_NAME,
        ["service_date", "restaurant_id", "slot_start", "slot_end"],
        postgresql_include=["status", "party_size"],
    )


def downgrade() -> None:
    replace_index(
        "table_bookings", INDEX_NAME, PREVIOUS_INDEX_NAME, ["service_date", "restaurant_id"]
    )
