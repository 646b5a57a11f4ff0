package main

import "flag"

// parseFlags returns the positional arguments. Flags may come before or after them.
func parseFlags(flags *flag.FlagSet, arguments []string) ([]string, error) {
	var positionals []string
	for {
		if err := flags.Parse(arguments); err != nil {
			return nil, err
		}
		if flags.NArg() == 0 {
			return positionals, nil
		}
		positionals, arguments = append(positionals, flags.Arg(0)), flags.Args()[1:]
	}
}
