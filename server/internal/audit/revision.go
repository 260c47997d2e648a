package audit

import (
	"cmp"
	"slices"

	"clausemark/server/api"
)

// maxRevisionCount bounds the size of one record, which a pull cannot split.
const maxRevisionCount = 200

// ReviseFinding stores revision in finding and shows the newest revision. It
// returns false, and changes nothing, if another author used revision.ID or the
// record would exceed maxRevisionCount.
func ReviseFinding(finding *api.Finding, revision api.FindingRevision) bool {
	revisions, ok := putRevision(finding.Revisions, revision, func(revision *api.FindingRevision) revisionHeader {
		return revisionHeader{revision.ID, revision.CreatedBy, &revision.CreatedAt}
	})
	if ok {
		newest := revisions[len(revisions)-1]
		finding.Revisions, finding.Description, finding.Severity = revisions, newest.Description, newest.Severity
	}
	return ok
}

// ReviseEvidence is ReviseFinding for evidence.
func ReviseEvidence(evidence *api.Evidence, revision api.EvidenceRevision) bool {
	revisions, ok := putRevision(evidence.Revisions, revision, func(revision *api.EvidenceRevision) revisionHeader {
		return revisionHeader{revision.ID, revision.CreatedBy, &revision.CreatedAt}
	})
	if ok {
		newest := revisions[len(revisions)-1]
		evidence.Revisions, evidence.Text, evidence.Caption, evidence.FindingID = revisions, newest.Text, newest.Caption, newest.FindingID
	}
	return ok
}

// HasNewerFindingSave reports whether finding holds a save of revisionID from
// after deviceTime. A late change can arrive after one, and must not replace it.
func HasNewerFindingSave(finding *api.Finding, revisionID string, deviceTime api.Timestamp) bool {
	return slices.ContainsFunc(finding.Revisions, func(revision api.FindingRevision) bool {
		return revision.ID == revisionID && revision.CreatedAt > deviceTime
	})
}

// HasNewerEvidenceSave is HasNewerFindingSave for evidence.
func HasNewerEvidenceSave(evidence *api.Evidence, revisionID string, deviceTime api.Timestamp) bool {
	return slices.ContainsFunc(evidence.Revisions, func(revision api.EvidenceRevision) bool {
		return revision.ID == revisionID && revision.CreatedAt > deviceTime
	})
}

type revisionHeader struct {
	id, authorID string
	createdAt    *api.Timestamp
}

// putRevision returns a sorted copy of revisions with next appended, or with
// next replacing an earlier autosave of the same editing pass.
func putRevision[Revision any](revisions []Revision, next Revision, getHeader func(*Revision) revisionHeader) ([]Revision, bool) {
	nextHeader := getHeader(&next)
	updated := make([]Revision, 0, len(revisions)+1)
	for _, revision := range revisions {
		switch header := getHeader(&revision); {
		case header.id != nextHeader.id:
			updated = append(updated, revision)
		case header.authorID != nextHeader.authorID:
			return nil, false
		default:
			*nextHeader.createdAt = max(*nextHeader.createdAt, *header.createdAt)
		}
	}
	if len(updated) >= maxRevisionCount {
		return nil, false
	}
	updated = append(updated, next)
	slices.SortFunc(updated, func(a, b Revision) int {
		headerA, headerB := getHeader(&a), getHeader(&b)
		return cmp.Or(cmp.Compare(*headerA.createdAt, *headerB.createdAt), cmp.Compare(headerA.id, headerB.id))
	})
	return updated, true
}
