// Package ranking holds the match and rank formulas. They use integers, so that
// halves round up and equal scores compare equal.
package ranking

import (
	"time"

	"aaspaas/internal/geo"
)

// A company's ratings count for FeedbackWindow, and only when there are MinFeedbackCount of them.
const (
	FeedbackWindow   = 180 * 24 * time.Hour
	MinFeedbackCount = 5
)

const neutralRating = 3

// Fit holds what the match formula compares. JobSkillCount must be positive.
type Fit struct {
	MatchedSkillCount, JobSkillCount int
	ExperienceYears, MinExperience   int
	ExpectedSalary, SalaryMax        int
}

// MeetsExperience reports whether the seeker has the minimum experience.
func (f Fit) MeetsExperience() bool { return f.ExperienceYears >= f.MinExperience }

// MeetsSalary reports whether the job can pay the expected salary.
func (f Fit) MeetsSalary() bool { return f.ExpectedSalary <= f.SalaryMax }

// ComputeMatchPct returns 60 × skill share + 25 × experience fit + 15 × salary fit, rounded half up.
func ComputeMatchPct(fit Fit) int {
	years, requiredYears := fit.ExperienceYears, fit.MinExperience
	if fit.MeetsExperience() {
		years, requiredYears = 1, 1
	}
	numerator := 60*fit.MatchedSkillCount*requiredYears + 25*years*fit.JobSkillCount
	denominator := fit.JobSkillCount * requiredYears
	matchPct := (2*numerator + denominator) / (2 * denominator)
	if fit.MeetsSalary() {
		matchPct += 15
	}
	return matchPct
}

// Feedback sums the ratings of one company inside FeedbackWindow.
type Feedback struct {
	RatingSum, RatingCount int
}

// Mean returns the mean rating, or nil below MinFeedbackCount.
func (f Feedback) Mean() *float64 {
	if f.RatingCount < MinFeedbackCount {
		return nil
	}
	return new(float64(f.RatingSum) / float64(f.RatingCount))
}

// ComputeScore returns 0.5 × match + 0.3 × (20 × mean rating) + 0.2 × (1 − distance ÷ radius) × 100.
// It divides two exact integers once, so scores that are equal as fractions are equal as floats.
func ComputeScore(matchPct int, feedback Feedback, distance geo.Distance, radiusKm int) float64 {
	match, rating, proximity, denominator := computeTerms(matchPct, feedback, distance, radiusKm)
	return float64(match+rating+proximity) / float64(denominator)
}

// Points is a score split into its terms, of at most 50, 30 and 20.
type Points struct {
	Match, Feedback, Distance float64
}

// ExplainScore returns the terms of ComputeScore. A job beyond the radius gets no distance points.
func ExplainScore(matchPct int, feedback Feedback, distance geo.Distance, radiusKm int) Points {
	match, rating, proximity, denominator := computeTerms(matchPct, feedback, distance, radiusKm)
	return Points{
		Match:    float64(match) / float64(denominator),
		Feedback: float64(rating) / float64(denominator),
		Distance: float64(max(proximity, 0)) / float64(denominator),
	}
}

// computeTerms returns the numerators of the three terms and their common denominator.
func computeTerms(matchPct int, feedback Feedback, distance geo.Distance, radiusKm int) (match, rating, proximity, denominator int) {
	if feedback.RatingCount < MinFeedbackCount {
		feedback = Feedback{RatingSum: neutralRating, RatingCount: 1}
	}
	match = matchPct * radiusKm * feedback.RatingCount
	rating = 12 * feedback.RatingSum * radiusKm
	proximity = 4 * (10*radiusKm - int(distance)) * feedback.RatingCount
	return match, rating, proximity, 2 * radiusKm * feedback.RatingCount
}
