package search

import (
	"sort"

	"aaspaas/internal/ranking"
)

const maxMatchPct = 100

var bestFeedback = ranking.Feedback{RatingSum: 5 * ranking.MinFeedbackCount, RatingCount: ranking.MinFeedbackCount}

// matchBounds[skillCount][absentCount] is the highest match of a job when the seeker lacks absentCount of its skills.
var matchBounds = func() (bounds [maxTermCount + 1][signatureBitCount + 1]uint8) {
	for skillCount := 1; skillCount <= maxTermCount; skillCount++ {
		for absentCount := range min(skillCount, signatureBitCount) + 1 {
			fit := ranking.Fit{MatchedSkillCount: skillCount - absentCount, JobSkillCount: skillCount}
			bounds[skillCount][absentCount] = uint8(ranking.ComputeMatchPct(fit))
		}
	}
	return bounds
}()

// scorer ranks jobs for one seeker.
type scorer struct {
	seeker   Seeker
	skills   skillFilter
	radiusKm int
	feedback []ranking.Feedback
}

func newScorer(source *content, query JobQuery) *scorer {
	return &scorer{
		seeker: query.Seeker, skills: source.vocabulary.findSkills(query.Seeker.Skills),
		radiusKm: query.Filter.Circle.RadiusKm, feedback: source.companies.feedback,
	}
}

// offerBest rules out most jobs by calling the formulas with optimistic inputs, and scores the rest.
func (s *scorer) offerBest(top *topKeys, near nearCell, hits []int) {
	canAdmit := func(matchPct int, feedback ranking.Feedback) bool {
		return top.canAdmit(ranking.ComputeScore(matchPct, feedback, near.minDistance, s.radiusKm), near.minDistance)
	}
	minMatchPct := sort.Search(maxMatchPct+1, func(matchPct int) bool { return canAdmit(matchPct, bestFeedback) })
	if minMatchPct > maxMatchPct {
		return
	}
	entries, seekerSignature := near.entries, s.skills.signature
	hits = keepHits(hits, func(index int) bool {
		job := &entries[index]
		return int(matchBounds[job.skillCount][job.skillSignature.countAbsentFrom(seekerSignature)]) >= minMatchPct
	})
	for _, index := range hits {
		job := &entries[index]
		matchPct := ranking.ComputeMatchPct(ranking.Fit{
			MatchedSkillCount: s.skills.count(near.getSkills(job)), JobSkillCount: int(job.skillCount),
			ExperienceYears: s.seeker.ExperienceYears, MinExperience: int(job.experienceYears),
			ExpectedSalary: s.seeker.ExpectedSalary, SalaryMax: int(job.salary),
		})
		if matchPct < minMatchPct || !canAdmit(matchPct, s.feedback[job.companyIndex]) {
			continue
		}
		distance := near.measureDistance(index)
		score := ranking.ComputeScore(matchPct, s.feedback[job.companyIndex], distance, s.radiusKm)
		top.offer(sortKey{Score: score, Distance: distance, ID: near.identities[index].id})
	}
}
