"""Create the initial schema."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text()),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("units", sa.String(20), nullable=False),
        sa.Column("water_tap_ml", sa.Integer(), nullable=False),
        sa.Column("health_linked", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("hide_calories", sa.Boolean(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("ai_consent_accepted_at", sa.DateTime(timezone=True)),
        sa.Column("premium_until", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "ai_usage",
        _build_parent_column("user_id", "users", primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("parses", sa.Integer(), nullable=False),
        sa.Column("photos", sa.Integer(), nullable=False),
        sa.Column("chats", sa.Integer(), nullable=False),
        sa.Column("readings", sa.Integer(), nullable=False),
    )
    op.create_table(
        "assistant_calls",
        _build_parent_column("user_id", "users", primary_key=True),
        sa.Column("counter", sa.String(20), primary_key=True),
        sa.Column("request_key", sa.Text(), primary_key=True),
        sa.Column("credit_date", sa.Date(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("method", sa.String(20), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "auth_sessions", ["user_id"])
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("suggestions", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "reply_to_id", sa.Uuid(), sa.ForeignKey("chat_messages.id", ondelete=None), unique=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
    )
    op.create_index(None, "chat_messages", ["user_id", "sequence_number"])
    op.create_table(
        "daily_metrics",
        _build_parent_column("user_id", "users", primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("water_ml", sa.Integer(), nullable=False),
        sa.Column("steps", sa.Integer(), nullable=False),
        sa.Column("steps_source", sa.String(20), nullable=False),
        sa.Column("sleep_min", sa.Integer()),
        sa.Column("sleep_source", sa.String(20)),
    )
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("source", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("raw_text", sa.Text(), nullable=False),
        sa.Column("has_photo", sa.Boolean(), nullable=False),
        sa.Column("confirmed", sa.Boolean(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("carbs_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("fat_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("meal_key", sa.LargeBinary()),
        sa.Column("items_updated_at", sa.DateTime(timezone=True)),
        sa.Column("duration_min", sa.Integer()),
        sa.Column("distance_km", sa.Numeric(7, 3)),
        sa.Column("kcal_burned", sa.Integer()),
        sa.Column("external_id", sa.Text()),
        sa.Column("routine_id", sa.Uuid()),
        sa.Column("detects_kind", sa.Boolean(), nullable=False),
        sa.Column("follows_time_words", sa.Boolean(), nullable=False),
        sa.Column("moved_from_date", sa.Date()),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "entries", ["user_id", "date", "time"])
    op.create_index(
        None,
        "entries",
        ["user_id", "external_id"],
        unique=True,
        postgresql_where="external_id IS NOT NULL",
    )
    op.create_index(
        None,
        "entries",
        ["user_id", "meal_key", "items_updated_at"],
        postgresql_where="meal_key IS NOT NULL",
    )
    op.create_index(
        None,
        "entries",
        ["user_id", "moved_from_date"],
        postgresql_where="moved_from_date IS NOT NULL",
    )
    op.create_index(
        None,
        "entries",
        ["user_id", "routine_id", "date"],
        postgresql_where="routine_id IS NOT NULL",
    )
    op.create_table(
        "habits",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time", sa.Time()),
        sa.Column("days", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("reminder", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "habits", ["user_id"])
    op.create_table(
        "idempotency_records",
        _build_parent_column("user_id", "users", primary_key=True),
        sa.Column("key_digest", sa.LargeBinary(), primary_key=True),
        sa.Column("row_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "idempotency_records", ["created_at"])
    op.create_table(
        "imported_workouts",
        _build_parent_column("user_id", "users", primary_key=True),
        sa.Column("external_id", sa.Text(), primary_key=True),
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("product_id", sa.String(20), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "purchases", ["user_id"])
    op.create_table(
        "readings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("period", sa.String(20), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("entries_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
    )
    op.create_index(None, "readings", ["user_id", "period", "start_date"])
    op.create_table(
        "routines",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
    )
    op.create_index(None, "routines", ["user_id"])
    op.create_table(
        "entry_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("entry_id", "entries"),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Text(), nullable=False),
        sa.Column("grams", sa.Integer()),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("carbs_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("fat_g", sa.Numeric(6, 1), nullable=False),
        sa.Column("estimated", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "entry_items", ["entry_id"])
    op.create_table(
        "estimate_jobs",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        _build_parent_column("user_id", "users"),
        _build_parent_column("entry_id", "entries"),
        sa.Column("credit_date", sa.Date(), nullable=False),
        sa.Column("credit_counter", sa.String(20), nullable=False),
        sa.Column("reuses_meal", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("entry_id"),
    )
    op.create_index(None, "estimate_jobs", ["user_id"])
    op.create_table(
        "habit_checks",
        _build_parent_column("habit_id", "habits", primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        _build_parent_column("user_id", "users"),
        sa.Column("done", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "habit_checks", ["user_id", "date"])
    op.create_table(
        "routine_exercises",
        _build_parent_column("routine_id", "routines", primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.create_table(
        "set_logs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_parent_column("entry_id", "entries"),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("exercise_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_name", sa.Text(), nullable=False),
        sa.Column("set_no", sa.Integer(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(7, 3), nullable=False),
    )
    op.create_index(None, "set_logs", ["entry_id"])
    op.create_index(None, "set_logs", ["exercise_id"])


def downgrade() -> None:
    op.drop_table("set_logs")
    op.drop_table("routine_exercises")
    op.drop_table("habit_checks")
    op.drop_table("estimate_jobs")
    op.drop_table("entry_items")
    op.drop_table("routines")
    op.drop_table("readings")
    op.drop_table("purchases")
    op.drop_table("imported_workouts")
    op.drop_table("idempotency_records")
    op.drop_table("habits")
    op.drop_table("entries")
    op.drop_table("daily_metrics")
    op.drop_table("chat_messages")
    op.drop_table("auth_sessions")
    op.drop_table("assistant_calls")
    op.drop_table("ai_usage")
    op.drop_table("users")
    op.drop_table("sign_in_codes")


def _build_parent_column(name: str, table_name: str, primary_key: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, primary_key=primary_key)
