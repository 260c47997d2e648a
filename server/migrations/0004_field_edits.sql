-- The newest accepted patch of each field of an audit or a corrective action.
CREATE TABLE field_edits (
    company_id uuid NOT NULL REFERENCES companies (id),
    record_id  uuid NOT NULL,
    field      text NOT NULL,
    client_id  uuid NOT NULL,
    edited_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, record_id, field)
);
