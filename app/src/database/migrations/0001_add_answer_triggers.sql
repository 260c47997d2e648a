-- answerCounts lets the audit plan draw its progress without reading answers.
CREATE TRIGGER count_inserted_answer AFTER INSERT ON answers
WHEN new.result <> 'none'
BEGIN
  INSERT INTO answerCounts (auditId, positive, negative, na)
  VALUES (new.auditId, new.result = 'positive', new.result = 'negative', new.result = 'na')
  ON CONFLICT DO UPDATE SET
    positive = positive + excluded.positive,
    negative = negative + excluded.negative,
    na = na + excluded.na;
END;
--> statement-breakpoint
CREATE TRIGGER count_updated_answer AFTER UPDATE ON answers
WHEN new.result <> old.result
BEGIN
  INSERT INTO answerCounts (auditId, positive, negative, na)
  VALUES (
    new.auditId,
    (new.result = 'positive') - (old.result = 'positive'),
    (new.result = 'negative') - (old.result = 'negative'),
    (new.result = 'na') - (old.result = 'na')
  )
  ON CONFLICT DO UPDATE SET
    positive = positive + excluded.positive,
    negative = negative + excluded.negative,
    na = na + excluded.na;
END;
--> statement-breakpoint
CREATE TRIGGER count_deleted_answer AFTER DELETE ON answers
WHEN old.result <> 'none'
BEGIN
  UPDATE answerCounts SET
    positive = positive - (old.result = 'positive'),
    negative = negative - (old.result = 'negative'),
    na = na - (old.result = 'na')
  WHERE auditId = old.auditId;
END;
--> statement-breakpoint
-- History is copy-on-write: the first change to an answer after the audit's
-- newest snapshot stores the answer's earlier version under that snapshot.
CREATE TRIGGER version_inserted_answer AFTER INSERT ON answers
WHEN EXISTS (SELECT 1 FROM historySnapshots WHERE auditId = new.auditId)
BEGIN
  INSERT INTO answerVersions (snapshotSequence, questionId, result, score, flagged, note)
  SELECT max(sequence), new.questionId, 'none', NULL, 0, ''
  FROM historySnapshots WHERE auditId = new.auditId
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER version_updated_answer AFTER UPDATE ON answers
WHEN (new.result, new.score, new.flagged, new.note) IS NOT (old.result, old.score, old.flagged, old.note)
  AND EXISTS (SELECT 1 FROM historySnapshots WHERE auditId = old.auditId)
BEGIN
  INSERT INTO answerVersions (snapshotSequence, questionId, result, score, flagged, note)
  SELECT max(sequence), old.questionId, old.result, old.score, old.flagged, old.note
  FROM historySnapshots WHERE auditId = old.auditId
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER version_deleted_answer AFTER DELETE ON answers
WHEN EXISTS (SELECT 1 FROM historySnapshots WHERE auditId = old.auditId)
BEGIN
  INSERT INTO answerVersions (snapshotSequence, questionId, result, score, flagged, note)
  SELECT max(sequence), old.questionId, old.result, old.score, old.flagged, old.note
  FROM historySnapshots WHERE auditId = old.auditId
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER delete_snapshot_versions AFTER DELETE ON historySnapshots
BEGIN
  DELETE FROM answerVersions WHERE snapshotSequence = old.sequence;
END;
