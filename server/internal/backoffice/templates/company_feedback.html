{{template "shell" buildParams "View" . "Section" "Companies"}}

{{define "content"}}
{{template "company_summary" .}}
{{template "table" .Feedback}}
{{end}}

{{define "headings"}}<th>Applicant</th><th>Rating</th><th>Note</th><th>Recorded</th><th aria-label="Action"></th>{{end}}

{{define "cells"}}
<td><strong>{{template "person" buildParams "Name" .ApplicantName}}</strong><small>{{.JobTitle}}</small></td>
<td class="nowrap">{{.Rating}} of 5<small>{{if .Attended}}Attended{{else}}Did not attend{{end}}</small></td>
<td class="secondary-text paragraphs">{{with .Note}}{{.}}{{else}}–{{end}}</td>
<td>{{template "time" .CreatedAt}}</td>
<td>
  <div class="actions">
    {{if .VoidedAt}}{{template "status" "void"}}{{else}}
    {{template "confirm" buildParams "Path" (printf "/companies/%s/feedback/%s/void" .CompanyID .ID)
      "Label" "Void" "Style" "outlined danger" "IsDestructive" true "Icon" "alert" "Title" "Void this feedback record?"
      "Text" "It stops counting towards the company's score. This cannot be undone." "ReasonLabel" "Reason, for the audit log"}}
    {{end}}
  </div>
</td>
{{end}}

{{define "no_rows"}}
{{template "empty" buildParams "Icon" "check" "Title" "No feedback yet" "Text" "The ratings that this company records after interviews appear here."}}
{{end}}
