package auditstore

import (
	"time"

	"clausemark/server/api"
)

// Record is a row of a synced table.
//
// A model repeats the fields of its API type in the same order and adds GORM
// tags. It therefore converts to that type, and a change to the contract that
// the model misses does not compile.
type Record interface {
	// GetKey returns the record's key within its company.
	GetKey() string
	// GetAuditID returns the audit that decides who may read the record, or ""
	// if every member may.
	GetAuditID() string
	// AppendTo adds the record to its list in records.
	AppendTo(records *api.Records)
}

// NewRecords returns empty lists, which encode as [] and not as null.
func NewRecords() api.Records {
	return api.Records{
		Members: []api.Member{}, Systems: []api.ManagementSystem{}, Templates: []api.ChecklistTemplate{},
		Audits: []api.Audit{}, Answers: []api.Answer{}, Findings: []api.Finding{}, Evidence: []api.Evidence{},
		Signatures: []api.Signature{}, Snapshots: []api.Snapshot{}, Actions: []api.CorrectiveAction{},
		LateChanges: []api.LateChange{},
	}
}

// System is a row of management_systems.
type System api.ManagementSystem

// Template is a row of template_versions.
type Template struct {
	CreatedAt api.Timestamp `gorm:"serializer:timestamp;autoCreateTime:false"`
	CreatedBy api.ID
	Deleted   bool
	ID        api.ID
	Name      string
	Sections  []api.Section `gorm:"serializer:json"`
	Version   int
	VersionID api.ID
}

// Audit is a row of audits.
type Audit struct {
	AuditorIds        []api.ID       `gorm:"serializer:json"` //nolint:revive // The generated field has this name.
	ClosedAt          *api.Timestamp `gorm:"serializer:timestamp"`
	ClosedBy          *api.ID
	Conclusion        string
	ContentHash       *api.Sha256
	CreatedBy         api.ID
	Criteria          string
	Deleted           bool
	Disagreements     string
	EndDate           api.CalendarDate `gorm:"serializer:date"`
	ID                api.ID
	LeadAuditorID     string
	Objectives        string
	Participants      string
	PreviousAuditID   *api.ID
	Reopenings        []api.Reopening `gorm:"serializer:json"`
	Scope             string
	Site              string
	StartDate         api.CalendarDate `gorm:"serializer:date"`
	StartedAt         *api.Timestamp   `gorm:"serializer:timestamp"`
	Status            api.AuditStatus
	SystemID          api.ID
	TemplateID        api.ID
	TemplateVersion   *int
	TemplateVersionID *api.ID
	Title             string
	UpdatedAt         api.Timestamp `gorm:"serializer:timestamp;autoUpdateTime:false"`
}

// Finding is a row of findings.
type Finding struct {
	AuditID     api.ID
	CreatedAt   api.Timestamp `gorm:"serializer:timestamp;autoCreateTime:false"`
	CreatedBy   api.ID
	Deleted     bool
	Description string
	ID          api.ID
	Ordinal     *int
	QuestionID  *api.ID
	Revisions   []api.FindingRevision `gorm:"serializer:json"`
	Severity    api.Severity
}

// Evidence is a row of evidence.
type Evidence struct {
	ActionID    *api.ID
	AnnotatedOf *api.ID
	AuditID     api.ID
	Caption     string
	CreatedAt   api.Timestamp `gorm:"serializer:timestamp;autoCreateTime:false"`
	CreatedBy   api.ID
	Deleted     bool
	DurationSec *int
	File        *api.EvidenceFile `gorm:"serializer:json"`
	FindingID   *api.ID
	ID          api.ID
	Kind        api.EvidenceKind
	QuestionID  *api.ID
	RemoteKey   *string
	Revisions   []api.EvidenceRevision `gorm:"serializer:json"`
	Text        *string
}

// Signature is a row of signatures.
type Signature struct {
	AuditID        api.ID
	ContentHash    api.Sha256
	CreatedBy      api.ID
	Deleted        bool
	ID             api.ID
	ImagePngBase64 string
	OperatorName   string
	OperatorRole   string
	SignedAt       api.Timestamp `gorm:"serializer:timestamp"`
}

// Snapshot is a row of snapshots.
type Snapshot struct {
	AnswersJSON string
	AuditID     api.ID
	CreatedAt   api.Timestamp `gorm:"serializer:timestamp;autoCreateTime:false"`
	CreatedBy   api.ID
	ID          api.ID
	QuestionID  api.ID
	ReviewedAt  *api.Timestamp `gorm:"serializer:timestamp"`
	ReviewedBy  *api.ID
}

// Action is a row of corrective_actions.
type Action struct {
	Action     string
	AuditID    api.ID
	Correction string
	CreatedAt  api.Timestamp `gorm:"serializer:timestamp;autoCreateTime:false"`
	CreatedBy  api.ID
	Deleted    bool
	DoneAt     *api.Timestamp `gorm:"serializer:timestamp"`
	DoneBy     *api.ID
	DueDate    api.CalendarDate `gorm:"serializer:date"`
	FindingID  api.ID
	ID         api.ID
	OwnerEmail string
	OwnerID    string
	OwnerName  string
	RootCause  string
	Status     api.ActionStatus
	UpdatedAt  api.Timestamp  `gorm:"serializer:timestamp;autoUpdateTime:false"`
	VerifiedAt *api.Timestamp `gorm:"serializer:timestamp"`
	VerifiedBy *api.ID
}

// LateChange is a row of late_changes. ClientID stays on the server.
type LateChange struct {
	AppliedAt  *api.Timestamp `gorm:"serializer:timestamp"`
	AuditID    api.ID
	ChangeJSON string
	ClientID   api.ID
	CreatedBy  api.ID
	ID         api.ID
	ReceivedAt api.Timestamp `gorm:"serializer:timestamp"`
}

// stampedRow adds the columns that every synced table has.
type stampedRow[Model Record] struct {
	CompanyID string
	ChangedAt time.Time
	Record    Model `gorm:"embedded"`
}
