package search

import (
	"iter"
	"slices"
	"sort"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/ranking"
)

// Requirements are what a seeker is matched against. Skills must be distinct and not empty.
type Requirements struct {
	Skills        []string
	MinExperience int
	SalaryMax     int
}

// ComputeMatchPct returns the match of a seeker who has matchedSkillCount of the skills.
func (r *Requirements) ComputeMatchPct(matchedSkillCount, experienceYears, expectedSalary int) int {
	return ranking.ComputeMatchPct(ranking.Fit{
		MatchedSkillCount: matchedSkillCount, JobSkillCount: len(r.Skills),
		ExperienceYears: experienceYears, MinExperience: r.MinExperience,
		ExpectedSalary: expectedSalary, SalaryMax: r.SalaryMax,
	})
}

// SeekerQuery asks for one page of discoverable seekers.
type SeekerQuery struct {
	Circle       geo.Circle
	Requirements Requirements
	Page         paging.Request
}

// SearchSeekers returns the seekers in the circle who have one of the skills, by match, then distance, then id.
func (v View) SearchSeekers(query SeekerQuery) (Page, error) {
	cursors := pager{secret: v.cursorKey, orderName: "talent"}
	top, err := cursors.startPage(query.Page)
	if err != nil {
		return Page{}, err
	}
	var totalCount int
	v.read(func() { totalCount = v.collectSeekers(query, top) })
	return cursors.finishPage(top, totalCount), nil
}

// collectSeekers offers the seekers that query selects to top, and returns their count.
func (c *content) collectSeekers(query SeekerQuery, top *topKeys) int {
	skills := c.vocabulary.findSkills(query.Requirements.Skills)
	return collectInParallel(c.seekers.listCells(query.Circle), top, func(cells iter.Seq[nearCell], top *topKeys) (totalCount int) {
		for near, hits := range scanCells(cells, query.Circle.RadiusKm, skills.keepSeekers) {
			totalCount += len(hits)
			query.Requirements.offerSeekers(top, near, hits, skills)
		}
		return totalCount
	})
}

// offerSeekers rules out the seekers whose signature lacks too many skills, and scores the rest.
func (r *Requirements) offerSeekers(top *topKeys, near nearCell, hits []int, skills skillFilter) {
	entries, skillCount := near.entries, len(r.Skills)
	minMatchedCount := sort.Search(skillCount+1, func(matchedCount int) bool {
		return top.canAdmit(float64(r.ComputeMatchPct(matchedCount, r.MinExperience, r.SalaryMax)), near.minDistance)
	})
	hits = keepHits(hits, func(index int) bool {
		return skillCount-skills.signature.countAbsentFrom(entries[index].skillSignature) >= minMatchedCount
	})
	for _, index := range hits {
		seeker := &entries[index]
		score := float64(r.ComputeMatchPct(skills.count(near.getSkills(seeker)), int(seeker.experienceYears), int(seeker.salary)))
		if top.canAdmit(score, near.minDistance) {
			top.offer(sortKey{Score: score, Distance: near.measureDistance(index), ID: near.identities[index].id})
		}
	}
}

// CountSeekers returns how many seekers in circle have one of skills.
func (v View) CountSeekers(circle geo.Circle, skills []string) (count int) {
	v.read(func() {
		for _, hits := range scanCells(slices.Values(v.seekers.listCells(circle)), circle.RadiusKm, v.vocabulary.findSkills(skills).keepSeekers) {
			count += len(hits)
		}
	})
	return count
}

// keepSeekers keeps the seekers who have one of the skills.
func (s skillFilter) keepSeekers(source *cell, hits []int) []int {
	entries := source.entries
	hits = keepHits(hits, func(index int) bool { return entries[index].skillSignature&s.signature != 0 })
	return keepHits(hits, func(index int) bool { return s.count(source.getSkills(&entries[index])) > 0 })
}
