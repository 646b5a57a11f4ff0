package main

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"golang.org/x/term"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
)

const editorUsage = "add --email ADDRESS [--name NAME] [--admin] [--community ID]..."

func runEditor(ctx context.Context, arguments []string) error {
	editor, err := parseEditorArguments(arguments)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}
	for _, communityID := range editor.CommunityIDs {
		if _, err := drafts.NewStore(db.GORM).FindCommunity(ctx, communityID); err != nil {
			return err
		}
	}

	password, err := readPassword(os.Stdin)
	if err != nil {
		return fmt.Errorf("read password: %w", err)
	}
	if editor.PasswordHash, err = account.HashPassword(password); err != nil {
		return err
	}
	if err := account.NewStore(db.GORM).CreateEditor(ctx, &editor); err != nil {
		return fmt.Errorf("add %q: %w", editor.Email, err)
	}
	_, err = fmt.Printf("Added %s. Sign in at /console.\n", editor.Email)
	return err
}

func parseEditorArguments(arguments []string) (account.Editor, error) {
	var editor account.Editor
	flags := flag.NewFlagSet("editor add", flag.ContinueOnError)
	flags.StringVar(&editor.Email, "email", "", "address with which the editor signs in")
	flags.StringVar(&editor.Name, "name", "", "name shown in the console (default: the address)")
	flags.BoolVar(&editor.IsAdministrator, "admin", false, "allow managing all communities and editors")
	flags.Func("community", "`id` of a community that the editor may edit (repeatable)", func(communityID string) error {
		editor.CommunityIDs = append(editor.CommunityIDs, communityID)
		return nil
	})
	positionals, err := parseFlags(flags, arguments)
	if err != nil {
		return account.Editor{}, err
	}
	if len(positionals) != 1 || positionals[0] != "add" || editor.Email == "" {
		return account.Editor{}, fmt.Errorf("usage: kehila editor %s", editorUsage)
	}
	if !editor.IsAdministrator && len(editor.CommunityIDs) == 0 {
		return account.Editor{}, errors.New("expected --admin, as the first account needs, or --community")
	}
	editor.Name = listing.CleanText(cmp.Or(editor.Name, editor.Email))
	return editor, nil
}

// readPassword prompts twice on a terminal, and otherwise reads one line. There is no flag for the
// password, because arguments are visible to other users and stay in the shell's history.
func readPassword(input *os.File) (string, error) {
	descriptor := int(input.Fd())
	if !term.IsTerminal(descriptor) {
		lines := bufio.NewScanner(input)
		lines.Scan()
		return lines.Text(), lines.Err()
	}
	var entries []string
	for _, prompt := range []string{"Password: ", "Repeat the password: "} {
		fmt.Fprint(os.Stderr, prompt)
		entry, err := term.ReadPassword(descriptor)
		fmt.Fprintln(os.Stderr)
		if err != nil {
			return "", err
		}
		entries = append(entries, string(entry))
	}
	if entries[0] != entries[1] {
		return "", errors.New("the two entries differ")
	}
	return entries[0], nil
}
