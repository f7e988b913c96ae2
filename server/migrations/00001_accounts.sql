-- +goose Up
CREATE TABLE accounts (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE mailed_codes (
    email         text NOT NULL,
    purpose       text NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE sessions (
    id                     uuid PRIMARY KEY,
    account_id             uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    selector_hash          bytea NOT NULL UNIQUE,
    verifier_hash          bytea NOT NULL,
    previous_verifier_hash bytea,
    expires_at             timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

-- +goose Down
DROP TABLE sessions, mailed_codes, accounts;
