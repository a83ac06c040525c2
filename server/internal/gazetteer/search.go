package gazetteer

import (
	"cmp"
	"slices"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

const (
	// maxScoreGap drops results that explain clearly less of the query than the best one.
	maxScoreGap = 0.9
	// maxQualityGap keeps "Mysore Road" from standing in for "Mysore".
	maxQualityGap = 0.2
	// maxAreasPerPhrase bounds the work for a phrase that starts many names.
	maxAreasPerPhrase = 6
)

// Search returns up to limit places for a name, a PIN code or a full address, best first.
// Among similar matches, larger places and those near bias, which may be nil, come first.
func (g *Gazetteer) Search(text string, bias *geo.Point, limit int) []Place {
	query := parseQuery(text)
	matchesByPhrase := g.matchQuery(query)
	scorer := scorer{regions: g.regions, words: query.words, bias: bias}
	for _, matches := range matchesByPhrase {
		if len(matches) == 0 || matches[0].phrase.words.contains(query.words) {
			continue // A phrase that is the whole query leaves no name to look for within it.
		}
		if areas := selectAreas(matches); len(areas) > 0 {
			scorer.areasByPhrase = append(scorer.areasByPhrase, areas)
		}
	}
	slices.SortStableFunc(scorer.areasByPhrase, func(a, b []match) int { return cmp.Compare(b[0].computeWeight(), a[0].computeWeight()) })
	var results []result
	for _, matches := range matchesByPhrase {
		for _, candidate := range matches {
			if candidate.entry.Kind != dataset.State {
				results = append(results, scorer.scoreMatch(candidate))
			}
		}
	}
	return g.listBest(results, limit)
}

// selectAreas returns the closest and largest matches of one phrase that other places can lie in.
func selectAreas(matches []match) []match {
	var areas []match
	for _, candidate := range matches {
		if candidate.entry.RadiusKm > 0 {
			areas = append(areas, candidate)
		}
	}
	rate := func(area match) float64 {
		return area.quality + float64(area.entry.Importance)/200 + float64(area.entry.RadiusKm)/1000
	}
	slices.SortStableFunc(areas, func(a, b match) int { return cmp.Compare(rate(b), rate(a)) })
	areas = areas[:min(len(areas), maxAreasPerPhrase)]
	if len(areas) == 0 {
		return nil
	}
	minQuality := areas[0].quality - maxQualityGap
	return slices.DeleteFunc(areas, func(area match) bool { return area.quality < minQuality })
}

// listBest returns the best results, one for each label.
func (g *Gazetteer) listBest(results []result, limit int) []Place {
	if len(results) == 0 {
		return nil
	}
	compareResults := func(a, b result) int {
		if a.score != b.score {
			return cmp.Compare(b.score, a.score)
		}
		return cmp.Compare(a.entry.Key, b.entry.Key)
	}
	best := slices.MinFunc(results, compareResults)
	results = slices.DeleteFunc(results, func(other result) bool {
		return other.score < best.score-maxScoreGap || other.hasUnknownWords && !best.hasUnknownWords
	})
	slices.SortFunc(results, compareResults)

	var places []Place
	for _, candidate := range results {
		if len(places) == limit {
			break
		}
		place := g.toPlace(candidate.entry)
		isCity := candidate.entry.Kind == dataset.Town || candidate.entry.Kind == dataset.District
		place.IsCityFallback = isCity && candidate.hasUnknownWords
		if !slices.ContainsFunc(places, func(listed Place) bool { return listed.Label == place.Label }) {
			places = append(places, place)
		}
	}
	return places
}
