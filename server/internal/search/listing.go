package search

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/store"
)

// Listing is what a card needs of a job.
type Listing struct {
	ID, CompanyID        uuid.UUID
	Title, LocationLabel string
	JobType              store.JobType
	SalaryMin, SalaryMax int
	MinExperience        int
	Point                geo.Point
	Skills, Perks        []string
	PublishedAt          time.Time
}

// listingFields holds the fields of a Listing that no scan reads.
type listingFields struct {
	salaryMin     int32
	locationLabel termID
	perkCount     uint8
}

// ListListings returns listings in the order of jobIDs. It omits a job that a search would no longer find.
func (v View) ListListings(jobIDs []uuid.UUID) []Listing {
	listings := make([]Listing, 0, len(jobIDs))
	v.read(func() {
		for _, id := range jobIDs {
			if source, index, found := v.jobs.find(id); found {
				listings = append(listings, v.buildListing(source, index))
			}
		}
	})
	return listings
}

func (c *content) buildListing(source *cell, index int32) Listing {
	job, who, fields := &source.entries[index], &source.identities[index], source.listingFields[index]
	texts := c.vocabulary.listTexts(source.getTermsAndPerks(int(index)))
	return Listing{
		ID:            who.id,
		CompanyID:     c.companies.rows[job.companyIndex].id,
		Title:         strings.Join(texts[job.skillCount:job.termCount], " "),
		LocationLabel: c.vocabulary.texts[fields.locationLabel],
		JobType:       jobTypes[job.jobTypeIndex],
		SalaryMin:     int(fields.salaryMin),
		SalaryMax:     int(job.salary),
		MinExperience: int(job.experienceYears),
		Point:         who.point,
		Skills:        texts[:job.skillCount],
		Perks:         texts[job.termCount:],
		PublishedAt:   time.UnixMicro(who.publishedAtMicros),
	}
}
