"""Add stored daily revenue, and indexes that cover a day's revenue and admissions."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

IS_PAID = sa.text("paid_at IS NOT NULL")


def upgrade() -> None:
    op.create_table(
        "daily_revenues",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("ticket_cents", sa.BigInteger(), nullable=False),
        sa.Column("hotel_cents", sa.BigInteger(), nullable=False),
        sa.Column("refunded_cents", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_daily_revenues")),
    )
    op.create_index(
        "ix_purchases_paid_at_covering",
        "purchases",
        ["paid_at"],
        postgresql_include=["kind", "total_cents"],
        postgresql_where=IS_PAID,
    )
    op.create_index(
        "ix_admissions_admitted_at_covering",
        "admissions",
        ["admitted_at"],
        postgresql_include=["park_id"],
    )
    # Last, because dropping an index blocks reads of its table until the commit.
    op.drop_index("ix_purchases_paid_at", "purchases")
    op.drop_index("ix_admissions_admitted_at", "admissions")


def downgrade() -> None:
    op.create_index("ix_admissions_admitted_at", "admissions", ["admitted_at"])
    op.create_index("ix_purchases_paid_at", "purchases", ["paid_at"], postgresql_where=IS_PAID)
    op.drop_index("ix_admissions_admitted_at_covering", "admissions")
    op.drop_index("ix_purchases_paid_at_covering", "purchases")
    op.drop_table("daily_revenues")
