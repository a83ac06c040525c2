package job

import (
	"cmp"
	"time"

	"aaspaas/internal/apperr"
	"aaspaas/internal/company"
	"aaspaas/internal/geo"
	"aaspaas/internal/patch"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// Changes are the fields of a job as a recruiter typed them. A nil field keeps its value.
type Changes struct {
	Title, Description      *string
	Skills, Perks           *[]string
	MinExperience, Openings *int
	SalaryMin, SalaryMax    *int
	JobType                 *store.JobType
	Lat, Lng                *float64
	LocationLabel           *string
	Status                  *store.JobStatus
}

func newDraft(owner company.Company) store.Job {
	return store.Job{
		Status: store.JobStatusDraft, JobType: store.JobTypeFullTime, Openings: 1,
		Lat: owner.OfficeLat, Lng: owner.OfficeLng, LocationLabel: owner.OfficeLabel,
		Skills: []string{}, Perks: []string{},
	}
}

// applyChanges returns job with changes cleaned and applied, or the first rule that the result breaks.
func (s *Service) applyChanges(job store.Job, owner company.Company, changes Changes, now time.Time) (store.Job, error) {
	previousStatus := job.Status
	patch.Assign(&job.Status, changes.Status)
	if err := checkStatusChange(previousStatus, job.Status); err != nil {
		return store.Job{}, err
	}
	if previousStatus == store.JobStatusDraft && job.Status == store.JobStatusOpen {
		if owner.Status == store.CompanyStatusSuspended {
			return store.Job{}, company.ErrSuspended
		}
		job.PublishedAt = &now
	}
	applyContent(&job, changes)
	if err := s.applyLocation(&job, owner, changes); err != nil {
		return store.Job{}, err
	}
	return job, checkContent(job)
}

func checkStatusChange(from, to store.JobStatus) error {
	switch {
	case from == store.JobStatusClosed:
		return apperr.Conflict("job_not_editable")
	case from == store.JobStatusOpen && to == store.JobStatusDraft:
		return apperr.Conflict("job_already_published")
	case from == store.JobStatusDraft && to == store.JobStatusClosed:
		return apperr.Conflict("job_not_published")
	}
	return nil
}

func applyContent(job *store.Job, changes Changes) {
	if changes.Title != nil {
		job.Title = textinput.CleanLine(*changes.Title)
	}
	if changes.Description != nil {
		job.Description = textinput.CleanParagraphs(*changes.Description)
	}
	if changes.Skills != nil {
		job.Skills = skill.Normalize(*changes.Skills)
	}
	if changes.Perks != nil {
		job.Perks = normalizePerks(*changes.Perks)
	}
	patch.Assign(&job.MinExperience, changes.MinExperience)
	patch.Assign(&job.Openings, changes.Openings)
	patch.Assign(&job.JobType, changes.JobType)
	patch.Assign(&job.SalaryMin, changes.SalaryMin)
	patch.Assign(&job.SalaryMax, changes.SalaryMax)
	// One figure alone is a fixed salary.
	job.SalaryMin, job.SalaryMax = cmp.Or(job.SalaryMin, job.SalaryMax), cmp.Or(job.SalaryMax, job.SalaryMin)
}

// applyLocation labels a position that came without a label.
func (s *Service) applyLocation(job *store.Job, owner company.Company, changes Changes) error {
	pin, err := geo.NewOptionalPoint(changes.Lat, changes.Lng, "lat")
	if err != nil {
		return err
	}
	if pin != nil && *pin != (geo.Point{Lat: job.Lat, Lng: job.Lng}) {
		job.Lat, job.Lng, job.LocationLabel = pin.Lat, pin.Lng, ""
	}
	if changes.LocationLabel != nil {
		job.LocationLabel = cmp.Or(textinput.CleanLine(*changes.LocationLabel), job.LocationLabel)
	}
	if job.LocationLabel != "" {
		return nil
	}
	if job.Lat == owner.OfficeLat && job.Lng == owner.OfficeLng {
		job.LocationLabel = owner.OfficeLabel
	} else {
		job.LocationLabel = s.Gazetteer.Reverse(geo.Point{Lat: job.Lat, Lng: job.Lng}).Label
	}
	return nil
}

func checkContent(job store.Job) error {
	switch {
	case job.Title == "":
		return apperr.Required("title")
	case job.SalaryMin > job.SalaryMax:
		return apperr.Invalid("salary_range", "salary_min")
	case job.Status == store.JobStatusDraft:
		return nil
	case job.Description == "":
		return apperr.Required("description")
	case len(job.Skills) == 0:
		return apperr.Invalid("job_needs_skill", "skills")
	case job.SalaryMax == 0:
		return apperr.Invalid("job_needs_salary", "salary_min")
	}
	return nil
}
