// Package mail composes plain-text mail in English and Spanish and sends it over SMTP.
package mail

import (
	"embed"
	"strings"
	"text/template"

	"clausemark/server/api"
	"clausemark/server/internal/outbox"
)

// Each file defines one template per outbox.Kind. The first line of its output
// is the subject.
//
//go:embed templates
var templateFiles embed.FS

var templatesByLanguage = map[api.Language]*template.Template{
	api.LanguageEn: template.Must(template.ParseFS(templateFiles, "templates/en.tmpl")),
	api.LanguageEs: template.Must(template.ParseFS(templateFiles, "templates/es.tmpl")),
}

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Values holds the recipient and the template values. Each kind uses a subset.
type Values struct {
	Email         string
	Language      api.Language
	RecipientName string
	HasAccount    bool

	CompanyName string
	CompanyCode string
	Role        api.Role

	Code         string
	ValidDays    int
	ValidMinutes int

	AuditTitle string
	Site       string
	StartDate  string
	EndDate    string

	Finding string
	Action  string
	DueDate string
}

// Compose renders the mail of kind in values.Language.
func Compose(kind outbox.Kind, values Values) (Message, error) {
	// A line break in a user's text would end the subject, or start a line that
	// looks like the server's own.
	for _, text := range []*string{&values.RecipientName, &values.CompanyName, &values.AuditTitle, &values.Site, &values.Finding, &values.Action} {
		*text = strings.Join(strings.Fields(*text), " ")
	}

	var text strings.Builder
	if err := templatesByLanguage[values.Language].ExecuteTemplate(&text, string(kind), values); err != nil {
		return Message{}, err
	}
	subject, body, _ := strings.Cut(text.String(), "\n\n")
	return Message{To: values.Email, Subject: subject, Body: body}, nil
}
