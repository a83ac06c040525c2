package gazetteer

import (
	"math/bits"
	"slices"
	"strings"

	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/textinput"
)

const (
	// maxQueryWords fits a wordSet. A longer query keeps its last words, where an address has its locality and city.
	maxQueryWords  = 16
	maxPhraseWords = 5
	pinLength      = 6
	minPinPrefix   = 3
)

var (
	// landmarkWords start a part of an address that names something beside the place, not the place.
	landmarkWords = strings.Fields("near nr opp opposite behind beside next")
	// fillerWords need no match, but can be part of a name, as in "Mandi House".
	fillerWords = strings.Fields("india dist district taluka tal tehsil post po pin pincode flat plot house floor room no in at to")
	// genericWords occur in many names, and identify no place on their own.
	genericWords = strings.Fields(`road street lane cross main nagar colony layout sector phase stage block east west north
		south new old city town market station park garden society apartment apartments building tower village chowk gali bazar marg mall hotel`)
	directionInitials = map[string]string{"e": "east", "w": "west"}
)

// wordSet has one bit for each word of a query.
type wordSet uint16

// phrase is a run of words that could be one name.
type phrase struct {
	words      wordSet
	text       string
	key        string
	isLandmark bool
	// isLast is true when the phrase ends the query, where the user may still be typing.
	isLast bool
}

type query struct {
	// words holds those that a full match has to explain.
	words   wordSet
	phrases []phrase
}

type word struct {
	text       string
	partIndex  int
	isLandmark bool
}

func (s wordSet) contains(other wordSet) bool { return other&^s == 0 }
func (s wordSet) count() int                  { return bits.OnesCount16(uint16(s)) }
func (s wordSet) firstIndex() int             { return bits.TrailingZeros16(uint16(s)) }

// parseQuery lists every phrase of text, longest first. No phrase crosses a comma or a landmark word.
func parseQuery(text string) query {
	words := splitQuery(text)
	var parsed query
	for start, first := range words {
		if len(words) == 1 || !slices.Contains(fillerWords, first.text) {
			parsed.words |= 1 << start
		}
		var texts []string
		var covered wordSet
		for end := start; end < min(len(words), start+maxPhraseWords) && words[end].partIndex == first.partIndex; end++ {
			texts = append(texts, words[end].text)
			covered |= 1 << end
			if canBeName(texts, len(texts) == len(words)) {
				parsed.phrases = append(parsed.phrases, phrase{
					words: covered, text: strings.Join(texts, " "), key: placename.JoinKey(texts),
					isLandmark: first.isLandmark, isLast: end == len(words)-1,
				})
			}
		}
	}
	slices.SortStableFunc(parsed.phrases, func(a, b phrase) int { return b.words.count() - a.words.count() })
	return parsed
}

func splitQuery(text string) []word {
	var words []word
	partIndex := 0
	for part := range strings.SplitSeq(placename.Latinize(text), ",") {
		partIndex++
		isLandmark := false
		texts := placename.SplitWords(part)
		for index, text := range texts {
			if direction, isInitial := directionInitials[text]; isInitial && index > 0 && len(texts[index-1]) > 3 {
				text = direction // as in "Andheri (W)"
			}
			switch {
			case slices.Contains(landmarkWords, text):
				partIndex++
				isLandmark = true
			default:
				words = append(words, word{text: text, partIndex: partIndex, isLandmark: isLandmark})
			}
		}
	}
	return words[max(0, len(words)-maxQueryWords):]
}

// canBeName is false for a house number, a generic word or a filler word within a longer query.
func canBeName(texts []string, isWholeQuery bool) bool {
	joined := strings.Join(texts, "")
	if textinput.IsDigits(joined) {
		return len(joined) == pinLength || isWholeQuery && len(joined) >= minPinPrefix
	}
	return isWholeQuery || !slices.Contains(genericWords, joined) && !slices.Contains(fillerWords, joined)
}
