package main

import (
	"bytes"
	"encoding/binary"
	"math"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// writeShapefile writes one PolyLine record of two parts, without its last missingByteCount bytes.
func writeShapefile(t *testing.T, points orb.LineString, missingByteCount int) string {
	t.Helper()
	var record bytes.Buffer
	header := shapeHeader{ShapeType: 3, PartCount: 2, PointCount: uint32(len(points))}
	for _, value := range []any{header, []uint32{0, 2}, points} {
		if err := binary.Write(&record, binary.LittleEndian, value); err != nil {
			t.Fatal(err)
		}
	}
	content := binary.BigEndian.AppendUint32(make([]byte, fileHeaderSize+4), uint32(record.Len()/2))
	content = append(content, record.Bytes()[:record.Len()-missingByteCount]...)
	path := filepath.Join(t.TempDir(), "lines.shp")
	if err := os.WriteFile(path, content, 0o600); err != nil {
		t.Fatal(err)
	}
	return path
}

func TestReadShapefileSplitsRecordIntoParts(t *testing.T) {
	points := orb.LineString{{73, 18}, {74, 19}, {77, 28}, {78, 29}}

	parts, err := readShapefile(writeShapefile(t, points, 0))

	if diff := cmp.Diff([]orb.LineString{points[:2], points[2:]}, parts); err != nil || diff != "" {
		t.Errorf("err = %v; parts differ (-expected +actual):\n%s", err, diff)
	}
}

func TestReadShapefileRejectsTruncatedFile(t *testing.T) {
	if _, err := readShapefile(writeShapefile(t, make(orb.LineString, 4), 8)); err == nil {
		t.Error("err = nil; expected an error")
	}
}

func TestCutIntoCellsKeepsTheArea(t *testing.T) {
	triangle := orb.LineString{{100, 100}, {3 * cellSize, 500}, {cellSize, 2.5 * cellSize}, {100, 100}}

	pieces := cutIntoCells(triangle, world)

	area := 0.0
	for _, piece := range pieces {
		area += planar.Area(orb.Ring(piece))
	}
	if expected := planar.Area(orb.Ring(triangle)); len(pieces) < 2 || math.Abs(area-expected) > 1 {
		t.Errorf("%d pieces have area %f; expected several with area %f", len(pieces), area, expected)
	}
}
