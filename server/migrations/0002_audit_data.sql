-- Every synced table has a cursor index on (company_id, changed_at). Its
-- predicate is always true. It keeps the planner from choosing that index for a
-- lookup by key in a company that is newer than the table's statistics.

CREATE TABLE management_systems (
    company_id uuid NOT NULL REFERENCES companies,
    id         uuid NOT NULL,
    name       text NOT NULL CHECK (name <> ''),
    category   text NOT NULL,
    deleted    boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
);
CREATE INDEX management_systems_cursor ON management_systems (company_id, changed_at) WHERE changed_at IS NOT NULL;

CREATE TABLE template_versions (
    company_id uuid NOT NULL REFERENCES companies,
    version_id uuid NOT NULL,
    -- The template's id, which its versions share.
    id         uuid NOT NULL,
    version    integer NOT NULL CHECK (version >= 1),
    name       text NOT NULL CHECK (name <> ''),
    sections   jsonb NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    deleted    boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, version_id),
    UNIQUE (id, company_id, version)
);
CREATE INDEX template_versions_cursor ON template_versions (company_id, changed_at) WHERE changed_at IS NOT NULL;

CREATE TABLE audits (
    company_id          uuid NOT NULL,
    id                  uuid NOT NULL,
    system_id           uuid NOT NULL,
    title               text NOT NULL CHECK (title <> ''),
    site                text NOT NULL CHECK (site <> ''),
    start_date          date NOT NULL,
    end_date            date NOT NULL CHECK (end_date >= start_date),
    template_id         uuid NOT NULL,
    template_version_id uuid,
    template_version    integer,
    auditor_ids         jsonb NOT NULL,
    lead_auditor_id     text NOT NULL,
    objectives          text NOT NULL,
    scope               text NOT NULL,
    criteria            text NOT NULL,
    participants        text NOT NULL,
    conclusion          text NOT NULL,
    disagreements       text NOT NULL,
    status              text NOT NULL CHECK (status IN ('planned', 'in_progress', 'completed', 'closed')),
    started_at          timestamptz,
    closed_at           timestamptz,
    closed_by           uuid REFERENCES users,
    content_hash        text,
    reopenings          jsonb NOT NULL,
    previous_audit_id   uuid,
    created_by          uuid NOT NULL REFERENCES users,
    updated_at          timestamptz NOT NULL,
    deleted             boolean NOT NULL,
    changed_at          timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, system_id) REFERENCES management_systems,
    FOREIGN KEY (company_id, template_version_id) REFERENCES template_versions,
    FOREIGN KEY (company_id, previous_audit_id) REFERENCES audits,
    CHECK ((status = 'planned') = (started_at IS NULL)),
    CHECK ((started_at IS NULL) = (template_version_id IS NULL)),
    CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
    CHECK ((closed_at IS NULL) = (content_hash IS NULL))
);
CREATE INDEX audits_cursor ON audits (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX audits_template ON audits (template_id);

CREATE TABLE answers (
    company_id  uuid NOT NULL,
    audit_id    uuid NOT NULL,
    question_id uuid NOT NULL,
    -- Start copies these two limits from the frozen question, so that a save
    -- does not read the template. max_score is null for an unscorable question.
    max_score   smallint,
    allow_na    boolean NOT NULL,
    result      text NOT NULL,
    score       smallint,
    note        text NOT NULL,
    flagged     boolean NOT NULL,
    rev         integer NOT NULL,
    updated_by  uuid,
    updated_at  timestamptz NOT NULL,
    client_id   uuid,
    changed_at  timestamptz NOT NULL,
    -- company_id is last, so that a pull cannot prefer this index to the cursor index.
    PRIMARY KEY (audit_id, question_id, company_id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits,
    CHECK (result IN ('none', 'positive', 'negative') OR (result = 'na' AND allow_na AND score IS NULL)),
    CHECK (score IS NULL OR score BETWEEN 0 AND coalesce(max_score, -1))
);
CREATE INDEX answers_cursor ON answers (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX answers_to_do ON answers (audit_id, company_id) WHERE result = 'none';

CREATE TABLE findings (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    audit_id    uuid NOT NULL,
    question_id uuid,
    description text NOT NULL,
    severity    text NOT NULL CHECK (severity IN ('observation', 'minor', 'major')),
    ordinal     integer CHECK (ordinal >= 1),
    revisions   jsonb NOT NULL,
    created_by  uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL,
    deleted     boolean NOT NULL,
    changed_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits,
    FOREIGN KEY (audit_id, question_id, company_id) REFERENCES answers
);
CREATE INDEX findings_cursor ON findings (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX findings_audit ON findings (audit_id);

CREATE TABLE corrective_actions (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    audit_id    uuid NOT NULL,
    finding_id  uuid NOT NULL,
    -- A member's id, or empty for an owner without an account.
    owner_id    text NOT NULL,
    owner_name  text NOT NULL,
    owner_email text NOT NULL,
    due_date    date NOT NULL,
    correction  text NOT NULL,
    root_cause  text NOT NULL,
    action      text NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'done', 'verified')),
    done_by     uuid REFERENCES users,
    done_at     timestamptz,
    verified_by uuid REFERENCES users,
    verified_at timestamptz,
    created_by  uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted     boolean NOT NULL,
    changed_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits,
    FOREIGN KEY (company_id, finding_id) REFERENCES findings,
    CHECK ((status = 'open') = (done_at IS NULL)),
    CHECK ((status = 'verified') = (verified_at IS NOT NULL))
);
CREATE INDEX corrective_actions_cursor ON corrective_actions (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX corrective_actions_audit ON corrective_actions (audit_id);
CREATE INDEX corrective_actions_owner ON corrective_actions (owner_id) WHERE NOT deleted;

CREATE TABLE evidence (
    company_id   uuid NOT NULL,
    id           uuid NOT NULL,
    audit_id     uuid NOT NULL,
    question_id  uuid,
    finding_id   uuid,
    action_id    uuid,
    kind         text NOT NULL CHECK (kind IN ('text', 'photo', 'video', 'audio')),
    annotated_of uuid,
    duration_sec integer,
    file         jsonb CHECK ((file IS NULL) = (kind = 'text')),
    text         text,
    caption      text NOT NULL,
    remote_key   text,
    revisions    jsonb NOT NULL,
    created_by   uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    deleted      boolean NOT NULL,
    changed_at   timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits,
    FOREIGN KEY (audit_id, question_id, company_id) REFERENCES answers,
    FOREIGN KEY (company_id, finding_id) REFERENCES findings,
    FOREIGN KEY (company_id, action_id) REFERENCES corrective_actions,
    FOREIGN KEY (company_id, annotated_of) REFERENCES evidence
);
CREATE INDEX evidence_cursor ON evidence (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX evidence_audit ON evidence (audit_id);

CREATE TABLE signatures (
    company_id       uuid NOT NULL,
    id               uuid NOT NULL,
    audit_id         uuid NOT NULL,
    operator_name    text NOT NULL CHECK (operator_name <> ''),
    operator_role    text NOT NULL CHECK (operator_role <> ''),
    image_png_base64 text NOT NULL,
    content_hash     text NOT NULL,
    signed_at        timestamptz NOT NULL,
    created_by       uuid NOT NULL REFERENCES users,
    deleted          boolean NOT NULL,
    changed_at       timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits
);
CREATE INDEX signatures_cursor ON signatures (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX signatures_audit ON signatures (audit_id);

CREATE TABLE snapshots (
    company_id   uuid NOT NULL,
    id           uuid NOT NULL,
    audit_id     uuid NOT NULL,
    question_id  uuid NOT NULL,
    answers_json text NOT NULL,
    -- A copy of answers.updated_by, and like it without a foreign key.
    created_by   uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    reviewed_by  uuid REFERENCES users,
    reviewed_at  timestamptz,
    changed_at   timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (audit_id, question_id, company_id) REFERENCES answers
);
CREATE INDEX snapshots_cursor ON snapshots (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX snapshots_audit ON snapshots (audit_id);

CREATE TABLE late_changes (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    audit_id    uuid NOT NULL,
    change_json text NOT NULL,
    created_by  uuid NOT NULL REFERENCES users,
    client_id   uuid NOT NULL,
    received_at timestamptz NOT NULL,
    applied_at  timestamptz,
    changed_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits
);
CREATE INDEX late_changes_cursor ON late_changes (company_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX late_changes_audit ON late_changes (audit_id);

-- The file of evidence that so far exists only in a late change.
CREATE TABLE late_evidence_files (
    company_id  uuid NOT NULL,
    evidence_id uuid NOT NULL,
    audit_id    uuid NOT NULL,
    created_by  uuid NOT NULL REFERENCES users,
    file        jsonb NOT NULL,
    remote_key  text,
    PRIMARY KEY (company_id, evidence_id),
    FOREIGN KEY (company_id, audit_id) REFERENCES audits
);

-- The log has no foreign keys: each would add a query per change to every push.
CREATE TABLE change_log (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    author_id   uuid NOT NULL,
    client_id   uuid NOT NULL,
    -- The change as it arrived. text and jsonb would refuse U+0000.
    payload     bytea NOT NULL,
    status      text NOT NULL CHECK (status IN ('applied', 'conflict', 'rejected')),
    reason      text NOT NULL CHECK ((reason <> '') = (status = 'rejected')),
    received_at timestamptz NOT NULL,
    PRIMARY KEY (id, company_id)
);
