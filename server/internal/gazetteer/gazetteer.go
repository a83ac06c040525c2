// Package gazetteer finds Indian places by name and by position, in an embedded dataset.
package gazetteer

import (
	"bytes"
	"cmp"
	_ "embed"
	"slices"
	"strings"
	"sync"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

//go:embed places.gob.zst
var embeddedDataset []byte

// Place is a named position.
type Place struct {
	Name string
	// Label is "Locality, City, State". A village has its district in place of the city.
	Label string
	Point geo.Point
	// IsCityFallback is true when the query names an unknown locality, and this is its city.
	IsCityFallback bool
}

// Gazetteer is read-only, and safe for concurrent use.
type Gazetteer struct {
	regions []dataset.Region
	// entries and prominentEntries, its towns and well-known localities, are in Skeleton order.
	entries          []dataset.Entry
	prominentEntries []dataset.Entry
	mappedByCell     map[cell][]*dataset.Entry
}

// Load returns the gazetteer of the process. The first call decodes the dataset.
func Load() (*Gazetteer, error) { return loadOnce() }

var loadOnce = sync.OnceValues(decodeGazetteer)

func decodeGazetteer() (*Gazetteer, error) {
	data, err := dataset.Read(bytes.NewReader(embeddedDataset))
	if err != nil {
		return nil, err
	}
	gazetteer := &Gazetteer{regions: data.Regions, entries: data.Entries, mappedByCell: map[cell][]*dataset.Entry{}}
	for index := range data.Entries {
		entry := &data.Entries[index]
		if isProminent(entry) {
			gazetteer.prominentEntries = append(gazetteer.prominentEntries, *entry)
		}
		if entry.IsMapped {
			key := findCell(entry.Position.Point())
			gazetteer.mappedByCell[key] = append(gazetteer.mappedByCell[key], entry)
		}
	}
	return gazetteer, nil
}

func isProminent(entry *dataset.Entry) bool {
	return entry.Importance >= dataset.MinProminentImportance
}

func (g *Gazetteer) toPlace(entry *dataset.Entry) Place {
	region := g.regions[entry.RegionIndex]
	parts := slices.Compact([]string{entry.Name, cmp.Or(region.City, region.District, region.State), region.State})
	return Place{Name: entry.Name, Label: strings.Join(parts, ", "), Point: entry.Position.Point()}
}
