package backoffice

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"aaspaas/internal/auth"
	"aaspaas/internal/textinput"
)

const (
	pageSize      = 25
	maxPageNumber = 100_000
	// One extra row shows that another page exists.
	rowLimit = pageSize + 1
)

// listRequest holds the query parameters that every list takes.
type listRequest struct {
	Tabs       []string
	Tab        string
	SearchText string
	PageNumber int
	url        *url.URL
}

// list is one page of rows. Its URLs are empty when there is no such page.
type list[Row any] struct {
	listRequest
	Rows                 []Row
	PreviousURL, NextURL string
}

// parseListRequest falls back to the first of tabs and to the first page.
func parseListRequest(r *http.Request, tabs ...string) listRequest {
	request := listRequest{Tabs: tabs, Tab: r.FormValue("tab"), SearchText: textinput.CleanLine(r.FormValue("q")), PageNumber: 1, url: r.URL}
	if len(tabs) > 0 && !slices.Contains(tabs, request.Tab) {
		request.Tab = tabs[0]
	}
	if pageNumber, err := strconv.Atoi(r.FormValue("page")); err == nil {
		request.PageNumber = min(max(pageNumber, 1), maxPageNumber)
	}
	return request
}

func (l listRequest) getOffset() int { return (l.PageNumber - 1) * pageSize }

// getSearchPhone returns the search text as an E.164 number, or "" if it is none.
func (l listRequest) getSearchPhone() string {
	phone, _ := auth.ParsePhone(l.SearchText)
	return phone
}

func (l listRequest) getPageURL(pageNumber int) string {
	return "?" + setParameter(l.url, "page", strconv.Itoa(pageNumber))
}

// loadList reads a page of ids, then their rows.
func loadList[Row any](
	ctx context.Context, request listRequest,
	listIDs func(context.Context, listRequest) ([]uuid.UUID, error), listRows func(context.Context, []uuid.UUID) ([]Row, error),
) (list[Row], error) {
	ids, err := listIDs(ctx, request)
	if err != nil {
		return list[Row]{}, err
	}
	rows, err := listRows(ctx, ids)
	return newList(request, rows), err
}

// newList takes up to rowLimit rows.
func newList[Row any](request listRequest, rows []Row) list[Row] {
	page := list[Row]{listRequest: request, Rows: rows[:min(len(rows), pageSize)]}
	if request.PageNumber > 1 {
		page.PreviousURL = request.getPageURL(request.PageNumber - 1)
	}
	if len(rows) > pageSize {
		page.NextURL = request.getPageURL(request.PageNumber + 1)
	}
	return page
}

// setParameter returns the query of source with one parameter replaced, and without an earlier confirmation.
func setParameter(source *url.URL, name, value string) string {
	query := source.Query()
	query.Del("done")
	query.Set(name, value)
	return query.Encode()
}
