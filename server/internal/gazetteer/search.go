package gazetteer

import (
	"cmp"
	"slices"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

// A place scores about 1 for its name, and about 1 for each other phrase that names an area around it.
const (
	extraWordWeight  = 0.3  // for each word of a phrase after its first
	landmarkFactor   = 0.7  // for a name that follows "near"
	nearbyFactor     = 0.8  // for an area that is close, but is not the place's own city, district or state
	wholeQueryBonus  = 0.5  // when no word is left unexplained
	exactNameBonus   = 0.1  // when the name is typed letter for letter
	importanceWeight = 0.6  // at an importance of 100
	laterWordPenalty = 0.01 // an address starts with its smallest place
	otherCityPenalty = 1.0  // when the query names a city that the place is not in
	biasWeight       = 0.45 // at the bias position; half of it at biasHalfKm
	biasHalfKm       = 40
	// maxScoreGap drops results that explain clearly less of the query than the best one.
	maxScoreGap = 0.9
)

const (
	// minCityImportance is that of a town of about 100,000 people.
	minCityImportance = 58
	minCityQuality    = 0.8
	// maxAreasPerPhrase bounds the work for a phrase that starts many names.
	maxAreasPerPhrase = 6
)

type result struct {
	entry           *dataset.Entry
	score           float64
	hasUnknownWords bool
}

// Search returns up to limit places for a name, a PIN code or a full address, best first.
// Among similar matches, larger places and those near bias, which may be nil, come first.
func (g *Gazetteer) Search(text string, bias *geo.Point, limit int) []Place {
	query := parseQuery(text)
	var matches, areas []match
	for index := range query.phrases {
		phraseMatches := g.findMatches(&query.phrases[index])
		matches = append(matches, phraseMatches...)
		if query.phrases[index].words != query.words {
			areas = append(areas, selectAreas(phraseMatches)...)
		}
	}
	slices.SortStableFunc(areas, func(a, b match) int { return cmp.Compare(b.computeWeight(), a.computeWeight()) })

	results := make([]result, 0, len(matches))
	for _, candidate := range matches {
		if candidate.entry.Kind != dataset.State {
			results = append(results, g.scoreMatch(candidate, areas, query.words, bias))
		}
	}
	return g.listBest(results, limit)
}

// selectAreas returns the best matches of one phrase that other places can lie in.
func selectAreas(matches []match) []match {
	var areas []match
	for _, candidate := range matches {
		if candidate.entry.RadiusKm > 0 {
			areas = append(areas, candidate)
		}
	}
	rate := func(area match) float64 { return area.quality + float64(area.entry.Importance)/200 }
	slices.SortStableFunc(areas, func(a, b match) int { return cmp.Compare(rate(b), rate(a)) })
	return areas[:min(len(areas), maxAreasPerPhrase)]
}

func (m match) computeWeight() float64 {
	return m.quality * (1 + extraWordWeight*float64(m.phrase.words.count()-1))
}

func (g *Gazetteer) scoreMatch(candidate match, areas []match, allWords wordSet, bias *geo.Point) result {
	entry, explained := candidate.entry, candidate.phrase.words
	score := candidate.computeWeight()
	if candidate.phrase.isLandmark {
		score *= landmarkFactor
	}
	score += importanceWeight*float64(entry.Importance)/100 - laterWordPenalty*float64(explained.firstIndex())
	if strings.EqualFold(entry.Name, candidate.phrase.text) {
		score += exactNameBonus
	}
	if bias != nil {
		score += biasWeight / (1 + geo.MeasureKm(*bias, entry.Position.Point())/biasHalfKm)
	}

	var cityWords wordSet
	for _, area := range areas {
		if area.phrase.words&explained != 0 || area.entry.RadiusKm < entry.RadiusKm {
			continue
		}
		if factor := g.rateContainment(area.entry, entry); factor > 0 {
			score += factor * area.computeWeight()
			explained |= area.phrase.words
		} else if area.entry.Kind == dataset.Town && area.entry.Importance >= minCityImportance && area.quality >= minCityQuality {
			cityWords |= area.phrase.words
		}
	}
	if explained == allWords {
		score += wholeQueryBonus
	} else if cityWords&^explained != 0 && explained == candidate.phrase.words {
		score -= otherCityPenalty
	}
	return result{entry: entry, score: score, hasUnknownWords: explained != allWords}
}

// rateContainment returns 1 when entry belongs to area, nearbyFactor when it is only close, and otherwise 0.
func (g *Gazetteer) rateContainment(area, entry *dataset.Entry) float64 {
	areaRegion, region := &g.regions[area.RegionIndex], &g.regions[entry.RegionIndex]
	isSameState := areaRegion.State == region.State
	switch {
	case area.Kind == dataset.State && isSameState,
		area.Kind == dataset.District && isSameState && area.Name == region.District,
		area.Kind == dataset.Town && isSameState && area.Name == region.City:
		return 1
	case area.Kind == dataset.State, area.Kind == dataset.District:
		return 0
	case geo.MeasureKm(area.Position.Point(), entry.Position.Point()) <= float64(area.RadiusKm):
		return nearbyFactor
	default:
		return 0
	}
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
	minScore := slices.MinFunc(results, compareResults).score - maxScoreGap
	results = slices.DeleteFunc(results, func(candidate result) bool { return candidate.score < minScore })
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
