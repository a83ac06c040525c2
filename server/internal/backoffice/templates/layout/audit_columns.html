{{/* The parts of a table of audit entries, which the audit log and the history of a company share. */}}
{{define "audit_headings"}}<th>Action</th><th>Subject</th><th>Note</th><th>Staff</th><th>When</th>{{end}}

{{define "audit_cells"}}
<td>
  <strong class="nowrap">{{getActionLabel .Action}}</strong>
  {{with .Outcome}}<small><a href="/disputes/{{$.SubjectID}}">{{(getOutcomeText .).Label}}</a></small>{{end}}
</td>
<td>
  {{if .CompanyID}}<a href="/companies/{{.CompanyID}}">{{.CompanyName}}</a>{{else}}{{template "person" buildParams "Name" .SeekerName}}{{end}}
  {{with .AmountINR}}<small>{{formatRupees .}}</small>{{end}}
</td>
<td class="secondary-text">{{with .Note}}{{.}}{{end}}</td>
<td>{{.StaffEmail}}</td>
<td>{{template "time" .CreatedAt}}</td>
{{end}}

{{define "audit_no_rows"}}
{{template "empty" buildParams "Icon" "clock" "Title" "No staff actions yet" "Text" "Each decision appears here, with who made it and why."}}
{{end}}
