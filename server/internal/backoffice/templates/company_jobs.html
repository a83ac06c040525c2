{{template "shell" buildParams "View" . "Section" "Companies"}}

{{define "content"}}
{{template "company_summary" .}}
{{template "table" buildParams "Rows" .Jobs.Items}}
{{with .Jobs.NextCursor}}<nav class="pager" aria-label="Pages"><a class="button outlined compact" href="?cursor={{.}}">More jobs</a></nav>{{end}}
{{end}}

{{define "headings"}}<th>Job</th><th>Salary a month</th><th>Applicants</th><th>Status</th><th>Created</th>{{end}}

{{define "cells"}}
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
{{end}}

{{define "no_rows"}}
{{template "empty" buildParams "Icon" "briefcase" "Title" "No jobs yet" "Text" "Drafts and published jobs of this company appear here."}}
{{end}}
