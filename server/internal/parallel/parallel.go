// Package parallel spreads independent computations over all cores.
package parallel

import (
	"runtime"
	"sync"
)

// Map returns transform(item) for each of items, in order. transform is called concurrently.
func Map[Item, Result any](items []Item, transform func(Item) Result) []Result {
	results := make([]Result, len(items))
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < len(items); index += workerCount {
				results[index] = transform(items[index])
			}
		})
	}
	workers.Wait()
	return results
}
