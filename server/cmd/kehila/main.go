// Command kehila runs and administers the Kol Kehila directory server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
)

type command struct {
	name    string
	usage   string // The arguments after the name.
	summary string
	run     func(ctx context.Context, arguments []string) error
}

var commands = []command{
	{name: "serve", summary: "Run the HTTP server.", run: runServe},
	{name: "migrate", summary: "Create or update the database schema.", run: runMigrate},
	{name: "validate", usage: validateUsage, summary: "Check a CSV or XLSX file and print its listings. Needs no database.", run: runValidate},
	{name: "import", usage: importUsage, summary: "Replace a community's drafts with a CSV or XLSX file.", run: runImport},
	{name: "editor", usage: editorUsage, summary: "Create a console account. Reads the password from standard input.", run: runEditor},
}

func main() {
	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stopSignalHandling) // A second signal ends the process at once.

	err := runCommand(ctx, os.Args[1:])
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "kehila:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return fmt.Errorf("expected a command\n\n%s", formatUsage())
	}
	name := arguments[0]
	if slices.Contains([]string{"help", "-h", "--help"}, name) {
		_, err := fmt.Println(formatUsage())
		return err
	}
	for _, command := range commands {
		if command.name != name {
			continue
		}
		if command.usage == "" && len(arguments) > 1 {
			return fmt.Errorf("%s takes no arguments\n\n%s", name, formatUsage())
		}
		return command.run(ctx, arguments[1:])
	}
	return fmt.Errorf("unknown command %q\n\n%s", name, formatUsage())
}

func formatUsage() string {
	lines := []string{"Usage:"}
	for _, command := range commands {
		lines = append(lines, "  kehila "+strings.TrimSpace(command.name+" "+command.usage), "      "+command.summary)
	}
	lines = append(lines, "", "Settings are environment variables; see docs/operations.md.")
	return strings.Join(lines, "\n")
}
