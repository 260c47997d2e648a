package audit

import (
	"bytes"
	"encoding/base64"
	"image/png"
	"slices"
	"strings"
	"time"

	"clausemark/server/api"
	"clausemark/server/internal/pointers"
)

// MaxPhotoSidePixels limits the long side of a photo.
const MaxPhotoSidePixels = 2048

// These limits add to those that the OpenAPI schema can express.
const (
	maxQuestionCount = 5000
	maxPhotoBytes    = 16 << 20
	maxAudioBytes    = 64 << 20
	maxVideoSeconds  = 120
	maxAudioSeconds  = 600
	// A recorder stops slightly after its time limit.
	recordingToleranceSeconds = 10
	maxSignatureSidePixels    = 4096
)

// pngTrailer is the IEND chunk, which ends every complete PNG file.
var pngTrailer = []byte("IEND\xae\x42\x60\x82")

// HasText reports whether each of values holds more than white space.
func HasText(values ...string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return strings.TrimSpace(value) == "" })
}

// IsValidTimestamp reports whether value, which matches the Timestamp pattern,
// is an instant that exists.
func IsValidTimestamp(value api.Timestamp) bool { return isValidTime(time.RFC3339, value) }

func isValidDate(value api.CalendarDate) bool { return isValidTime(time.DateOnly, value) }

// isValidTime also refuses the year 0, which PostgreSQL lacks.
func isValidTime(layout, value string) bool {
	parsed, err := time.Parse(layout, value)
	return err == nil && parsed.Year() > 0
}

// IsValidChecklist reports whether sections have text, unique ids and keys, and
// at most maxQuestionCount questions.
func IsValidChecklist(sections []api.Section) bool {
	var sectionIDs, questionIDs, questionKeys []string
	for _, section := range sections {
		if !HasText(section.Title) {
			return false
		}
		sectionIDs = append(sectionIDs, section.ID)
		for _, question := range section.Questions {
			if !HasText(question.Text) {
				return false
			}
			questionIDs, questionKeys = append(questionIDs, question.ID), append(questionKeys, question.Key)
		}
	}
	return len(questionIDs) <= maxQuestionCount && areUnique(sectionIDs) && areUnique(questionIDs) && areUnique(questionKeys)
}

// IsValidPlan reports whether the plan fields of audit are complete and consistent.
func IsValidPlan(audit api.Audit) bool {
	return HasText(audit.Title, audit.Site, audit.SystemID, audit.TemplateID) &&
		isValidDate(audit.StartDate) && isValidDate(audit.EndDate) && audit.StartDate <= audit.EndDate &&
		len(audit.AuditorIds) > 0 && areUnique(audit.AuditorIds) &&
		(audit.LeadAuditorID == "" || slices.Contains(audit.AuditorIds, audit.LeadAuditorID))
}

// IsValidAction reports whether action has a due date and an owner: a member's
// id, or a name and an e-mail address.
func IsValidAction(action api.CorrectiveAction) bool {
	if action.OwnerEmail != "" && !api.IsValidEmail(action.OwnerEmail) {
		return false
	}
	return isValidDate(action.DueDate) && (action.OwnerID != "" || HasText(action.OwnerName, action.OwnerEmail))
}

// IsValidEvidence reports whether evidence has the fields of its kind and keeps
// the media limits.
func IsValidEvidence(evidence api.EvidencePayload) bool {
	if evidence.AnnotatedOf != nil && evidence.Kind != api.EvidenceKindPhoto {
		return false
	}
	file := pointers.GetOrZero(evidence.File)
	switch evidence.Kind {
	case api.EvidenceKindPhoto:
		return file.MimeType == api.MediaTypeImageJpeg && file.ByteSize <= maxPhotoBytes &&
			max(pointers.GetOrZero(file.Width), pointers.GetOrZero(file.Height)) <= MaxPhotoSidePixels
	case api.EvidenceKindVideo:
		return strings.HasPrefix(string(file.MimeType), "video/") && isWithinDuration(evidence.DurationSec, maxVideoSeconds)
	case api.EvidenceKindAudio:
		return strings.HasPrefix(string(file.MimeType), "audio/") && file.ByteSize <= maxAudioBytes &&
			isWithinDuration(evidence.DurationSec, maxAudioSeconds)
	default:
		return evidence.File == nil && evidence.Text != nil
	}
}

// IsValidSignatureImage reports whether imageBase64 has the header and the
// trailer of a PNG file that a device can afford to decode.
func IsValidSignatureImage(imageBase64 string) bool {
	image, err := base64.StdEncoding.DecodeString(imageBase64)
	if err != nil || !bytes.HasSuffix(image, pngTrailer) {
		return false
	}
	header, err := png.DecodeConfig(bytes.NewReader(image))
	return err == nil && max(header.Width, header.Height) <= maxSignatureSidePixels
}

func isWithinDuration(seconds *int, maxSeconds int) bool {
	return seconds != nil && *seconds <= maxSeconds+recordingToleranceSeconds
}

func areUnique(values []string) bool {
	return len(slices.Compact(slices.Sorted(slices.Values(values)))) == len(values)
}
