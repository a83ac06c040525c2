package company

import (
	"context"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// Details are the fields that a recruiter enters. An empty GSTIN means that there is none.
type Details struct {
	Name          string
	GSTIN         string
	Office        geo.Point
	OfficeLabel   string
	RecruiterName string
}

// Create makes userID the recruiter of a new, pending company.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, typed Details) (Overview, error) {
	details, err := s.parseDetails(typed)
	if err != nil {
		return Overview{}, err
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		companyID, err := tx.InsertCompany(ctx, store.InsertCompanyParams{
			Name: details.Name, GSTIN: textinput.NilIfEmpty(details.GSTIN), Now: s.Clock.Now(),
			OfficeLat: details.Office.Lat, OfficeLng: details.Office.Lng, OfficeLabel: details.OfficeLabel,
		})
		if err != nil {
			return err
		}
		return tx.InsertRecruiter(ctx, store.InsertRecruiterParams{UserID: userID, CompanyID: companyID, Name: details.RecruiterName})
	})
	if database.IsUniqueViolation(err) {
		return Overview{}, apperr.Conflict("company_exists")
	}
	if err != nil {
		return Overview{}, err
	}
	return s.GetOverview(ctx, userID)
}

// Update replaces the details and resubmits a returned company. A new name or GSTIN needs a new verification.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, typed Details) (Overview, error) {
	details, err := s.parseDetails(typed)
	if err != nil {
		return Overview{}, err
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		current, err := lockForRecruiter(ctx, tx, userID)
		if err != nil {
			return err
		}
		update := store.UpdateCompanyDetailsParams{
			ID: current.ID, Name: details.Name, GSTIN: textinput.NilIfEmpty(details.GSTIN),
			OfficeLat: details.Office.Lat, OfficeLng: details.Office.Lng, OfficeLabel: details.OfficeLabel,
			Status: current.Status, ReinstatedStatus: current.ReinstatedStatus,
		}
		if GetIdentity(current) != (Identity{Name: details.Name, GSTIN: details.GSTIN}) {
			update.ReinstatedStatus = store.CompanyStatusPending
			if current.Status == store.CompanyStatusVerified {
				update.Status = store.CompanyStatusPending
			}
		}
		if err := tx.UpdateCompanyDetails(ctx, update); err != nil {
			return err
		}
		return tx.SetRecruiterName(ctx, store.SetRecruiterNameParams{UserID: userID, Name: details.RecruiterName})
	})
	if err != nil {
		return Overview{}, err
	}
	return s.GetOverview(ctx, userID)
}

// lockForRecruiter locks the account and then the company, in the same order as account deletion.
func lockForRecruiter(ctx context.Context, tx *store.Queries, userID uuid.UUID) (store.Company, error) {
	if err := auth.LockAccount(ctx, tx, userID); err != nil {
		return store.Company{}, err
	}
	company, err := GetForRecruiter(ctx, tx, userID)
	if err != nil {
		return store.Company{}, err
	}
	return tx.GetCompanyForUpdate(ctx, company.ID)
}

// parseDetails labels an office that came without a label.
func (s *Service) parseDetails(typed Details) (details Details, err error) {
	if details.Name, err = textinput.ParseRequiredLine(typed.Name, "name"); err != nil {
		return Details{}, err
	}
	if details.GSTIN, err = parseGSTIN(typed.GSTIN); err != nil {
		return Details{}, err
	}
	if details.Office, err = geo.NewPoint(typed.Office.Lat, typed.Office.Lng, "office_lat"); err != nil {
		return Details{}, err
	}
	if details.OfficeLabel = textinput.CleanLine(typed.OfficeLabel); details.OfficeLabel == "" {
		details.OfficeLabel = s.Gazetteer.Reverse(details.Office).Label
	}
	if details.RecruiterName, err = textinput.ParseRequiredLine(typed.RecruiterName, "recruiter_name"); err != nil {
		return Details{}, err
	}
	return details, nil
}
