{{/* Takes a page of jobs. */}}
{{define "company_jobs"}}
{{if .Items}}
<div class="card table">
  <table>
    <thead><tr><th>Job</th><th>Salary a month</th><th>Applicants</th><th>Status</th><th>Created</th></tr></thead>
    <tbody>
      {{range .Items}}
      <tr>
        <td>
          <details>
            <summary><strong>{{.Title}}</strong><small>{{.LocationLabel}}</small></summary>
            <p class="paragraphs">{{.Description}}</p>
            <p class="secondary-text">{{formatSkills .Skills}}</p>
          </details>
        </td>
        <td class="nowrap">{{if .SalaryMax}}{{formatSalary .SalaryMin .SalaryMax}}{{end}}<small>{{formatEnum .JobType}}</small></td>
        <td class="nowrap">{{formatNumber (countApplicants .StageCounts)}} applied<small>{{.Openings}} to hire</small></td>
        <td>{{template "status" .Status}}</td>
        <td>{{template "time" .CreatedAt}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{with .NextCursor}}<nav class="pager" aria-label="Pages"><a class="button outlined compact" href="?cursor={{.}}">More jobs</a></nav>{{end}}
{{else}}
{{template "empty" buildParams "Icon" "briefcase" "Title" "No jobs yet" "Text" "Drafts and published jobs of this company appear here."}}
{{end}}
{{end}}

{{/* Takes the company page. */}}
{{define "company_feedback"}}
{{if .Feedback.Rows}}
<div class="card table">
  <table>
    <thead><tr><th>Applicant</th><th>Rating</th><th>Note</th><th>Recorded</th><th aria-label="Action"></th></tr></thead>
    <tbody>
      {{range .Feedback.Rows}}
      <tr>
        <td><strong>{{template "person" buildParams "Name" .ApplicantName}}</strong><small>{{.JobTitle}}</small></td>
        <td class="nowrap">{{.Rating}} of 5<small>{{if .Attended}}Attended{{else}}Did not attend{{end}}</small></td>
        <td class="secondary-text paragraphs">{{with .Note}}{{.}}{{end}}</td>
        <td>{{template "time" .CreatedAt}}</td>
        <td>
          <div class="actions">
            {{if .VoidedAt}}{{template "status" "void"}}{{else}}
            {{template "confirm" buildParams "Path" (printf "/companies/%s/feedback/%s/void" $.Company.ID .ID)
              "Label" "Void" "Style" "outlined danger" "IsDestructive" true "Icon" "alert" "Title" "Void this feedback record?"
              "Text" "It stops counting towards the company's score. This cannot be undone." "ReasonLabel" "Reason, for the audit log"}}
            {{end}}
          </div>
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
{{template "empty" buildParams "Icon" "check" "Title" "No feedback yet" "Text" "The ratings that this company records after interviews appear here."}}
{{end}}
{{template "pager" .Feedback}}
{{end}}
