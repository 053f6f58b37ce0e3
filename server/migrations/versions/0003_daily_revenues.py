"""Add stored daily revenue, and indexes that cover a day's revenue and admissions."""

import sqlalchemy as sa
from alembic import op

from marvento.migrations import replace_index

revision = "0003"
down_revision = "0002"

IS_PAID = sa.text("paid_at IS NOT NULL")


def upgrade() -> None:
    replace_index(
        "purchases",
        "ix_purchases_paid_at",
        "ix_purchases_paid_at_covering",
        ["paid_at"],
        postgresql_include=["kind", "total_cents"],
        postgresql_where=IS_PAID,
    )
    replace_index(
        "admissions",
        "ix_admissions_admitted_at",
        "ix_admissions_admitted_at_covering",
        ["admitted_at"],
        postgresql_include=["park_id"],
    )
    op.create_table(
        "daily_revenues",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("ticket_cents", sa.BigInteger(), nullable=False),
        sa.Column("hotel_cents", sa.BigInteger(), nullable=False),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_daily_revenues")),
    )


def downgrade() -> None:
    replace_index(
        "admissions",
        "ix_admissions_admitted_at_covering",
        "ix_admissions_admitted_at",
        ["admitted_at"],
    )
    replace_index(
        "purchases",
        "ix_purchases_paid_at_covering",
        "ix_purchases_paid_at",
        ["paid_at"],
        postgresql_where=IS_PAID,
    )
    op.drop_table("daily_revenues")
