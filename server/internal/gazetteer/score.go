package gazetteer

import (
	"slices"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

// A place scores about 1 for its name, and about 1 for each other phrase that names an area around it.
const (
	extraWordWeight  = 0.3  // for each word of a phrase after its first
	landmarkFactor   = 0.7  // for a name that follows "near"
	nearbyFactor     = 0.9  // at the centre of an area that is not the place's own city, district or state; half at its edge
	wholeQueryBonus  = 0.5  // when no word is left unexplained
	literalBonus     = 0.3  // when the name starts with the phrase, letter for letter, or is a former name of a city
	importanceWeight = 0.6  // at an importance of 100
	laterWordPenalty = 0.01 // an address starts with its smallest place
	otherCityPenalty = 1.0  // when the query names a city that the place is not in
	guessPenalty     = 2.5  // times the missing quality, when words are left unexplained
	biasWeight       = 0.45 // at the bias position; half of it at biasHalfKm
	biasHalfKm       = 40
)

const (
	// minCityImportance is that of a town of about 100,000 people.
	minCityImportance = 58
	minCityQuality    = 0.8
)

// scorer ranks the matches of one query.
type scorer struct {
	regions []dataset.Region
	words   wordSet
	bias    *geo.Point
	// areasByPhrase holds each phrase's matches that other places can lie in, best first. No list is empty.
	areasByPhrase [][]match
}

type result struct {
	entry           *dataset.Entry
	score           float64
	hasUnknownWords bool
}

func (m match) computeWeight() float64 {
	return m.quality * (1 + extraWordWeight*float64(m.phrase.words.count()-1))
}

func (m match) isCity() bool {
	return m.entry.Kind == dataset.Town && m.entry.Importance >= minCityImportance && m.quality >= minCityQuality
}

func (s *scorer) scoreMatch(candidate match) result {
	score, explained := s.scoreName(candidate), candidate.phrase.words
	namesOtherCity := false
	for _, areas := range s.areasByPhrase {
		if areas[0].phrase.words&explained != 0 {
			continue
		}
		if weight := s.weighBestArea(areas, candidate.entry); weight > 0 {
			score += weight
			explained |= areas[0].phrase.words
		} else if index := slices.IndexFunc(areas, match.isCity); index >= 0 && canContain(areas[index].entry, candidate.entry) {
			namesOtherCity = true
		}
	}
	if explained.contains(s.words) {
		return result{entry: candidate.entry, score: score + wholeQueryBonus}
	}
	if namesOtherCity && explained == candidate.phrase.words {
		score -= otherCityPenalty
	}
	return result{entry: candidate.entry, score: score - guessPenalty*(1-candidate.quality), hasUnknownWords: true}
}

// scoreName is the part of the score that the other phrases do not affect.
func (s *scorer) scoreName(candidate match) float64 {
	entry, phrase := candidate.entry, candidate.phrase
	score := candidate.computeWeight()
	if phrase.isLandmark {
		score *= landmarkFactor
	}
	score += importanceWeight*float64(entry.Importance)/100 - laterWordPenalty*float64(phrase.words.firstIndex())
	isLiteral := strings.EqualFold(entry.Name[:min(len(entry.Name), len(phrase.text))], phrase.text)
	if isLiteral || candidate.isCertain() && candidate.isCity() {
		score += literalBonus
	}
	if s.bias != nil {
		score += biasWeight / (1 + geo.MeasureKm(*s.bias, entry.Position.Point())/biasHalfKm)
	}
	return score
}

// weighBestArea returns the weight of the area that contains entry best, or 0.
func (s *scorer) weighBestArea(areas []match, entry *dataset.Entry) float64 {
	weight := 0.0
	for _, area := range areas {
		if canContain(area.entry, entry) {
			weight = max(weight, s.rateContainment(area.entry, entry)*area.computeWeight())
		}
	}
	return weight
}

// canContain is false when area is the smaller place.
func canContain(area, entry *dataset.Entry) bool {
	if area.Kind == dataset.Town && entry.Kind == dataset.Town {
		return area.Importance >= entry.Importance
	}
	return area.RadiusKm >= entry.RadiusKm
}

// rateContainment returns 1 when entry belongs to area, less when it is only close, and otherwise 0.
func (s *scorer) rateContainment(area, entry *dataset.Entry) float64 {
	region := &s.regions[entry.RegionIndex]
	isSameState := s.regions[area.RegionIndex].State == region.State
	switch {
	case area.Kind == dataset.State && isSameState,
		area.Kind == dataset.District && isSameState && area.Name == region.District,
		area.Kind == dataset.Town && isSameState && area.Name == region.City:
		return 1
	case area.Kind == dataset.State, area.Kind == dataset.District:
		return 0
	case area.Kind == dataset.Town && entry.Kind != dataset.Pin && strings.ContainsAny(entry.Key, "0123456789"):
		return 0 // Neighbouring cities repeat sector numbers.
	}
	share := geo.MeasureKm(area.Position.Point(), entry.Position.Point()) / float64(area.RadiusKm)
	if share > 1 {
		return 0
	}
	return nearbyFactor * (1 - share/2)
}
