// Command clausemark runs the Clausemark server and its administration tasks.
package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"clausemark/server/internal/config"
	"clausemark/server/internal/store"
)

const usage = `Usage: clausemark COMMAND

  serve            Serve the API.
  worker           Send mail, record reminders and prune expired rows.
  migrate          Apply the pending database migrations.
  company create   Create a company and invite its first planner.
                   --name NAME --planner-email EMAIL [--code CODE] [--language en|es]
  company invite   Invite a planner to an existing company.
                   --code CODE --planner-email EMAIL [--language en|es]
  epoch rotate     After restoring a backup, make devices resend their recent changes.

Settings come from environment variables: see docs/configuration.md.`

// invocation is the input and output of one command.
type invocation struct {
	arguments   []string
	environment map[string]string
	output      io.Writer
}

var commands = map[string]func(context.Context, invocation) error{
	"serve":          runServe,
	"worker":         runWorker,
	"migrate":        runMigrate,
	"company create": runCompanyCreate,
	"company invite": runCompanyInvite,
	"epoch rotate":   runEpochRotate,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, invocation{os.Args[1:], env.ToMap(os.Environ()), os.Stdout}); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, call invocation) error {
	if slices.ContainsFunc(call.arguments, func(argument string) bool { return argument == "-h" || argument == "--help" }) {
		_, err := fmt.Fprintln(call.output, usage)
		return err
	}
	for name, command := range commands {
		words := strings.Fields(name)
		if len(call.arguments) >= len(words) && slices.Equal(call.arguments[:len(words)], words) {
			call.arguments = call.arguments[len(words):]
			return command(ctx, call)
		}
	}
	return fmt.Errorf("unknown command %q\n\n%s", strings.Join(call.arguments, " "), usage)
}

// parseFlags stores each --name argument in values[name] and refuses any other argument.
func (call invocation) parseFlags(values map[string]*string) error {
	flags := flag.NewFlagSet("clausemark", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	for name, value := range values {
		flags.StringVar(value, name, *value, "")
	}
	if err := flags.Parse(call.arguments); err != nil {
		return fmt.Errorf("%w\n\n%s", err, usage)
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q\n\n%s", flags.Arg(0), usage)
	}
	return nil
}

// withDatabase sets up logging and runs task on a database whose schema is current.
func withDatabase(ctx context.Context, settings config.Base, task func(database *store.Store) error) error {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	database, err := store.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	return task(database)
}
