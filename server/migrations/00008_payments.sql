-- +goose Up
CREATE TABLE payments (
    id                uuid PRIMARY KEY,
    event_id          uuid        NOT NULL REFERENCES events,
    kind              text        NOT NULL CHECK (kind IN ('spray', 'contribution', 'registry', 'ticket')),
    -- Zero for a free order, which involves neither Paystack nor the wallet.
    amount_kobo       bigint      NOT NULL CHECK (amount_kobo >= 0),
    status            text        NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
    payer_name        text        NOT NULL DEFAULT '',
    payer_email       text,
    payer_phone       text,
    origin_path       text        NOT NULL DEFAULT '',
    checkout_url      text        NOT NULL DEFAULT '',
    provider_ref      text        NOT NULL UNIQUE,
    provider_id       bigint      NOT NULL DEFAULT 0,
    provider_status   text        NOT NULL DEFAULT '',
    provider_fee_kobo bigint      NOT NULL DEFAULT 0,
    platform_fee_kobo bigint      NOT NULL DEFAULT 0,
    decline_reason    text        NOT NULL DEFAULT '',
    -- Set on a succeeded payment that was refunded in place of being credited.
    refusal_reason    text        NOT NULL DEFAULT '' CHECK (refusal_reason IN (
        '', 'sold_out', 'event_cancelled', 'host_deleted', 'not_approved')),
    -- How Paystack's charge differs from this row. Such a charge is not credited.
    mismatch          text        NOT NULL DEFAULT '',
    verify_count      integer     NOT NULL DEFAULT 0,
    verify_due_at     timestamptz,
    polled_at         timestamptz,
    created_at        timestamptz NOT NULL,
    -- When the payment became succeeded or failed.
    completed_at      timestamptz
);
CREATE INDEX payments_by_event ON payments (event_id, completed_at);
CREATE INDEX payments_verify_due_at ON payments (verify_due_at) WHERE verify_due_at IS NOT NULL;

CREATE TABLE refunds (
    id             uuid PRIMARY KEY,
    payment_id     uuid        NOT NULL REFERENCES payments,
    event_id       uuid        NOT NULL REFERENCES events,
    amount_kobo    bigint      NOT NULL CHECK (amount_kobo > 0),
    status         text        NOT NULL CHECK (status IN (
        'awaiting_funds', 'requested', 'processing', 'needs_attention', 'processed', 'failed')),
    -- True for a refund that started at Paystack.
    is_external    boolean     NOT NULL,
    provider_id    bigint      NOT NULL,
    failure_reason text        NOT NULL,
    attempt_count  integer     NOT NULL,
    due_at         timestamptz,
    created_at     timestamptz NOT NULL
);
CREATE INDEX refunds_payment_id ON refunds (payment_id);
CREATE INDEX refunds_by_status ON refunds (status, event_id);
CREATE INDEX refunds_due_at ON refunds (due_at) WHERE due_at IS NOT NULL;

-- A partly accepted dispute has two rows: the claim, won, and the accepted part, lost.
CREATE TABLE disputes (
    id          uuid PRIMARY KEY,
    payment_id  uuid        NOT NULL REFERENCES payments,
    provider_id bigint      NOT NULL,
    amount_kobo bigint      NOT NULL CHECK (amount_kobo > 0),
    status      text        NOT NULL CHECK (status IN ('open', 'won', 'lost')),
    created_at  timestamptz NOT NULL,
    UNIQUE (payment_id, provider_id, status)
);

-- +goose Down
DROP TABLE disputes, refunds, payments;
