package seed

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// table collects the rows of one COPY.
type table struct {
	name, columns string
	rows          [][]any
}

func (t *table) add(values ...any) { t.rows = append(t.rows, values) }

type tables struct {
	users, profiles, companies, recruiters, jobs, applications, events, feedback table
}

func newTables() *tables {
	return &tables{
		users: table{name: "users", columns: "id phone role language consent_version created_at"},
		profiles: table{name: "seeker_profiles", columns: `user_id name skills experience_years expected_salary job_types
			home_lat home_lng home_label radius_km discoverable travel_mode referral_code created_at`},
		companies:  table{name: "companies", columns: "id name office_lat office_lng office_label status created_at"},
		recruiters: table{name: "recruiters", columns: "user_id company_id name"},
		jobs: table{name: "jobs", columns: `id company_id status job_type lat lng min_experience salary_min salary_max openings
			published_at created_at updated_at title location_label skills perks description`},
		applications: table{name: "applications", columns: `id job_id seeker_id stage match_pct distance_tenths_km
			cell_distance_tenths_km created_at updated_at`},
		events:   table{name: "application_events", columns: "application_id stage created_at"},
		feedback: table{name: "interview_feedback", columns: "application_id company_id attended rating created_at"},
	}
}

// copyTo inserts the tables in the order of their foreign keys.
func (t *tables) copyTo(ctx context.Context, tx pgx.Tx) error {
	for _, source := range []table{t.users, t.profiles, t.companies, t.recruiters, t.jobs, t.applications, t.events, t.feedback} {
		if _, err := tx.CopyFrom(ctx, pgx.Identifier{source.name}, strings.Fields(source.columns), pgx.CopyFromRows(source.rows)); err != nil {
			return fmt.Errorf("copy to %s: %w", source.name, err)
		}
	}
	return nil
}
