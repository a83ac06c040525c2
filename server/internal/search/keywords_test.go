package search

import "testing"

func TestKeywords(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertJob(f.insertCompany("D'Souza Café"))
	f.execute(`UPDATE jobs SET title = 'Mechanic/Rider (C++)', skills = '{delivery,"Kite Making"}' WHERE id = $1`, jobID)

	for name, test := range map[string]struct {
		query         string
		expectedCount int
	}{
		"blank query":                       {" ", 1},
		"title word in another case":        {"RIDER", 1},
		"company without its punctuation":   {"dsouza cafe", 1},
		"custom skill":                      {"kite", 1},
		"Hindi label of a skill":            {"डिलीवरी", 1},
		"words of different fields":         {"delivery cafe rider", 1},
		"prefix as the last word":           {"rider deli", 1},
		"prefix before the last word":       {"deli rider", 0},
		"one word that is absent":           {"rider tailor", 0},
		"plural":                            {"riders", 1},
		"stop words":                        {"delivery jobs near me", 1},
		"prefix that is also a stop word":   {"me", 1},
		"signs that are part of a word":     {"c++", 1},
		"other signs after the same letter": {"c#", 0},
		"symbols only":                      {"🙂?", 0},
		"NUL byte":                          {"rid\x00er", 1},
	} {
		t.Run(name, func(t *testing.T) { requireEqual(t, f.searchKothrud(test.query).TotalCount, test.expectedCount) })
	}
}
