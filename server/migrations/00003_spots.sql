-- +goose Up
-- spots and next_attempt_at are null once the batch is forwarded; the row remains to detect retries.
CREATE TABLE spot_batches (
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    batch_id        uuid NOT NULL,
    receiver_call   text NOT NULL,
    receiver_grid   text NOT NULL,
    app_version     text NOT NULL,
    spots           json,
    accepted_count  integer NOT NULL,
    rejected_count  integer NOT NULL,
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz,
    PRIMARY KEY (account_id, batch_id)
);
CREATE INDEX spot_batches_account_id_created_at ON spot_batches (account_id, created_at);
CREATE INDEX spot_batches_created_at ON spot_batches (created_at);
CREATE INDEX spot_batches_next_attempt_at ON spot_batches (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- The IPFIX exporter state of one receiver. locked_until is the lease of the job that is sending.
CREATE TABLE exporters (
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    receiver_call   text NOT NULL,
    observation_id  bigint NOT NULL,
    sequence_number bigint NOT NULL,
    history         bytea NOT NULL,
    locked_until    timestamptz NOT NULL,
    PRIMARY KEY (account_id, receiver_call)
);

-- +goose Down
DROP TABLE exporters, spot_batches;
