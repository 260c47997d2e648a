// Package config reads and checks the environment variables of each command.
// docs/configuration.md describes them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"clausemark/server/internal/mail"
	"clausemark/server/internal/speech"
)

// Base is the configuration that every command needs.
type Base struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Serve is the configuration of `clausemark serve`.
type Serve struct {
	Base
	TokenSecret    string   `env:"TOKEN_SECRET,notEmpty"`
	MediaDirectory string   `env:"MEDIA_DIRECTORY,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	Speech         speech.Config
}

// Worker is the configuration of `clausemark worker`.
type Worker struct {
	Base
	mail.SMTPConfig
	TokenSecret string `env:"TOKEN_SECRET,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	JobQueue    string `env:"JOB_QUEUE" envDefault:"clausemark"`
}

// Load reads a configuration from environment. The error has one line for each
// variable that is missing or invalid, and quotes no value.
func Load[Config interface{ check() problemList }](environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	var problems problemList
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		for _, cause := range aggregate.Errors {
			problems = append(problems, describeParseError(reflect.TypeFor[Config](), cause))
		}
	}
	problems = append(problems, config.check()...)
	if len(problems) == 0 {
		return config, nil
	}
	return config, fmt.Errorf("invalid configuration:\n%s", problems.format())
}

func describeParseError(configType reflect.Type, cause error) problem {
	if empty, ok := errors.AsType[env.EmptyVarError](cause); ok {
		return problem{empty.Key, "is required"}
	}
	if invalid, ok := errors.AsType[env.ParseError](cause); ok {
		field, _ := configType.FieldByName(invalid.Name)
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return problem{variable, "must be a valid " + invalid.Type.String()}
	}
	return problem{"environment", cause.Error()}
}
