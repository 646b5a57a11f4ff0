package importplan

import "slices"

// matchIdentities links each row to at most one candidate, and each candidate to at most one row.
func matchIdentities(rows, candidates []*identity, countryCode string) {
	if len(candidates) == 0 {
		return
	}
	// A row that fits two candidates equally continues the private one.
	candidates = slices.Clone(candidates)
	slices.SortStableFunc(candidates, func(first, second *identity) int {
		return rankCandidate(first) - rankCandidate(second)
	})
	// In order of certainty. An id alone links nothing, because offices renumber rows and reuse ids.
	for _, listKeys := range []keyFunction{
		(*identity).listConfirmedIDKeys,
		func(i *identity) []string { return i.listContentKeys(countryCode) },
		(*identity).listNamePhoneAndStreetKeys,
		(*identity).listNameAndPhoneKeys,
		(*identity).listNameAndStreetKeys,
		(*identity).listPlausibleIDKeys,
	} {
		matchInOrder(rows, candidates, listKeys)
	}
	// These recognise a corrected name and a family that moved, where only one reading is possible.
	current := slices.DeleteFunc(slices.Clone(candidates), func(candidate *identity) bool { return candidate.isFormer })
	for _, listKeys := range []keyFunction{
		(*identity).listPhoneAndNameWordKeys,
		(*identity).listPhoneAndStreetKeys,
		(*identity).listStreetAndNameWordKeys,
		(*identity).listNameKeys,
	} {
		matchUniquePairs(rows, current, listKeys)
		matchUniquePairs(rows, candidates, listKeys)
	}
}

func rankCandidate(candidate *identity) int {
	switch {
	case candidate.isFormer:
		return 2
	case candidate.listing.IsPrivate():
		return 0
	default:
		return 1
	}
}

func matchInOrder(rows, candidates []*identity, listKeys keyFunction) {
	candidatesByKey := indexUnmatched(candidates, listKeys)
	for _, row := range rows {
		if row.match != nil {
			continue
		}
		for _, key := range listKeys(row) {
			queue := candidatesByKey[key]
			for len(queue) > 0 && queue[0].match != nil {
				queue = queue[1:]
				candidatesByKey[key] = queue
			}
			if len(queue) > 0 {
				row.match, queue[0].match = queue[0], row
				break
			}
		}
	}
}

func matchUniquePairs(rows, candidates []*identity, listKeys keyFunction) {
	rowsByKey, candidatesByKey := indexUnmatched(rows, listKeys), indexUnmatched(candidates, listKeys)
	for _, row := range rows {
		if row.match != nil {
			continue
		}
		for _, key := range listKeys(row) {
			if len(rowsByKey[key]) != 1 || len(candidatesByKey[key]) != 1 {
				continue
			}
			if candidate := candidatesByKey[key][0]; candidate.match == nil && !row.hasOtherExternalID(candidate) {
				row.match, candidate.match = candidate, row
				break
			}
		}
	}
}

func indexUnmatched(identities []*identity, listKeys keyFunction) map[string][]*identity {
	identitiesByKey := map[string][]*identity{}
	for _, unmatched := range identities {
		if unmatched.match != nil {
			continue
		}
		keys := listKeys(unmatched)
		slices.Sort(keys)
		for _, key := range slices.Compact(keys) {
			identitiesByKey[key] = append(identitiesByKey[key], unmatched)
		}
	}
	return identitiesByKey
}
