package main

import (
	"context"
	"errors"
	"fmt"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/config"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

func runMigrate(ctx context.Context, call invocation) error {
	settings, err := config.Load[config.Base](call.environment)
	if err := errors.Join(call.parseFlags(nil), err); err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	_, err = fmt.Fprintln(call.output, "The schema is up to date.")
	return err
}

func runCompanyCreate(ctx context.Context, call invocation) error {
	var name, code string
	planner := plannerFlags{language: "en"}
	flags := map[string]*string{"name": &name, "code": &code, "planner-email": &planner.email, "language": &planner.language}
	return runAdminTask(ctx, call, flags, func(database *store.Store) (string, error) {
		company, err := accounts.CreateCompany(ctx, database, name, code, planner.invite)
		return fmt.Sprintf("Created %s.\nCompany code: %s\n%s", company.Name, company.Code, planner.describe()), err
	})
}

func runCompanyInvite(ctx context.Context, call invocation) error {
	var code string
	planner := plannerFlags{language: "en"}
	flags := map[string]*string{"code": &code, "planner-email": &planner.email, "language": &planner.language}
	return runAdminTask(ctx, call, flags, func(database *store.Store) (string, error) {
		company, err := accounts.FindCompany(database.DB.WithContext(ctx), code)
		if err != nil {
			return "", fmt.Errorf("find the company with --code %q: %w", code, err)
		}
		return planner.describe(), database.WriteCompany(ctx, company.ID, planner.invite)
	})
}

func runEpochRotate(ctx context.Context, call invocation) error {
	return runAdminTask(ctx, call, nil, func(database *store.Store) (string, error) {
		companyCount, err := auditstore.RotateEpochs(database.DB.WithContext(ctx))
		return fmt.Sprintf("Companies with a new epoch: %d", companyCount), err
	})
}

// runAdminTask parses flags, runs task and prints its result if it succeeds.
func runAdminTask(ctx context.Context, call invocation, flags map[string]*string, task func(*store.Store) (string, error)) error {
	settings, err := config.Load[config.Base](call.environment)
	if err := errors.Join(call.parseFlags(flags), err); err != nil {
		return err
	}
	return withDatabase(ctx, settings, func(database *store.Store) error {
		result, err := task(database)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(call.output, result)
		return err
	})
}

// plannerFlags names the planner to invite.
type plannerFlags struct{ email, language string }

func (p *plannerFlags) invite(tx *store.CompanyTx) error {
	language := api.Language(p.language)
	if !language.Valid() {
		return errors.New("--language must be en or es")
	}
	if _, err := accounts.InsertInvitation(tx, p.email, api.RolePlanner, language); err != nil {
		return fmt.Errorf("invite --planner-email %q: %w", p.email, err)
	}
	return nil
}

func (p *plannerFlags) describe() string {
	return fmt.Sprintf("`clausemark worker` sends the invitation to %s.", p.email)
}
