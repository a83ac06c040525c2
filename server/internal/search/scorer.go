package search

import (
	"aaspaas/internal/geo"
	"aaspaas/internal/ranking"
)

const maxMatchPct = 100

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
	seeker    Seeker
	skills    skillFilter
	radiusKm  int
	companies *companyTable
	// minMatchPcts holds, for each grade of company, the least match with which a job could still enter the page.
	minMatchPcts [maxGrade + 1]int
}

// raiseMinMatchPcts calls the score formula with optimistic inputs.
// The minimums never fall, because cells arrive nearest first and the page only improves.
func (s *scorer) raiseMinMatchPcts(top *topKeys, minDistance geo.Distance) {
	for index := range s.minMatchPcts {
		matchPct, feedback := &s.minMatchPcts[index], grade(index).getBestFeedback()
		for *matchPct <= maxMatchPct && !top.canAdmit(ranking.ComputeScore(*matchPct, feedback, minDistance, s.radiusKm), minDistance) {
			*matchPct++
		}
	}
}

// offerBest rules out most jobs by their signature and grade, and scores the rest.
func (s *scorer) offerBest(top *topKeys, near nearCell, hits []int) {
	s.raiseMinMatchPcts(top, near.minDistance)
	if s.minMatchPcts[maxGrade] > maxMatchPct {
		return
	}
	entries, grades, seekerSignature := near.entries, s.companies.grades, s.skills.signature
	hits = keepHits(hits, func(index int) bool {
		job := &entries[index]
		return int(matchBounds[job.skillCount][job.skillSignature.countAbsentFrom(seekerSignature)]) >= s.minMatchPcts[grades[job.companyIndex]]
	})
	for _, index := range hits {
		s.offerJob(top, near, index)
	}
}

// offerJob tightens the bound with what the scan has already loaded, because reading the skills,
// the feedback and the id of a job costs a cache miss each.
func (s *scorer) offerJob(top *topKeys, near nearCell, index int) {
	job := &near.entries[index]
	companyGrade := s.companies.grades[job.companyIndex]
	fit := ranking.Fit{
		MatchedSkillCount: int(job.skillCount) - job.skillSignature.countAbsentFrom(s.skills.signature), JobSkillCount: int(job.skillCount),
		ExperienceYears: s.seeker.ExperienceYears, MinExperience: int(job.experienceYears),
		ExpectedSalary: s.seeker.ExpectedSalary, SalaryMax: int(job.salary),
	}
	maxMatch := ranking.ComputeMatchPct(fit)
	if maxMatch < s.minMatchPcts[companyGrade] {
		return
	}
	distance := near.measureDistance(index)
	if !top.canAdmit(ranking.ComputeScore(maxMatch, companyGrade.getBestFeedback(), distance, s.radiusKm), distance) {
		return
	}
	fit.MatchedSkillCount = s.skills.count(near.getSkills(job))
	score := ranking.ComputeScore(ranking.ComputeMatchPct(fit), s.companies.rows[job.companyIndex].Feedback, distance, s.radiusKm)
	if top.canAdmit(score, distance) {
		top.offer(sortKey{Score: score, Distance: distance, ID: near.identities[index].id})
	}
}
