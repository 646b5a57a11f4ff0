package main

import (
	"context"
	"errors"
	"fmt"
)

func runMigrate(ctx context.Context, _ []string) (err error) {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	appliedCount, err := db.Migrate(ctx)
	if err != nil {
		return err
	}
	_, err = fmt.Printf("The schema is current; applied %d migration(s).\n", appliedCount)
	return err
}
