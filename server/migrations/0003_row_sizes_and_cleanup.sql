-- A pull ends its page by these sizes. pg_column_size would give the compressed
-- size, which for similar revisions is a hundredth of what a device receives.
ALTER TABLE template_versions ADD COLUMN byte_count integer GENERATED ALWAYS AS (octet_length(sections::text)) STORED;
ALTER TABLE findings ADD COLUMN byte_count integer
    GENERATED ALWAYS AS (octet_length(description) + octet_length(revisions::text)) STORED;
ALTER TABLE evidence ADD COLUMN byte_count integer
    GENERATED ALWAYS AS (octet_length(coalesce(text, '')) + octet_length(revisions::text)) STORED;
ALTER TABLE corrective_actions ADD COLUMN byte_count integer
    GENERATED ALWAYS AS (octet_length(correction || root_cause || action)) STORED;
ALTER TABLE audits ADD COLUMN byte_count integer GENERATED ALWAYS AS (
    octet_length(objectives || scope || criteria || participants || conclusion || disagreements || reopenings::text)
) STORED;

CREATE INDEX evidence_deleted_files ON evidence (changed_at) WHERE deleted AND remote_key IS NOT NULL;
CREATE INDEX outbox_subject ON outbox (subject_id);
-- A writer records its mail under the company lock, which it takes after now().
ALTER TABLE outbox ALTER COLUMN created_at SET DEFAULT clock_timestamp();
