package search

import (
	"context"
	"fmt"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/ranking"
)

// Sort names an order of jobs.
type Sort string

// The orders of jobs.
const (
	SortBest    Sort = "best"
	SortNearest Sort = "nearest"
	SortNewest  Sort = "newest"
)

// Seeker holds what the match formula needs of a profile.
type Seeker struct {
	Skills          []string
	ExperienceYears int
	ExpectedSalary  int
}

// JobQuery asks for one page of jobs.
type JobQuery struct {
	Filter JobFilter
	Seeker Seeker
	Sort   Sort
	Page   paging.Request
}

// SearchJobs returns a page in the exact order over all jobs that pass the filter.
func (i *Index) SearchJobs(ctx context.Context, query JobQuery) (Page, error) {
	// The radius is part of the score, so a cursor is valid only for the radius that issued it.
	cursors := pager{secret: i.cursorKey, orderName: fmt.Sprint(query.Sort, query.Filter.Circle.RadiusKm)}
	top, err := cursors.startPage(query.Page)
	if err != nil {
		return Page{}, err
	}
	totalCount := 0
	err = i.read(ctx, func(current *content) {
		skills := current.vocabulary.findSkills(query.Seeker.Skills)
		for near, hits := range current.scanJobs(query.Filter) {
			totalCount += len(hits)
			switch query.Sort {
			case SortBest:
				offerBest(top, near, hits, &query, skills, current.companies.rows)
			case SortNearest:
				offerNearest(top, near, hits)
			case SortNewest:
				offerNewest(top, near, hits)
			}
		}
	})
	return cursors.finishPage(top, totalCount), err
}

func offerBest(top *topKeys, near nearCell, hits []hit, query *JobQuery, skills skillFilter, companies []company) {
	radiusKm := query.Filter.Circle.RadiusKm
	for _, each := range hits {
		job := &near.entries[each.index]
		feedback := companies[job.companyIndex].feedback
		fit := ranking.Fit{
			JobSkillCount: int(job.skillCount), MinExperience: int(job.experienceYears), SalaryMax: int(job.salary),
			ExperienceYears: query.Seeker.ExperienceYears, ExpectedSalary: query.Seeker.ExpectedSalary,
		}
		// The same formulas with optimistic inputs rule out most jobs.
		fit.MatchedSkillCount = fit.JobSkillCount - job.skillSignature.countAbsentFrom(skills.signature)
		if !top.canAdmit(ranking.ComputeScore(ranking.ComputeMatchPct(fit), feedback, near.minDistance, radiusKm), near.minDistance) {
			continue
		}
		fit.MatchedSkillCount = skills.count(near.getSkills(job))
		distance := geo.ChordToDistance(each.squaredChord)
		score := ranking.ComputeScore(ranking.ComputeMatchPct(fit), feedback, distance, radiusKm)
		top.offer(sortKey{Score: score, Distance: distance, ID: near.identities[each.index].id})
	}
}

func offerNearest(top *topKeys, near nearCell, hits []hit) {
	if !top.canAdmit(0, near.minDistance) {
		return
	}
	for _, each := range hits {
		top.offer(sortKey{Distance: geo.ChordToDistance(each.squaredChord), ID: near.identities[each.index].id})
	}
}

func offerNewest(top *topKeys, near nearCell, hits []hit) {
	for _, each := range hits {
		job := &near.identities[each.index]
		// A float64 holds Unix microseconds exactly until the year 2255.
		if score := float64(job.publishedAtMicros); top.canAdmit(score, 0) {
			top.offer(sortKey{Score: score, ID: job.id})
		}
	}
}
