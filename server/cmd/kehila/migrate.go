package main

import (
	"context"
	"fmt"
)

func runMigrate(ctx context.Context, _ []string) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()

	appliedCount, err := db.Migrate(ctx)
	if err != nil {
		return err
	}
	_, err = fmt.Printf("The schema is current; applied %d migration(s).\n", appliedCount)
	return err
}
