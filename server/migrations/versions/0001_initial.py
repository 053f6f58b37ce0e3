"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "change_log_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("author", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("resource_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_log_entries")),
    )
    op.create_index(
        op.f("ix_change_log_entries_resource_key"),
        "change_log_entries",
        ["resource_key"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("purpose", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("purpose", "email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "hotels",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tagline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column(
            "amenities",
            sa.ARRAY(
                sa.Enum(
                    "pool",
                    "spa",
                    "gym",
                    "restaurant",
                    "kids_club",
                    "shuttle",
                    "parking",
                    "wifi",
                    "beach",
                    "water_slides",
                    "pets",
                    "accessible",
                    name="amenity",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("walk_minutes_to_gates", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_hotels_stars_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotels")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("interval_start", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "map_documents",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_map_documents_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_documents")),
    )
    op.create_table(
        "parks",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("theme", "motor", "water", name="parkkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("open_time", sa.Time(), nullable=False),
        sa.Column("close_time", sa.Time(), nullable=False),
        sa.Column("center_lat", sa.Float(), nullable=False),
        sa.Column("center_lng", sa.Float(), nullable=False),
        sa.Column("entrance_lat", sa.Float(), nullable=False),
        sa.Column("entrance_lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parks")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("dominant_color", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "staff_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("administrator", "operator", name="staffrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_sign_in_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_users")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_users_email")),
    )
    op.create_table(
        "ticket_prices",
        sa.Column("combination_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("adult_cents", sa.Integer(), nullable=False),
        sa.Column("child_cents", sa.Integer(), nullable=False),
        sa.Column("senior_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "LEAST(adult_cents, child_cents, senior_cents) > 0",
            name=op.f("ck_ticket_prices_positive"),
        ),
        sa.PrimaryKeyConstraint("combination_key", "date", name=op.f("pk_ticket_prices")),
    )
    op.create_table(
        "transport_connections",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "car", "train", "bus", "plane", name="transportmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("hub_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("distance_km", sa.Integer(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("fare_cents", sa.Integer(), nullable=False),
        sa.Column("catchment_km", sa.Integer(), nullable=False),
        sa.Column("countries", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("notes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("parking_notes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transport_connections")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("es", "en", "ca", "fr", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "forecast_weights",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("weights", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["park_id"], ["parks.id"], name=op.f("fk_forecast_weights_park_id")
        ),
        sa.PrimaryKeyConstraint("park_id", name=op.f("pk_forecast_weights")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mail_json", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mail_outbox_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(op.f("ix_mail_outbox_user_id"), "mail_outbox", ["user_id"], unique=False)
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("text", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_notices_park_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_table(
        "park_capacities",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("reserved_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "reserved_count BETWEEN 0 AND capacity",
            name=op.f("ck_park_capacities_reserved_within_capacity"),
        ),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_park_capacities_park_id")),
        sa.PrimaryKeyConstraint("park_id", "date", name=op.f("pk_park_capacities")),
    )
    op.create_table(
        "park_days",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open_time", sa.Time(), nullable=False),
        sa.Column("close_time", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_park_days_park_id")),
        sa.PrimaryKeyConstraint("park_id", "date", name=op.f("pk_park_days")),
    )
    op.create_index(op.f("ix_park_days_date"), "park_days", ["date"], unique=False)
    op.create_table(
        "promotions",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "ticket",
                "hotel",
                "restaurant",
                "none",
                name="promotiontargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_promotions_date_order")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_promotions_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotions")),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("tickets", "hotel", name="purchasekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "used",
                "failed",
                "cancelled",
                "refunded",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "expired",
                "unconfirmed",
                "wrong_amount",
                "cancelled",
                "cancelled_by_resort",
                "sold_out",
                "date_unavailable",
                "account_deleted",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("payment_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("payment_deadline", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("cancellable_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("paid_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("total_cents > 0", name=op.f("ck_purchases_positive_total")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("reference", name=op.f("uq_purchases_reference")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_purchases_user_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_purchases_paid_at",
        "purchases",
        ["paid_at"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NOT NULL"),
    )
    op.create_table(
        "room_types",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("hotel_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("max_adults", sa.Integer(), nullable=False),
        sa.Column("max_children", sa.Integer(), nullable=False),
        sa.Column("max_guests", sa.Integer(), nullable=False),
        sa.Column("size_square_metres", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["hotel_id"], ["hotels.id"], name=op.f("fk_room_types_hotel_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_types")),
    )
    op.create_index(op.f("ix_room_types_hotel_id"), "room_types", ["hotel_id"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_user_id"],
            ["staff_users.id"],
            name=op.f("fk_staff_sessions_staff_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_sessions")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_user_id"), "staff_sessions", ["staff_user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "zones",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_zones_park_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
    )
    op.create_table(
        "hotel_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hotel_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("room_type_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("check_in", sa.Date(), nullable=False),
        sa.Column("check_out", sa.Date(), nullable=False),
        sa.Column("adults", sa.Integer(), nullable=False),
        sa.Column("children", sa.Integer(), nullable=False),
        sa.Column("guest_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("nightly_cents", sa.ARRAY(sa.Integer()), nullable=False),
        sa.CheckConstraint("check_out > check_in", name=op.f("ck_hotel_bookings_date_order")),
        sa.ForeignKeyConstraint(
            ["hotel_id"], ["hotels.id"], name=op.f("fk_hotel_bookings_hotel_id")
        ),
        sa.ForeignKeyConstraint(["id"], ["purchases.id"], name=op.f("fk_hotel_bookings_id")),
        sa.ForeignKeyConstraint(
            ["room_type_id"], ["room_types.id"], name=op.f("fk_hotel_bookings_room_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotel_bookings")),
    )
    op.create_index(
        op.f("ix_hotel_bookings_check_in"), "hotel_bookings", ["check_in"], unique=False
    )
    op.create_index(
        op.f("ix_hotel_bookings_check_out"), "hotel_bookings", ["check_out"], unique=False
    )
    op.create_table(
        "payment_attempts",
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "declined",
                "charged",
                "refunded",
                name="attemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_payment_attempts_purchase_id")
        ),
        sa.PrimaryKeyConstraint("reference", name=op.f("pk_payment_attempts")),
    )
    op.create_index(
        "ix_payment_attempts_next_check_at",
        "payment_attempts",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_attempts_purchase_id"), "payment_attempts", ["purchase_id"], unique=False
    )
    op.create_table(
        "pois",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "attraction",
                "show",
                "restaurant",
                "shop",
                "service",
                name="poitype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("zone_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("hotel_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("open_time", sa.Time(), nullable=True),
        sa.Column("close_time", sa.Time(), nullable=True),
        sa.Column("is_headline", sa.Boolean(), nullable=False),
        sa.Column("is_step_free", sa.Boolean(), nullable=False),
        sa.Column("is_indoor", sa.Boolean(), nullable=False),
        sa.Column("is_good_with_children", sa.Boolean(), nullable=False),
        sa.Column("has_feed", sa.Boolean(), nullable=False),
        sa.Column(
            "intensity",
            sa.Enum(
                "thrill",
                "moderate",
                "gentle",
                "children",
                name="intensity",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("min_height_cm", sa.Integer(), nullable=True),
        sa.Column("min_height_alone_cm", sa.Integer(), nullable=True),
        sa.Column("max_height_cm", sa.Integer(), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=True),
        sa.Column("typical_wait_minutes", sa.Integer(), nullable=True),
        sa.Column(
            "show_category",
            sa.Enum(
                "acrobatics",
                "adventure",
                "dance",
                "parade",
                "musical",
                name="showcategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("show_times", sa.ARRAY(sa.Time()), nullable=False),
        sa.Column(
            "shop_category",
            sa.Enum(
                "sweets",
                "games",
                "photo",
                "souvenirs",
                "fashion",
                "other",
                name="shopcategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "cuisine",
            sa.Enum(
                "mediterranean",
                "catalan",
                "seafood",
                "grill",
                "italian",
                "mexican",
                "asian",
                "burgers",
                "cafe",
                "desserts",
                name="cuisine",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "service_type",
            sa.Enum(
                "table",
                "buffet",
                "counter",
                "kiosk",
                name="servicetype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "dietary_options",
            sa.ARRAY(
                sa.Enum(
                    "vegetarian",
                    "vegan",
                    "gluten_free",
                    "halal",
                    name="dietaryoption",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "service_kind",
            sa.Enum(
                "toilets",
                "first_aid",
                "lockers",
                "baby_care",
                "information",
                "lost_children",
                "atm",
                "water_fountain",
                "rental",
                "changing_rooms",
                "parking",
                "entrance",
                name="servicekind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(open_time IS NULL) = (close_time IS NULL)", name=op.f("ck_pois_complete_hours")
        ),
        sa.CheckConstraint(
            "park_id IS NULL OR hotel_id IS NULL", name=op.f("ck_pois_park_or_hotel")
        ),
        sa.ForeignKeyConstraint(["hotel_id"], ["hotels.id"], name=op.f("fk_pois_hotel_id")),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_pois_park_id")),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_pois_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pois")),
    )
    op.create_table(
        "refunds",
        sa.Column("payment_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_refunds_purchase_id")
        ),
        sa.PrimaryKeyConstraint("payment_ref", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_created_at"), "refunds", ["created_at"], unique=False)
    op.create_index(op.f("ix_refunds_purchase_id"), "refunds", ["purchase_id"], unique=False)
    op.create_index(
        "ix_refunds_retry_at",
        "refunds",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_table(
        "room_nights",
        sa.Column("room_type_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("room_count", sa.Integer(), nullable=False),
        sa.Column("reserved_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_room_nights_positive_price")),
        sa.CheckConstraint(
            "reserved_count BETWEEN 0 AND room_count",
            name=op.f("ck_room_nights_reserved_within_rooms"),
        ),
        sa.ForeignKeyConstraint(
            ["room_type_id"], ["room_types.id"], name=op.f("fk_room_nights_room_type_id")
        ),
        sa.PrimaryKeyConstraint("room_type_id", "date", name=op.f("pk_room_nights")),
    )
    op.create_table(
        "ticket_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=False),
        sa.Column("park_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["purchases.id"], name=op.f("fk_ticket_orders_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_orders")),
    )
    op.create_index(
        op.f("ix_ticket_orders_visit_date"), "ticket_orders", ["visit_date"], unique=False
    )
    op.create_table(
        "cancelled_performances",
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["poi_id"], ["pois.id"], name=op.f("fk_cancelled_performances_poi_id")
        ),
        sa.PrimaryKeyConstraint("poi_id", "starts_at", name=op.f("pk_cancelled_performances")),
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("added_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["poi_id"], ["pois.id"], name=op.f("fk_favourites_poi_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "poi_id", name=op.f("pk_favourites")),
    )
    op.create_table(
        "menus",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["pois.id"], name=op.f("fk_menus_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menus")),
    )
    op.create_table(
        "poi_overrides",
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "temp_closed",
                "weather_closed",
                name="poistatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("wait_minutes", sa.Integer(), nullable=True),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("wait_minutes >= 0", name=op.f("ck_poi_overrides_wait_not_negative")),
        sa.ForeignKeyConstraint(["poi_id"], ["pois.id"], name=op.f("fk_poi_overrides_poi_id")),
        sa.PrimaryKeyConstraint("poi_id", name=op.f("pk_poi_overrides")),
    )
    op.create_table(
        "poi_readings",
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "temp_closed",
                "weather_closed",
                name="poistatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("wait_minutes", sa.Integer(), nullable=True),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("wait_minutes >= 0", name=op.f("ck_poi_readings_wait_not_negative")),
        sa.ForeignKeyConstraint(["poi_id"], ["pois.id"], name=op.f("fk_poi_readings_poi_id")),
        sa.PrimaryKeyConstraint("poi_id", name=op.f("pk_poi_readings")),
    )
    op.create_table(
        "resorts",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lost_child_poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("first_aid_poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["first_aid_poi_id"], ["pois.id"], name=op.f("fk_resorts_first_aid_poi_id")
        ),
        sa.ForeignKeyConstraint(
            ["lost_child_poi_id"], ["pois.id"], name=op.f("fk_resorts_lost_child_poi_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resorts")),
    )
    op.create_table(
        "table_services",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("restaurant_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "meal",
            sa.Enum("lunch", "dinner", name="meal", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("open_time", sa.Time(), nullable=False),
        sa.Column("close_time", sa.Time(), nullable=False),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.Column("sitting_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "weekdays",
            sa.ARRAY(
                sa.Enum(
                    "mon",
                    "tue",
                    "wed",
                    "thu",
                    "fri",
                    "sat",
                    "sun",
                    name="weekday",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("closed_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.CheckConstraint("seat_count > 0", name=op.f("ck_table_services_seat_count_positive")),
        sa.CheckConstraint(
            "sitting_minutes > 0", name=op.f("ck_table_services_sitting_minutes_positive")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["pois.id"], name=op.f("fk_table_services_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_table_services")),
    )
    op.create_index(
        op.f("ix_table_services_restaurant_id"), "table_services", ["restaurant_id"], unique=False
    )
    op.create_table(
        "tickets",
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "holder_type",
            sa.Enum("adult", "child", "senior", name="tickettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("park_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["ticket_orders.id"], name=op.f("fk_tickets_order_id")
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_tickets")),
        sa.UniqueConstraint("order_id", "position", name=op.f("uq_tickets_order_id_position")),
    )
    op.create_table(
        "wait_histories",
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("wait_minutes", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.ForeignKeyConstraint(["poi_id"], ["pois.id"], name=op.f("fk_wait_histories_poi_id")),
        sa.PrimaryKeyConstraint("poi_id", "date", name=op.f("pk_wait_histories")),
    )
    op.create_index(op.f("ix_wait_histories_date"), "wait_histories", ["date"], unique=False)
    op.create_table(
        "wait_profiles",
        sa.Column("poi_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("wait_minutes", sa.ARRAY(sa.REAL()), nullable=False),
        sa.ForeignKeyConstraint(["poi_id"], ["pois.id"], name=op.f("fk_wait_profiles_poi_id")),
        sa.PrimaryKeyConstraint("poi_id", "weekday", name=op.f("pk_wait_profiles")),
    )
    op.create_table(
        "admissions",
        sa.Column("ticket_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("admitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_admissions_park_id")),
        sa.ForeignKeyConstraint(
            ["ticket_code"], ["tickets.code"], name=op.f("fk_admissions_ticket_code")
        ),
        sa.PrimaryKeyConstraint("ticket_code", "park_id", name=op.f("pk_admissions")),
    )
    op.create_index(op.f("ix_admissions_admitted_at"), "admissions", ["admitted_at"], unique=False)
    op.create_table(
        "table_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("service_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("slot_start", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("slot_end", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("guest_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "confirmed",
                "cancelled",
                "no_show",
                "completed",
                name="tablebookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_cancelled_by_resort", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "party_size BETWEEN 1 AND 12", name=op.f("ck_table_bookings_party_size_range")
        ),
        sa.CheckConstraint("slot_start < slot_end", name=op.f("ck_table_bookings_slot_order")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["pois.id"], name=op.f("fk_table_bookings_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["table_services.id"], name=op.f("fk_table_bookings_service_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_table_bookings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_table_bookings")),
        sa.UniqueConstraint("reference", name=op.f("uq_table_bookings_reference")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_table_bookings_user_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_table_bookings_service_date_restaurant_id",
        "table_bookings",
        ["service_date", "restaurant_id"],
        unique=False,
    )
    op.create_index(
        "uq_table_bookings_one_per_day",
        "table_bookings",
        ["user_id", "restaurant_id", "service_date"],
        unique=True,
        postgresql_where=sa.text("status = 'confirmed'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_table_bookings_one_per_day",
        table_name="table_bookings",
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.drop_index("ix_table_bookings_service_date_restaurant_id", table_name="table_bookings")
    op.drop_table("table_bookings")
    op.drop_index(op.f("ix_admissions_admitted_at"), table_name="admissions")
    op.drop_table("admissions")
    op.drop_table("wait_profiles")
    op.drop_index(op.f("ix_wait_histories_date"), table_name="wait_histories")
    op.drop_table("wait_histories")
    op.drop_table("tickets")
    op.drop_index(op.f("ix_table_services_restaurant_id"), table_name="table_services")
    op.drop_table("table_services")
    op.drop_table("resorts")
    op.drop_table("poi_readings")
    op.drop_table("poi_overrides")
    op.drop_table("menus")
    op.drop_table("favourites")
    op.drop_table("cancelled_performances")
    op.drop_index(op.f("ix_ticket_orders_visit_date"), table_name="ticket_orders")
    op.drop_table("ticket_orders")
    op.drop_table("room_nights")
    op.drop_index(
        "ix_refunds_retry_at",
        table_name="refunds",
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.drop_index(op.f("ix_refunds_purchase_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_created_at"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_table("pois")
    op.drop_index(op.f("ix_payment_attempts_purchase_id"), table_name="payment_attempts")
    op.drop_index(
        "ix_payment_attempts_next_check_at",
        table_name="payment_attempts",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("payment_attempts")
    op.drop_index(op.f("ix_hotel_bookings_check_out"), table_name="hotel_bookings")
    op.drop_index(op.f("ix_hotel_bookings_check_in"), table_name="hotel_bookings")
    op.drop_table("hotel_bookings")
    op.drop_table("zones")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_staff_sessions_staff_user_id"), table_name="staff_sessions")
    op.drop_table("staff_sessions")
    op.drop_index(op.f("ix_room_types_hotel_id"), table_name="room_types")
    op.drop_table("room_types")
    op.drop_index(
        "ix_purchases_paid_at",
        table_name="purchases",
        postgresql_where=sa.text("paid_at IS NOT NULL"),
    )
    op.drop_table("purchases")
    op.drop_table("promotions")
    op.drop_index(op.f("ix_park_days_date"), table_name="park_days")
    op.drop_table("park_days")
    op.drop_table("park_capacities")
    op.drop_table("notices")
    op.drop_index(op.f("ix_mail_outbox_user_id"), table_name="mail_outbox")
    op.drop_table("mail_outbox")
    op.drop_table("forecast_weights")
    op.drop_table("users")
    op.drop_table("transport_connections")
    op.drop_table("ticket_prices")
    op.drop_table("staff_users")
    op.drop_table("rate_limit_counters")
    op.drop_table("photos")
    op.drop_table("parks")
    op.drop_table("map_documents")
    op.drop_table("job_runs")
    op.drop_table("hotels")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_change_log_entries_resource_key"), table_name="change_log_entries")
    op.drop_table("change_log_entries")
