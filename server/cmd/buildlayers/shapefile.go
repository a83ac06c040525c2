package main

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"os"

	"github.com/paulmach/orb"
)

const (
	fileHeaderSize   = 100
	recordHeaderSize = 8
	nullShapeSize    = 4
)

// shapeHeader starts a PolyLine or Polygon record. The part offsets and the points follow it.
type shapeHeader struct {
	ShapeType             int32
	Box                   [4]float64
	PartCount, PointCount uint32
}

// readShapefile returns every line or ring of a PolyLine or Polygon .shp file, in degrees.
func readShapefile(path string) ([]orb.LineString, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var parts []orb.LineString
	for offset := fileHeaderSize; offset+recordHeaderSize <= len(content); {
		recordSize := 2 * int(binary.BigEndian.Uint32(content[offset+4:]))
		offset += recordHeaderSize
		if recordSize > nullShapeSize {
			recordParts, err := readParts(bytes.NewReader(content[offset:]))
			if err != nil {
				return nil, fmt.Errorf("read the record at offset %d of %s: %w", offset, path, err)
			}
			parts = append(parts, recordParts...)
		}
		offset += recordSize
	}
	return parts, nil
}

func readParts(record *bytes.Reader) ([]orb.LineString, error) {
	var header shapeHeader
	if err := binary.Read(record, binary.LittleEndian, &header); err != nil {
		return nil, err
	}
	offsets := make([]uint32, header.PartCount)
	if err := binary.Read(record, binary.LittleEndian, offsets); err != nil {
		return nil, err
	}
	points := make(orb.LineString, header.PointCount)
	if err := binary.Read(record, binary.LittleEndian, points); err != nil {
		return nil, err
	}
	offsets = append(offsets, header.PointCount)
	parts := make([]orb.LineString, header.PartCount)
	for index := range parts {
		parts[index] = points[offsets[index]:offsets[index+1]]
	}
	return parts, nil
}
