package main

import (
	"slices"

	"aaspaas/internal/geo"
)

func groupBy[Item any, Key comparable](items []Item, getKey func(Item) Key) map[Key][]Item {
	groups := map[Key][]Item{}
	for _, item := range items {
		key := getKey(item)
		groups[key] = append(groups[key], item)
	}
	return groups
}

func findMedian[Item any](items []Item, getValue func(Item) float64) float64 {
	values := make([]float64, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	slices.Sort(values)
	return values[len(values)/2]
}

func findMedianPoint(points []geo.Point) geo.Point {
	return geo.Point{
		Lat: findMedian(points, func(point geo.Point) float64 { return point.Lat }),
		Lng: findMedian(points, func(point geo.Point) float64 { return point.Lng }),
	}
}

func clamp(value, lowest, highest float64) float64 { return max(lowest, min(highest, value)) }
