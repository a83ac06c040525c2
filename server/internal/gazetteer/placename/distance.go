package placename

// Edit costs. Spellings differ most in their vowels, and a different number is a different place.
const (
	weakEditCost      = 1
	consonantEditCost = 2
	digitEditCost     = 20
)

// MaxKeyLength bounds the keys that MeasureEdits compares. Bytes past it are ignored.
const MaxKeyLength = 48

// MeasureEdits returns the weighted edit distance from typed to key, and to the nearest prefix of key.
func MeasureEdits(typed, key string) (toKey, toPrefix int) {
	typed, key = typed[:min(len(typed), MaxKeyLength)], key[:min(len(key), MaxKeyLength)]
	var rows [3][MaxKeyLength + 1]int16
	older, previous, current := &rows[0], &rows[1], &rows[2]
	for column := range len(typed) {
		previous[column+1] = previous[column] + getEditCost(typed[column])
	}
	nearest := previous[len(typed)]
	for row := range len(key) {
		keyCost := getEditCost(key[row])
		current[0] = previous[0] + keyCost
		for column := range len(typed) {
			typedCost, replaced := getEditCost(typed[column]), previous[column]
			if typed[column] != key[row] {
				replaced += max(keyCost, typedCost)
			}
			cost := min(replaced, previous[column+1]+keyCost, current[column]+typedCost)
			if row > 0 && column > 0 && typed[column] == key[row-1] && typed[column-1] == key[row] {
				cost = min(cost, older[column-1]+min(keyCost, typedCost))
			}
			current[column+1] = cost
		}
		nearest = min(nearest, current[len(typed)])
		older, previous, current = previous, current, older
	}
	return int(previous[len(typed)]), int(nearest)
}

func getEditCost(letter byte) int16 {
	switch {
	case IsDigit(letter):
		return digitEditCost
	case isWeak(letter):
		return weakEditCost
	default:
		return consonantEditCost
	}
}
