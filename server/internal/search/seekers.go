package search

import (
	"context"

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
func (i *Index) SearchSeekers(ctx context.Context, query SeekerQuery) (Page, error) {
	cursors := pager{secret: i.cursorKey, orderName: "talent"}
	top, err := cursors.startPage(query.Page)
	if err != nil {
		return Page{}, err
	}
	totalCount := 0
	err = i.read(ctx, func(current *content) {
		current.scanSeekers(query.Circle, query.Requirements.Skills, func(near nearCell, each hit, matchedSkillCount int) {
			totalCount++
			seeker := &near.entries[each.index]
			score := float64(query.Requirements.ComputeMatchPct(matchedSkillCount, int(seeker.experienceYears), int(seeker.salary)))
			if top.canAdmit(score, near.minDistance) {
				top.offer(sortKey{Score: score, Distance: geo.ChordToDistance(each.squaredChord), ID: near.identities[each.index].id})
			}
		})
	})
	return cursors.finishPage(top, totalCount), err
}

// CountSeekers returns how many seekers in circle have one of skills.
func (i *Index) CountSeekers(ctx context.Context, circle geo.Circle, skills []string) (int, error) {
	count := 0
	err := i.read(ctx, func(current *content) {
		current.scanSeekers(circle, skills, func(nearCell, hit, int) { count++ })
	})
	return count, err
}

func (c *content) scanSeekers(circle geo.Circle, skillNames []string, visit func(near nearCell, each hit, matchedSkillCount int)) {
	centre, chordLimit, skills := circle.Centre.Vector(), geo.FindChordLimit(circle.RadiusKm), c.vocabulary.findSkills(skillNames)
	for _, near := range c.seekers.listCells(circle) {
		for index := range near.entries {
			seeker := &near.entries[index]
			squaredChord := centre.SquaredChord(seeker.vector)
			if squaredChord >= chordLimit || seeker.skillSignature&skills.signature == 0 {
				continue
			}
			if matchedSkillCount := skills.count(near.getSkills(seeker)); matchedSkillCount > 0 {
				visit(near, hit{index: index, squaredChord: squaredChord}, matchedSkillCount)
			}
		}
	}
}
