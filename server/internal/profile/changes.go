package profile

import (
	"net/mail"
	"slices"
	"strings"

	"aaspaas/internal/apperr"
	"aaspaas/internal/geo"
	"aaspaas/internal/i18n"
	"aaspaas/internal/patch"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// Changes holds new values as the user typed them. A nil field is left as it is.
// An empty Email and a CurrentCommuteMinutes of 0 clear those fields.
type Changes struct {
	Name                  *string
	Email                 *string
	Skills                *[]string
	ExperienceYears       *int
	ExpectedSalary        *int
	JobTypes              *[]string
	HomeLat, HomeLng      *float64
	HomeLabel             *string
	RadiusKm              *int
	Discoverable          *bool
	TravelMode            *store.TravelMode
	CurrentCommuteMinutes *int
}

func (c Changes) applyTo(profile *Profile) (err error) {
	patch.Assign(&profile.ExperienceYears, c.ExperienceYears)
	patch.Assign(&profile.ExpectedSalary, c.ExpectedSalary)
	patch.Assign(&profile.RadiusKm, c.RadiusKm)
	patch.Assign(&profile.Discoverable, c.Discoverable)
	patch.Assign(&profile.TravelMode, c.TravelMode)
	if c.JobTypes != nil {
		profile.JobTypes = slices.Clone(*c.JobTypes)
		slices.Sort(profile.JobTypes)
		profile.JobTypes = slices.Compact(profile.JobTypes)
	}
	if c.CurrentCommuteMinutes != nil {
		profile.CurrentCommuteMinutes = c.CurrentCommuteMinutes
		if *c.CurrentCommuteMinutes == 0 {
			profile.CurrentCommuteMinutes = nil
		}
	}
	if c.Name != nil {
		if profile.Name, err = textinput.ParseRequiredLine(*c.Name, "name"); err != nil {
			return err
		}
	}
	if c.Email != nil {
		if profile.Email, err = parseEmail(*c.Email); err != nil {
			return err
		}
	}
	if c.Skills != nil {
		if profile.Skills = skill.Normalize(*c.Skills); len(profile.Skills) == 0 {
			return apperr.InvalidValue("too_few_items", "skills", i18n.Params{"Min": 1})
		}
	}
	return c.applyHome(profile)
}

func (c Changes) applyHome(profile *Profile) error {
	home, err := geo.NewOptionalPoint(c.HomeLat, c.HomeLng, "home_lat")
	if err != nil {
		return err
	}
	if home != nil {
		profile.HomeLat, profile.HomeLng, profile.HomeLabel = &home.Lat, &home.Lng, nil
	}
	if c.HomeLabel != nil && profile.Home() != nil {
		profile.HomeLabel = textinput.NilIfEmpty(textinput.CleanLine(*c.HomeLabel))
	}
	return nil
}

// parseEmail returns a bare address in lower case, or nil for blank text.
func parseEmail(text string) (*string, error) {
	typed := strings.ToLower(textinput.CleanLine(text))
	if typed == "" {
		return nil, nil
	}
	address, err := mail.ParseAddress(typed)
	if err != nil || address.Address != typed || !strings.Contains(typed[strings.LastIndex(typed, "@"):], ".") {
		return nil, apperr.Invalid("email_invalid", "email")
	}
	return &typed, nil
}
