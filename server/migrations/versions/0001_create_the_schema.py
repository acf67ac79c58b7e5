"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "media_deletions",
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("media_key", name=op.f("pk_media_deletions")),
    )
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mails")),
    )
    op.create_index("ix_pending_mails_due_at", "pending_mails", ["due_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("tier", sa.Enum("free", "plus", name="tier"), nullable=False),
        sa.Column("plus_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("inbound_name", sa.Text(), nullable=False),
        sa.Column("default_calendar_id", sa.Uuid(), nullable=True),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=True),
        sa.Column("has_received_item", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "tier = 'plus' OR plus_expires_at IS NULL", name=op.f("ck_users_only_plus_expires")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("inbound_name", name=op.f("uq_users_inbound_name")),
    )
    op.create_index("ix_users_default_calendar_id", "users", ["default_calendar_id"], unique=False)
    op.create_index("ix_users_plus_expires_at", "users", ["plus_expires_at"], unique=False)
    op.create_table(
        "calendars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("active", "on_hold", name="calendarstatus"), nullable=False),
        sa.Column("hold_reason", sa.Text(), nullable=True),
        sa.Column("feed_token", sa.Text(), nullable=False),
        sa.Column("feed_revision", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'on_hold') = (hold_reason IS NOT NULL)",
            name=op.f("ck_calendars_hold_has_reason"),
        ),
        sa.CheckConstraint("color ~ '^#[0-9A-Fa-f]{6}$'", name=op.f("ck_calendars_color_format")),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 60", name=op.f("ck_calendars_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_calendars_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendars")),
        sa.UniqueConstraint("feed_token", name=op.f("uq_calendars_feed_token")),
    )
    op.create_index("ix_calendars_owner_id", "calendars", ["owner_id"], unique=False)
    op.create_table(
        "one_time_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification", "password_reset", "provider_sign_in", name="tokenpurpose"
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_one_time_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_one_time_tokens_token_hash")),
    )
    op.create_index("ix_one_time_tokens_user_id", "one_time_tokens", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sessions_token_hash")),
    )
    op.create_index("ix_sessions_push_token", "sessions", ["push_token"], unique=False)
    op.create_index("ix_sessions_user_id", "sessions", ["user_id"], unique=False)
    op.create_table(
        "usage_months",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("emails_processed", sa.Integer(), nullable=False),
        sa.CheckConstraint("month ~ '^\\d{4}-\\d{2}$'", name=op.f("ck_usage_months_month_format")),
        sa.CheckConstraint(
            "emails_processed >= 0", name=op.f("ck_usage_months_count_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_months_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_usage_months")),
    )
    op.create_table(
        "calendar_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("owner", "co_owner", name="calendarrole"), nullable=False),
        sa.Column(
            "state", sa.Enum("invited", "accepted", "removed", name="memberstate"), nullable=False
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'accepted') = (user_id IS NOT NULL)",
            name=op.f("ck_calendar_members_accepted_has_user"),
        ),
        sa.CheckConstraint("role = 'co_owner'", name=op.f("ck_calendar_members_role_is_co_owner")),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_calendar_members_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_members")),
        sa.UniqueConstraint(
            "calendar_id", "invite_email", name=op.f("uq_calendar_members_calendar_id_invite_email")
        ),
    )
    op.create_index(
        "ix_calendar_members_invite_email", "calendar_members", ["invite_email"], unique=False
    )
    op.create_index("ix_calendar_members_user_id", "calendar_members", ["user_id"], unique=False)
    op.create_table(
        "source_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("email", "photo", "camera", "pdf", "screenshot", name="sourcekind"),
            nullable=False,
        ),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("sender", sa.Text(), nullable=True),
        sa.Column("body_text", sa.Text(), nullable=True),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("file_count", sa.Integer(), nullable=False),
        sa.Column("page_sizes", postgresql.JSONB(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("processing", "done", "failed", name="sourcestatus"), nullable=False
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "no_date",
                "monthly_limit",
                "attachments_need_plus",
                "automatic_reply",
                "forwarding_confirmation",
                "unmatched_cancellation",
                "unreadable",
                name="failurecode",
            ),
            nullable=True,
        ),
        sa.Column("link", sa.Text(), nullable=True),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'failed') = (error IS NOT NULL)",
            name=op.f("ck_source_items_failure_has_error"),
        ),
        sa.CheckConstraint(
            "(error IS NULL) = (error_code IS NULL)", name=op.f("ck_source_items_error_has_code")
        ),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_source_items_calendar_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_source_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_items")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_source_items_user_id_deduplication_key")
        ),
    )
    op.create_index("ix_source_items_calendar_id", "source_items", ["calendar_id"], unique=False)
    op.create_index(
        "ix_source_items_queued_at",
        "source_items",
        ["queued_at"],
        unique=False,
        postgresql_where=sa.text("status = 'processing'"),
    )
    op.create_index(
        "ix_source_items_user_id_received_at",
        "source_items",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_index(
        "ix_source_items_user_id_status_received_at",
        "source_items",
        ["user_id", "status", "received_at"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("rrule", sa.Text(), nullable=True),
        sa.Column("alert_minutes", sa.Integer(), nullable=True),
        sa.Column("exceptions", postgresql.JSONB(), nullable=False),
        sa.Column("indexed_until", sa.Date(), nullable=True),
        sa.Column("source_item_id", sa.Uuid(), nullable=True),
        sa.Column("source_uid", sa.Text(), nullable=True),
        sa.Column("source_title", sa.Text(), nullable=True),
        sa.Column("external_uid", sa.Text(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 200", name=op.f("ck_events_title_length")
        ),
        sa.CheckConstraint("ends_at >= starts_at", name=op.f("ck_events_end_not_before_start")),
        sa.CheckConstraint("sequence >= 0", name=op.f("ck_events_sequence_not_negative")),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_events_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_events_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["source_item_id"],
            ["source_items.id"],
            name=op.f("fk_events_source_item_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("external_uid", name=op.f("uq_events_external_uid")),
    )
    op.create_index("ix_events_calendar_id", "events", ["calendar_id"], unique=False)
    op.create_index("ix_events_created_by", "events", ["created_by"], unique=False)
    op.create_index("ix_events_indexed_until", "events", ["indexed_until"], unique=False)
    op.create_index("ix_events_source_item_id", "events", ["source_item_id"], unique=False)
    op.create_index("ix_events_source_uid", "events", ["source_uid"], unique=False)
    op.create_table(
        "occurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("has_alert", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_occurrences_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occurrences")),
    )
    op.create_index(
        "ix_occurrences_calendar_id_starts_at_id_ends_at",
        "occurrences",
        ["calendar_id", "starts_at", "id", "ends_at"],
        unique=False,
    )
    op.create_index("ix_occurrences_event_id", "occurrences", ["event_id"], unique=False)
    op.create_index(
        "ix_occurrences_search_text",
        "occurrences",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "review_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_item_id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("new", "update", name="reviewkind"), nullable=False),
        sa.Column("is_cancellation", sa.Boolean(), nullable=False),
        sa.Column("target_event_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("proposed", postgresql.JSONB(), nullable=False),
        sa.Column("changes", postgresql.JSONB(), nullable=False),
        sa.Column("excluded_dates", postgresql.JSONB(), nullable=False),
        sa.Column("source_uid", sa.Text(), nullable=True),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("reasons", postgresql.JSONB(), nullable=False),
        sa.Column("evidence", postgresql.JSONB(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "approved", "rejected", "expired", name="reviewstate"),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'update') = (target_event_id IS NOT NULL)",
            name=op.f("ck_review_items_update_has_target"),
        ),
        sa.CheckConstraint(
            "kind = 'update' OR NOT is_cancellation",
            name=op.f("ck_review_items_cancellation_is_update"),
        ),
        sa.CheckConstraint(
            "confidence BETWEEN 0 AND 1", name=op.f("ck_review_items_confidence_range")
        ),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_review_items_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"],
            ["users.id"],
            name=op.f("fk_review_items_decided_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_review_items_event_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["source_item_id"],
            ["source_items.id"],
            name=op.f("fk_review_items_source_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_event_id"],
            ["events.id"],
            name=op.f("fk_review_items_target_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_items")),
    )
    op.create_index("ix_review_items_calendar_id", "review_items", ["calendar_id"], unique=False)
    op.create_index(
        "ix_review_items_calendar_id_created_at",
        "review_items",
        ["calendar_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index("ix_review_items_decided_by", "review_items", ["decided_by"], unique=False)
    op.create_index("ix_review_items_event_id", "review_items", ["event_id"], unique=False)
    op.create_index(
        "ix_review_items_source_item_id", "review_items", ["source_item_id"], unique=False
    )
    op.create_index(
        "ix_review_items_target_event_id", "review_items", ["target_event_id"], unique=False
    )
    op.create_table(
        "outcomes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("added", "review", "duplicate", "unmatched_cancellation", name="outcomekind"),
            nullable=False,
        ),
        sa.Column("extracted", postgresql.JSONB(), nullable=False),
        sa.Column("evidence", postgresql.JSONB(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("previous_date", sa.Date(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_outcomes_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["review_items.id"],
            name=op.f("fk_outcomes_review_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["source_item_id"],
            ["source_items.id"],
            name=op.f("fk_outcomes_source_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outcomes")),
    )
    op.create_index("ix_outcomes_event_id", "outcomes", ["event_id"], unique=False)
    op.create_index("ix_outcomes_previous_date", "outcomes", ["previous_date"], unique=False)
    op.create_index("ix_outcomes_review_id", "outcomes", ["review_id"], unique=False)
    op.create_index("ix_outcomes_source_item_id", "outcomes", ["source_item_id"], unique=False)
    op.create_index("ix_outcomes_start_date", "outcomes", ["start_date"], unique=False)
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["review_items.id"],
            name=op.f("fk_pending_pushes_review_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_pending_pushes_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
        sa.UniqueConstraint(
            "review_id", "session_id", name=op.f("uq_pending_pushes_review_id_session_id")
        ),
    )
    op.create_index("ix_pending_pushes_due_at", "pending_pushes", ["due_at"], unique=False)
    op.create_index("ix_pending_pushes_session_id", "pending_pushes", ["session_id"], unique=False)
    op.create_foreign_key(
        "fk_users_default_calendar_id",
        "users",
        "calendars",
        ["default_calendar_id"],
        ["id"],
        ondelete="SET NULL",
    )
