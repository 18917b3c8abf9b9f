"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "directory_revisions",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_directory_revisions")),
    )
    op.create_table(
        "headlines",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url_key", sa.Uuid(), nullable=False),
        sa.Column("text_key", sa.Uuid(), nullable=False),
        sa.Column("model_checksum", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_headlines")),
        sa.UniqueConstraint("text_key", name=op.f("uq_headlines_text_key")),
        sa.UniqueConstraint("url_key", name=op.f("uq_headlines_url_key")),
    )
    op.create_index(op.f("ix_headlines_published_at"), "headlines", ["published_at"], unique=False)
    op.create_table(
        "imported_files",
        sa.Column("uri", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("uri", name=op.f("pk_imported_files")),
    )
    op.create_table(
        "pending_price_updates",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("previous_close", sa.Numeric(), nullable=True),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_price_updates")),
    )
    op.create_table(
        "sector_returns",
        sa.Column(
            "sector",
            sa.Enum(
                "Technology",
                "Health Care",
                "Financials",
                "Consumer Discretionary",
                "Consumer Staples",
                "Communication Services",
                "Industrials",
                "Energy",
                "Materials",
                "Utilities",
                "Real Estate",
                name="sector",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("return_sum", sa.Double(), nullable=False),
        sa.Column("stock_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("sector", "trading_date", name=op.f("pk_sector_returns")),
    )
    op.create_table(
        "securities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("exchange", sa.Text(), nullable=True),
        sa.Column(
            "sector",
            sa.Enum(
                "Technology",
                "Health Care",
                "Financials",
                "Consumer Discretionary",
                "Consumer Staples",
                "Communication Services",
                "Industrials",
                "Energy",
                "Materials",
                "Utilities",
                "Real Estate",
                name="sector",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("industry", sa.Text(), nullable=True),
        sa.Column("is_etf", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("delisted_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_securities")),
        sa.UniqueConstraint("symbol", name=op.f("uq_securities_symbol")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("appStore", "playStore", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "store_id", name=op.f("uq_subscriptions_store_store_id")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("summary_time", sa.Time(), nullable=False),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("premium_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "alert_firings",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column(
            "alert_type",
            sa.Enum(
                "priceAbove",
                "priceBelow",
                "dayMovePct",
                "earnings",
                name="alerttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_alert_firings_security_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_firings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "trading_date", name=op.f("pk_alert_firings")),
    )
    op.create_index(
        op.f("ix_alert_firings_security_id_trading_date"),
        "alert_firings",
        ["security_id", "trading_date"],
        unique=False,
    )
    op.create_index(op.f("ix_alert_firings_user_id"), "alert_firings", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "priceAbove",
                "priceBelow",
                "dayMovePct",
                "earnings",
                name="alerttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Numeric(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("condition_set_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_armed", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("ignored_update_id", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_alerts_security_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_security_id"), "alerts", ["security_id"], unique=False)
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
    op.create_table(
        "announced_events",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earningsResult",
                "earningsReaction",
                "unusualMove",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_announced_events_security_id")
        ),
        sa.PrimaryKeyConstraint(
            "security_id", "event_date", "kind", name=op.f("pk_announced_events")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "automatic_push_counts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("eastern_date", sa.Date(), nullable=False),
        sa.Column("push_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_automatic_push_counts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_automatic_push_counts")),
    )
    op.create_table(
        "daily_candles",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("open", sa.Numeric(), nullable=False),
        sa.Column("high", sa.Numeric(), nullable=False),
        sa.Column("low", sa.Numeric(), nullable=False),
        sa.Column("close", sa.Numeric(), nullable=False),
        sa.Column("volume", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_daily_candles_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "trading_date", name=op.f("pk_daily_candles")),
    )
    op.create_table(
        "daily_summaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delivery_date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("movers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_summaries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_summaries")),
        sa.UniqueConstraint(
            "user_id", "delivery_date", name=op.f("uq_daily_summaries_user_id_delivery_date")
        ),
    )
    op.create_table(
        "earnings_reports",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("report_date", sa.Date(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("eps_estimate", sa.Numeric(), nullable=True),
        sa.Column("eps_actual", sa.Numeric(), nullable=True),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_earnings_reports_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "report_date", name=op.f("pk_earnings_reports")),
    )
    op.create_index(
        op.f("ix_earnings_reports_report_date"), "earnings_reports", ["report_date"], unique=False
    )
    op.create_table(
        "extended_quotes",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("as_of", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_extended_quotes_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", name=op.f("pk_extended_quotes")),
    )
    op.create_table(
        "fundamentals",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("trailing_eps", sa.Numeric(), nullable=True),
        sa.Column("dividend_per_share", sa.Numeric(), nullable=True),
        sa.Column("sales_per_share", sa.Numeric(), nullable=True),
        sa.Column("book_value_per_share", sa.Numeric(), nullable=True),
        sa.Column("shares_outstanding", sa.Numeric(), nullable=True),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_fundamentals_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", name=op.f("pk_fundamentals")),
    )
    op.create_table(
        "headline_links",
        sa.Column("headline_id", sa.BigInteger(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_named", sa.Boolean(), nullable=False),
        sa.Column(
            "sentiment",
            sa.Enum(
                "negative", "neutral", "positive", name="sentiment", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("sentiment_score", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["headline_id"], ["headlines.id"], name=op.f("fk_headline_links_headline_id")
        ),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_headline_links_security_id")
        ),
        sa.PrimaryKeyConstraint("headline_id", "security_id", name=op.f("pk_headline_links")),
    )
    op.create_index(
        op.f("ix_headline_links_published_at"), "headline_links", ["published_at"], unique=False
    )
    op.create_index(
        op.f("ix_headline_links_security_id_is_named_published_at"),
        "headline_links",
        ["security_id", "is_named", "published_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_headline_links_security_id_published_at"),
        "headline_links",
        ["security_id", "published_at"],
        unique=False,
    )
    op.create_table(
        "intraday_candles",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("open", sa.Numeric(), nullable=False),
        sa.Column("high", sa.Numeric(), nullable=False),
        sa.Column("low", sa.Numeric(), nullable=False),
        sa.Column("close", sa.Numeric(), nullable=False),
        sa.Column("volume", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_intraday_candles_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "start_time", name=op.f("pk_intraday_candles")),
    )
    op.create_table(
        "quarterly_financials",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("quarter_end", sa.Date(), nullable=False),
        sa.Column("revenue", sa.Numeric(), nullable=True),
        sa.Column("gross_profit", sa.Numeric(), nullable=True),
        sa.Column("net_income", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_quarterly_financials_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "quarter_end", name=op.f("pk_quarterly_financials")),
    )
    op.create_table(
        "quota_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("usage_date", sa.Date(), nullable=False),
        sa.Column(
            "quota",
            sa.Enum("questions", "screens", "alerts", name="quota", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quota_usages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "usage_date", "quota", "request_id", name=op.f("pk_quota_usages")
        ),
    )
    op.create_table(
        "quotes",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("previous_close", sa.Numeric(), nullable=True),
        sa.Column("volume", sa.BigInteger(), nullable=False),
        sa.Column("as_of", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_quotes_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", name=op.f("pk_quotes")),
        postgresql_with={"fillfactor": 45},
    )
    op.create_index(op.f("ix_quotes_trading_date"), "quotes", ["trading_date"], unique=False)
    op.create_table(
        "saved_screens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("criteria_hash", sa.Text(), nullable=False),
        sa.Column("definition_json", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_screens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_screens")),
    )
    op.create_index(op.f("ix_saved_screens_user_id"), "saved_screens", ["user_id"], unique=False)
    op.create_table(
        "screen_runs",
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("criteria_hash", sa.Text(), nullable=False),
        sa.Column("definition_json", sa.Text(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("security_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_screen_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "request_id", name=op.f("pk_screen_runs")),
    )
    op.create_index(
        op.f("ix_screen_runs_user_id_criteria_hash_sequence"),
        "screen_runs",
        ["user_id", "criteria_hash", "sequence"],
        unique=False,
    )
    op.create_table(
        "signal_scans",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column(
            "setup_name",
            sa.Enum(
                "leavingOversold",
                "leavingOverbought",
                "crossAboveAverage",
                "crossBelowAverage",
                "bullishMacdCross",
                "bearishMacdCross",
                "resistanceBreak",
                "supportBreak",
                name="setupname",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("required_move_pct", sa.Numeric(), nullable=True),
        sa.Column("base_rate", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_signal_scans_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", name=op.f("pk_signal_scans")),
    )
    op.create_table(
        "splits",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("new_shares", sa.Numeric(), nullable=False),
        sa.Column("old_shares", sa.Numeric(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_splits_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "effective_date", name=op.f("pk_splits")),
    )
    op.create_table(
        "stock_metrics",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dollar_volume", sa.Double(), nullable=False),
        sa.Column("sector", sa.Text(), nullable=True),
        sa.Column("industries", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("price", sa.Double(), nullable=True),
        sa.Column("return_1_d", sa.Double(), nullable=True),
        sa.Column("return_1_w", sa.Double(), nullable=True),
        sa.Column("return_1_m", sa.Double(), nullable=True),
        sa.Column("return_3_m", sa.Double(), nullable=True),
        sa.Column("return_6_m", sa.Double(), nullable=True),
        sa.Column("return_1_y", sa.Double(), nullable=True),
        sa.Column("return_ytd", sa.Double(), nullable=True),
        sa.Column("opening_gap", sa.Double(), nullable=True),
        sa.Column("support_distance", sa.Double(), nullable=True),
        sa.Column("resistance_distance", sa.Double(), nullable=True),
        sa.Column("high_52_week_distance", sa.Double(), nullable=True),
        sa.Column("low_52_week_distance", sa.Double(), nullable=True),
        sa.Column("breakout", sa.Double(), nullable=True),
        sa.Column("rsi", sa.Double(), nullable=True),
        sa.Column("ma_20_distance", sa.Double(), nullable=True),
        sa.Column("ma_50_distance", sa.Double(), nullable=True),
        sa.Column("ma_200_distance", sa.Double(), nullable=True),
        sa.Column("macd_cross", sa.Double(), nullable=True),
        sa.Column("ma_cross", sa.Double(), nullable=True),
        sa.Column("volume", sa.Double(), nullable=True),
        sa.Column("relative_volume", sa.Double(), nullable=True),
        sa.Column("volatility", sa.Double(), nullable=True),
        sa.Column("beta", sa.Double(), nullable=True),
        sa.Column("market_cap", sa.Double(), nullable=True),
        sa.Column("pe", sa.Double(), nullable=True),
        sa.Column("price_to_sales", sa.Double(), nullable=True),
        sa.Column("price_to_book", sa.Double(), nullable=True),
        sa.Column("dividend_yield", sa.Double(), nullable=True),
        sa.Column("revenue_growth", sa.Double(), nullable=True),
        sa.Column("earnings_growth", sa.Double(), nullable=True),
        sa.Column("gross_margin", sa.Double(), nullable=True),
        sa.Column("net_margin", sa.Double(), nullable=True),
        sa.Column("eps_surprise", sa.Double(), nullable=True),
        sa.Column("days_to_earnings", sa.Double(), nullable=True),
        sa.Column("news_sentiment", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["security_id"],
            ["securities.id"],
            name=op.f("fk_stock_metrics_security_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("security_id", name=op.f("pk_stock_metrics")),
    )
    op.create_index(op.f("ix_stock_metrics_as_of"), "stock_metrics", ["as_of"], unique=False)
    op.create_table(
        "subscription_owners",
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_owners_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_subscription_owners_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("subscription_id", name=op.f("pk_subscription_owners")),
    )
    op.create_index(
        op.f("ix_subscription_owners_user_id"), "subscription_owners", ["user_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_threads_security_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "user_id",
            "security_id",
            name=op.f("uq_threads_user_id_security_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "trading_halts",
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_trading_halts_security_id")
        ),
        sa.PrimaryKeyConstraint("security_id", "started_at", name=op.f("pk_trading_halts")),
    )
    op.create_table(
        "watchlist_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_watchlist_items_security_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watchlist_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watchlist_items")),
        sa.UniqueConstraint(
            "user_id", "security_id", name=op.f("uq_watchlist_items_user_id_security_id")
        ),
    )
    op.create_index(
        op.f("ix_watchlist_items_security_id"), "watchlist_items", ["security_id"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_devices_auth_session_id")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "user",
                "assistant",
                "alert",
                "insight",
                name="messagerole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "streaming", "done", "failed", name="messagestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "data_cards",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "userAlert",
                "dailySummary",
                "earnings",
                "unusualMove",
                "insight",
                "insightResult",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("intent", sa.Text(), nullable=True),
        sa.Column("symbols", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("follow_ups", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("disclaimer", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id", "deduplication_key", name=op.f("uq_messages_thread_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_messages_thread_id_sequence"), "messages", ["thread_id", "sequence"], unique=False
    )
    op.create_table(
        "chat_turns",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("answer_id", sa.Uuid(), nullable=False),
        sa.Column("interpretation", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["answer_id"], ["messages.id"], name=op.f("fk_chat_turns_answer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["messages.id"],
            name=op.f("fk_chat_turns_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_turns_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "request_id", name=op.f("pk_chat_turns")),
        sa.UniqueConstraint("answer_id", name=op.f("uq_chat_turns_answer_id")),
        sa.UniqueConstraint("question_id", name=op.f("uq_chat_turns_question_id")),
    )
    op.create_index(
        op.f("ix_chat_turns_deadline"),
        "chat_turns",
        ["deadline"],
        unique=False,
        postgresql_where=sa.text("deadline IS NOT NULL"),
    )
    op.create_table(
        "insights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("security_id", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "setup_name",
            sa.Enum(
                "leavingOversold",
                "leavingOverbought",
                "crossAboveAverage",
                "crossBelowAverage",
                "bullishMacdCross",
                "bearishMacdCross",
                "resistanceBreak",
                "supportBreak",
                name="setupname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("signal_date", sa.Date(), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("up", "down", name="insightdirection", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("price_at_call", sa.Numeric(), nullable=False),
        sa.Column("price_as_of", sa.DateTime(timezone=True), nullable=False),
        sa.Column("threshold", sa.Numeric(), nullable=False),
        sa.Column("base_rate", sa.Double(), nullable=False),
        sa.Column("is_split_adjusted", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "right", "wrong", "void", name="insightstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("final_price", sa.Numeric(), nullable=True),
        sa.Column("final_date", sa.Date(), nullable=True),
        sa.Column(
            "void_reason",
            sa.Enum("halted", "delisted", name="voidreason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_insights_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["security_id"], ["securities.id"], name=op.f("fk_insights_security_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_insights_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insights")),
        sa.UniqueConstraint("message_id", name=op.f("uq_insights_message_id")),
        sa.UniqueConstraint(
            "thread_id", "signal_date", name=op.f("uq_insights_thread_id_signal_date")
        ),
    )
    op.create_index(
        op.f("ix_insights_thread_id"),
        "insights",
        ["thread_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_insights_window_end"),
        "insights",
        ["window_end"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_pending_pushes_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_device_id"), "pending_pushes", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_pushes_next_attempt_at"),
        "pending_pushes",
        ["next_attempt_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_pending_pushes_next_attempt_at"), table_name="pending_pushes")
    op.drop_index(op.f("ix_pending_pushes_device_id"), table_name="pending_pushes")
    op.drop_table("pending_pushes")
    op.drop_index(
        op.f("ix_insights_window_end"),
        table_name="insights",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(
        op.f("ix_insights_thread_id"),
        table_name="insights",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_table("insights")
    op.drop_index(
        op.f("ix_chat_turns_deadline"),
        table_name="chat_turns",
        postgresql_where=sa.text("deadline IS NOT NULL"),
    )
    op.drop_table("chat_turns")
    op.drop_index(op.f("ix_messages_thread_id_sequence"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_watchlist_items_security_id"), table_name="watchlist_items")
    op.drop_table("watchlist_items")
    op.drop_table("trading_halts")
    op.drop_table("threads")
    op.drop_index(op.f("ix_subscription_owners_user_id"), table_name="subscription_owners")
    op.drop_table("subscription_owners")
    op.drop_index(op.f("ix_stock_metrics_as_of"), table_name="stock_metrics")
    op.drop_table("stock_metrics")
    op.drop_table("splits")
    op.drop_table("signal_scans")
    op.drop_index(op.f("ix_screen_runs_user_id_criteria_hash_sequence"), table_name="screen_runs")
    op.drop_table("screen_runs")
    op.drop_index(op.f("ix_saved_screens_user_id"), table_name="saved_screens")
    op.drop_table("saved_screens")
    op.drop_index(op.f("ix_quotes_trading_date"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_table("quota_usages")
    op.drop_table("quarterly_financials")
    op.drop_table("intraday_candles")
    op.drop_index(op.f("ix_headline_links_security_id_published_at"), table_name="headline_links")
    op.drop_index(
        op.f("ix_headline_links_security_id_is_named_published_at"), table_name="headline_links"
    )
    op.drop_index(op.f("ix_headline_links_published_at"), table_name="headline_links")
    op.drop_table("headline_links")
    op.drop_table("fundamentals")
    op.drop_table("extended_quotes")
    op.drop_index(op.f("ix_earnings_reports_report_date"), table_name="earnings_reports")
    op.drop_table("earnings_reports")
    op.drop_table("daily_summaries")
    op.drop_table("daily_candles")
    op.drop_table("automatic_push_counts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("announced_events")
    op.drop_index(op.f("ix_alerts_user_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_security_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_alert_firings_user_id"), table_name="alert_firings")
    op.drop_index(op.f("ix_alert_firings_security_id_trading_date"), table_name="alert_firings")
    op.drop_table("alert_firings")
    op.drop_table("users")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sign_in_codes_email_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("securities")
    op.drop_table("sector_returns")
    op.drop_table("pending_price_updates")
    op.drop_table("imported_files")
    op.drop_index(op.f("ix_headlines_published_at"), table_name="headlines")
    op.drop_table("headlines")
    op.drop_table("directory_revisions")
