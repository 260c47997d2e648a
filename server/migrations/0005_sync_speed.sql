-- A pull after a live update checks the access to each of its few rows.
CREATE INDEX audits_previous ON audits (company_id, previous_audit_id) WHERE previous_audit_id IS NOT NULL;

-- This key cost a query and a row lock per snapshot. A push writes a snapshot
-- only of an answer that it has read under the company lock, and answers are
-- never deleted.
ALTER TABLE snapshots DROP CONSTRAINT snapshots_audit_id_question_id_company_id_fkey;
