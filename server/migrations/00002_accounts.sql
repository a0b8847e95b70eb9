-- +goose Up
CREATE TABLE users (
    id           uuid PRIMARY KEY,
    display_name text        NOT NULL,
    phone        text UNIQUE,
    email        text UNIQUE,
    push_token   text,
    created_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    id            uuid PRIMARY KEY,
    destination   text        NOT NULL,
    code_hash     bytea       NOT NULL,
    failure_count integer     NOT NULL,
    is_used       boolean     NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_destination ON sign_in_codes (destination, created_at);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
