package importplan

import "kolkehila.app/server/internal/sheet"

// maxSampleSize bounds each list of a preview.
const maxSampleSize = 500

// Sample is the start of a list of changes.
type Sample struct {
	TotalCount int
	Changes    []Change
}

// Preview is what an editor sees of a sheet and its plan before approving the import.
type Preview struct {
	Added, Changed, Removed, KeptPrivate Sample

	UnchangedCount int
	Checksum       string
	UnusedColumns  []string
	Errors         []sheet.Problem
	Warnings       []sheet.Problem
	WarningCount   int
}

// NewPreview summarizes plan, which was made from source.
func NewPreview(source *sheet.Sheet, plan *Plan) Preview {
	return Preview{
		Added:          takeSample(plan.Added),
		Changed:        takeSample(plan.Changed),
		Removed:        takeSample(plan.Removed),
		KeptPrivate:    takeSample(plan.KeptPrivate),
		UnchangedCount: plan.UnchangedCount,
		Checksum:       plan.ComputeChecksum(),
		UnusedColumns:  source.UnusedColumns,
		Errors:         source.Errors,
		Warnings:       source.Warnings,
		WarningCount:   source.WarningCount,
	}
}

// HasChanges reports whether the import would add, change or remove a listing.
func (p Preview) HasChanges() bool {
	return p.Added.TotalCount+p.Changed.TotalCount+p.Removed.TotalCount > 0
}

func takeSample(changes []Change) Sample {
	return Sample{TotalCount: len(changes), Changes: changes[:min(len(changes), maxSampleSize)]}
}
