package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"path/filepath"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

const importUsage = "--community ID (FILE | --undo)"

func runImport(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	communityID := flags.String("community", "", "id of the community whose drafts the file replaces")
	isUndo := flags.Bool("undo", false, "undo the community's last import")
	paths, err := parseFlags(flags, arguments)
	if err != nil {
		return err
	}
	if *communityID == "" || len(paths) > 1 || *isUndo == (len(paths) == 1) {
		return fmt.Errorf("usage: kehila import %s", importUsage)
	}

	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}
	store := drafts.NewStore(db.GORM)
	community, err := store.FindCommunity(ctx, *communityID)
	if err != nil {
		return err
	}
	if *isUndo {
		return undoLastImport(ctx, store, community)
	}
	return importFile(ctx, store, community, paths[0])
}

func importFile(ctx context.Context, store *drafts.Store, community drafts.Community, path string) error {
	content, err := readSheetFile(path)
	if err != nil {
		return err
	}
	readSheet := func() (*sheet.Sheet, error) {
		parsed, err := store.ParseSheet(ctx, community, content)
		if err != nil {
			return nil, err
		}
		return parsed, reportSheetProblems(path, parsed)
	}
	plan, err := store.ApplyImport(ctx, community, drafts.ImportRequest{
		ReadSheet: readSheet, FileName: listing.CleanText(filepath.Base(path)), ImportedBy: "kehila import",
	})
	if err != nil {
		return err
	}
	if len(plan.KeptPrivate) > 0 {
		fmt.Fprintln(os.Stderr, "Kept unlisted or with a hidden address, although the file does not say so:", len(plan.KeptPrivate))
	}
	_, err = fmt.Printf("%d added, %d changed, %d removed, %d unchanged.\n"+
		"To publish, use the console or run: SELECT * FROM publish_community('%s');\n",
		len(plan.Added), len(plan.Changed), len(plan.Removed), plan.UnchangedCount, community.ID)
	return err
}

func undoLastImport(ctx context.Context, store *drafts.Store, community drafts.Community) error {
	lastImport, err := store.FindLastImport(ctx, community.ID)
	if errors.Is(err, drafts.ErrNotFound) {
		return fmt.Errorf("community %q has no import to undo", community.ID)
	}
	if err != nil {
		return err
	}
	plan, err := store.UndoImport(ctx, community, lastImport.ID)
	if err != nil {
		return err
	}
	_, err = fmt.Printf("Undid the import of %s: %d reverted, %d kept because they were edited since, %d kept private.\n",
		lastImport.FileName, len(plan.ListChanges()), plan.UnchangedCount, len(plan.KeptPrivate))
	return err
}
