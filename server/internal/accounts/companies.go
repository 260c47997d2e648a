package accounts

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/ratelimit"
	"clausemark/server/internal/store"
)

const generatedCodeLength = 8

// ErrCompanyCodeTaken reports that another company has the requested code.
var ErrCompanyCodeTaken = errors.New("another company has this code")

var errUnknownCompany = apierror.New(api.ErrorCodeUnknownCompany, "code does not match an available company", "code")

// Company is a row of the companies table.
type Company struct {
	ID   string
	Code string
	Name string
}

// CreateCompany creates a company and runs populate in the same transaction.
// An empty code is replaced with a random one.
func CreateCompany(ctx context.Context, database *store.Store, name, code string, populate func(tx *store.CompanyTx) error) (Company, error) {
	name, err := parseName("name", name)
	if err != nil {
		return Company{}, err
	}
	if code == "" {
		// Hexadecimal digits leave no doubt between O and 0, or I and 1.
		code = uuid.NewString()[:generatedCodeLength]
	}
	code, isValid := parseCompanyCode(code)
	if !isValid {
		return Company{}, apierror.New(api.ErrorCodeInvalidRequest, "code must have 3 to 64 letters, digits or hyphens", "code")
	}
	company := Company{ID: uuid.NewString(), Code: code, Name: name}
	return company, database.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireRow(tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&company), ErrCompanyCodeTaken); err != nil {
			return err
		}
		if err := tx.Exec("INSERT INTO company_clocks (company_id) VALUES (?)", company.ID).Error; err != nil {
			return err
		}
		return database.RunLocked(&store.CompanyTx{DB: tx, CompanyID: company.ID}, populate)
	})
}

// FindCompany returns the company with code among those that query selects, or
// fails with unknown_company.
func FindCompany(query *gorm.DB, code string) (Company, error) {
	code, isValid := parseCompanyCode(code)
	if !isValid {
		return Company{}, errUnknownCompany
	}
	var company Company
	err := requireRow(query.Where("code = ?", code).Find(&company), errUnknownCompany)
	return company, err
}

// JoinCompany turns the user's invitation to the company with code into a
// membership. It also succeeds for a member. Any other user gets the same
// error as for an unknown code.
func (s *Service) JoinCompany(ctx context.Context, userID, code string) (joined api.Company, err error) {
	counters := []ratelimit.Counter{guessesPerUser.For(secretCompanyCode, userID)}
	err = s.limiter.CountFailure(ctx, counters, func() error {
		// The filter keeps an outsider from taking the company lock, whose delay would reveal a valid code.
		knownCompanies := s.store.DB.WithContext(ctx).Where(`id IN (
			SELECT company_id FROM memberships WHERE user_id = ?
			UNION SELECT company_id FROM invitations JOIN users USING (email) WHERE users.id = ?)`, userID, userID)
		company, err := FindCompany(knownCompanies, code)
		if err != nil {
			return err
		}
		joined = api.Company{ID: company.ID, Code: company.Code, Name: company.Name}
		return s.store.WriteCompany(ctx, company.ID, func(tx *store.CompanyTx) error {
			member, err := findMember(tx, userID)
			if !errors.Is(err, errMemberNotFound) {
				joined.Role = member.Role
				return err
			}
			var accepted invitation
			deletion := tx.DB.Raw(`
				DELETE FROM invitations
				WHERE company_id = ? AND email = (SELECT email FROM users WHERE id = ?) AND expires_at > ?
				RETURNING role`, company.ID, userID, tx.Now).Scan(&accepted)
			if err := requireRow(deletion, errUnknownCompany); err != nil {
				return err
			}
			joined.Role = accepted.Role
			return SaveMembership(tx, userID, accepted.Role)
		})
	})
	return joined, err
}
