package store

import (
	"context"
	"fmt"
	"io/fs"
	"slices"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"clausemark/server/migrations"
)

const migrationTable = "schema_migrations"

// Migrate applies the pending migrations in one transaction.
func (s *Store) Migrate(ctx context.Context) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// gormigrate has no lock of its own against a concurrent run.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(current_schema()))").Error; err != nil {
			return err
		}
		options := &gormigrate.Options{TableName: migrationTable, ValidateUnknownMigrations: true}
		return gormigrate.New(tx, options, steps).Migrate()
	})
}

// CheckSchema returns an error that names the first pending migration.
func (s *Store) CheckSchema(ctx context.Context) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	var appliedIDs []string
	if db.Migrator().HasTable(migrationTable) {
		if err := db.Table(migrationTable).Pluck("id", &appliedIDs).Error; err != nil {
			return err
		}
	}
	for _, step := range steps {
		if !slices.Contains(appliedIDs, step.ID) {
			return fmt.Errorf("migration %s is pending: run `clausemark migrate`", step.ID)
		}
	}
	return nil
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	steps := make([]*gormigrate.Migration, len(names))
	for index, name := range names {
		statements, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, err
		}
		steps[index] = &gormigrate.Migration{ID: name, Migrate: func(tx *gorm.DB) error {
			if err := tx.Exec(string(statements)).Error; err != nil {
				return fmt.Errorf("apply migration %s: %w", name, err)
			}
			return nil
		}}
	}
	return steps, nil
}
