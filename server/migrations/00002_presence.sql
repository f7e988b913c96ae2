-- +goose Up
-- last_seen has no index and pages keep free space, so that a heartbeat is a heap-only update.
CREATE TABLE presence_peers (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    call       text COLLATE "C" NOT NULL,
    grid       text NOT NULL,
    last_seen  timestamptz NOT NULL
) WITH (fillfactor = 70);

-- Insert-only. account_id is the uploader; it is null for a report from the MQTT feed.
CREATE TABLE heard_reports (
    account_id    uuid REFERENCES accounts ON DELETE CASCADE,
    sender_call   text COLLATE "C" NOT NULL,
    receiver_call text COLLATE "C" NOT NULL,
    receiver_grid text NOT NULL,
    snr_db        smallint NOT NULL,
    heard_at      timestamptz NOT NULL
);
CREATE INDEX heard_reports_sender_call ON heard_reports (sender_call);
CREATE INDEX heard_reports_heard_at ON heard_reports (heard_at);
CREATE INDEX heard_reports_account_id ON heard_reports (account_id);

-- +goose Down
DROP TABLE heard_reports, presence_peers;
