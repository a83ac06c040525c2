// Package dataset is the file format that cmd/buildgazetteer writes and package gazetteer reads.
package dataset

import (
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"math"

	"github.com/klauspost/compress/zstd"

	"aaspaas/internal/geo"
)

// Kind is the type of place that an entry names.
type Kind uint8

// The kinds of entry.
const (
	Office   Kind = iota // a post office that is named for an institution or a building
	Village              // a village or lesser-known locality, known from its post office
	Locality             // a well-known part of a city
	Town                 // a town or city
	Pin                  // a PIN code, named for its best-known place
	District
	State
)

// MinProminentImportance is the lowest Importance of a town or well-known locality.
const MinProminentImportance = 30

const unitsPerDegree = 10_000

// Position is a point in units of 0.0001°, about 11 m.
type Position struct {
	Lat, Lng int32
}

// NewPosition rounds point.
func NewPosition(point geo.Point) Position {
	return Position{Lat: int32(math.Round(point.Lat * unitsPerDegree)), Lng: int32(math.Round(point.Lng * unitsPerDegree))}
}

// Point converts the position to degrees.
func (p Position) Point() geo.Point {
	return geo.Point{Lat: float64(p.Lat) / unitsPerDegree, Lng: float64(p.Lng) / unitsPerDegree}
}

// Region is what a place belongs to. City is empty outside cities.
type Region struct {
	City, District, State string
}

// Entry is one searchable name. A place has an entry for each of its names.
type Entry struct {
	Skeleton, Key string // of the searchable name; see package placename
	Name          string // the name shown, which differs from the searchable one for an alias
	Position      Position
	RegionIndex   uint16
	Kind          Kind
	Importance    uint8 // 0 to 100
	RadiusKm      uint8 // how far other places can be and still take this one as part of their address
	IsMapped      bool  // whether maps and reverse lookup use the entry; false for aliases
}

// Dataset holds entries in Skeleton order, so that loading needs no sort.
type Dataset struct {
	Regions []Region
	Entries []Entry
}

// Write encodes the dataset as zstd-compressed gob.
func (d *Dataset) Write(writer io.Writer) error {
	compressor, err := zstd.NewWriter(writer, zstd.WithEncoderLevel(zstd.SpeedBestCompression))
	if err != nil {
		return fmt.Errorf("create zstd writer: %w", err)
	}
	return errors.Join(gob.NewEncoder(compressor).Encode(d), compressor.Close())
}

// Read decodes what Write wrote.
func Read(reader io.Reader) (*Dataset, error) {
	decompressor, err := zstd.NewReader(reader)
	if err != nil {
		return nil, fmt.Errorf("create zstd reader: %w", err)
	}
	defer decompressor.Close()
	var dataset Dataset
	if err := gob.NewDecoder(decompressor).Decode(&dataset); err != nil {
		return nil, fmt.Errorf("decode gazetteer dataset: %w", err)
	}
	return &dataset, nil
}
