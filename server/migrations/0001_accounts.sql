CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    display_name  text NOT NULL CHECK (display_name <> ''),
    language      text NOT NULL CHECK (language IN ('en', 'es')),
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE companies (
    id         uuid PRIMARY KEY,
    code       text NOT NULL UNIQUE CHECK (code <> ''),
    name       text NOT NULL CHECK (name <> ''),
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Every write to a company's synced rows locks this row first. It is separate
-- from companies so that foreign key checks do not wait for the lock.
CREATE TABLE company_clocks (
    company_id uuid PRIMARY KEY REFERENCES companies,
    last_stamp timestamptz NOT NULL DEFAULT 'epoch',
    epoch      uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE memberships (
    company_id uuid NOT NULL REFERENCES companies,
    user_id    uuid NOT NULL REFERENCES users,
    role       text NOT NULL CHECK (role IN ('auditor', 'planner')),
    removed    boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, user_id)
);
CREATE INDEX memberships_user ON memberships (user_id);
CREATE INDEX memberships_changed ON memberships (company_id, changed_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    -- The generation of the newest refresh token that was used.
    generation bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    email      text NOT NULL,
    role       text NOT NULL CHECK (role IN ('auditor', 'planner')),
    language   text NOT NULL CHECK (language IN ('en', 'es')),
    expires_at timestamptz NOT NULL,
    UNIQUE (email, company_id)
);
CREATE INDEX invitations_company ON invitations (company_id);

-- email need not belong to a user: a request does the same work either way.
CREATE TABLE password_resets (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_resets_email ON password_resets (email);

CREATE TABLE rate_limits (
    key        text PRIMARY KEY,
    attempts   integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A row names the subject of one mail. The worker reads the text's values
-- when it sends the mail.
CREATE TABLE outbox (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind         text NOT NULL,
    company_id   uuid REFERENCES companies,
    user_id      uuid REFERENCES users,
    subject_id   uuid NOT NULL,
    -- A periodic scan sets this key, so that it records each reminder once.
    reminder_key text UNIQUE,
    created_at   timestamptz NOT NULL DEFAULT now(),
    enqueued_at  timestamptz,
    completed_at timestamptz
);
CREATE INDEX outbox_pending ON outbox (created_at) WHERE completed_at IS NULL;

-- Open WebSockets of the user check their access again on this notification.
CREATE FUNCTION notify_access_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_changed', OLD.user_id::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER sessions_access_changed AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
CREATE TRIGGER memberships_access_changed AFTER UPDATE OF role, removed ON memberships
    FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
