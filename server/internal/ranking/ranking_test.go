package ranking_test

import (
	"math"
	"testing"

	"aaspaas/internal/geo"
	"aaspaas/internal/ranking"
	"aaspaas/internal/testcases"
)

func TestComputeMatchPctMatchesTheSharedCases(t *testing.T) {
	type matchRow struct {
		Name              string `json:"name"`
		MatchedSkillCount int    `json:"matched_skill_count"`
		JobSkillCount     int    `json:"job_skill_count"`
		ExperienceYears   int    `json:"experience_years"`
		MinExperience     int    `json:"min_experience"`
		ExpectedSalary    int    `json:"expected_salary"`
		SalaryMax         int    `json:"salary_max"`
		ExpectedMatchPct  int    `json:"expected_match_pct"`
	}
	for _, row := range testcases.Load[matchRow](t, "ranking.json", "match") {
		t.Run(row.Name, func(t *testing.T) {
			matchPct := ranking.ComputeMatchPct(ranking.Fit{
				MatchedSkillCount: row.MatchedSkillCount, JobSkillCount: row.JobSkillCount,
				ExperienceYears: row.ExperienceYears, MinExperience: row.MinExperience,
				ExpectedSalary: row.ExpectedSalary, SalaryMax: row.SalaryMax,
			})

			if matchPct != row.ExpectedMatchPct {
				t.Errorf("match_pct = %d; expected %d", matchPct, row.ExpectedMatchPct)
			}
		})
	}
}

func TestComputeScoreMatchesTheSharedCases(t *testing.T) {
	type scoreRow struct {
		Name          string  `json:"name"`
		MatchPct      int     `json:"match_pct"`
		Ratings       []int   `json:"ratings_in_last_180_days"`
		DistanceKm    float64 `json:"distance_km"`
		RadiusKm      int     `json:"radius_km"`
		ExpectedScore float64 `json:"expected_score"`
	}
	for _, row := range testcases.Load[scoreRow](t, "ranking.json", "score") {
		t.Run(row.Name, func(t *testing.T) {
			feedback := ranking.Feedback{RatingCount: len(row.Ratings)}
			for _, rating := range row.Ratings {
				feedback.RatingSum += rating
			}

			score := ranking.ComputeScore(row.MatchPct, feedback, geo.RoundKm(row.DistanceKm), row.RadiusKm)

			if math.Abs(score-row.ExpectedScore) > 1e-5 {
				t.Errorf("score = %v; expected %v", score, row.ExpectedScore)
			}
		})
	}
}

func TestTiedScoresCompareEqual(t *testing.T) {
	nearer := ranking.ComputeScore(60, ranking.Feedback{}, 3, 10)
	farther := ranking.ComputeScore(64, ranking.Feedback{RatingSum: 21, RatingCount: 7}, 13, 10)

	if nearer != farther {
		t.Errorf("scores = %v and %v; expected them to be equal", nearer, farther)
	}
}
