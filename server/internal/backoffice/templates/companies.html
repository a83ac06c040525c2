{{template "shell" buildParams "View" . "Section" "Companies"}}

{{define "content"}}
<div><h1>Companies</h1><p class="secondary-text">Seekers see a company's jobs only after you verify it.</p></div>
<div class="toolbar">
  {{template "tabs" .}}
  {{template "search" buildParams "Text" .SearchText "Label" "Name, GSTIN or mobile number"}}
</div>
{{template "table" .}}
{{end}}

{{define "headings"}}<th>Company</th><th>Recruiter</th><th>GSTIN</th><th>Open jobs</th><th>Status</th><th>Joined</th>{{end}}

{{define "cells"}}
<td>
  <div class="row">
    {{template "avatar" .Name}}
    <div><a href="/companies/{{.ID}}"><strong>{{.Name}}</strong></a><small>{{.OfficeLabel}}</small></div>
  </div>
</td>
<td>{{template "person" buildParams "Name" .RecruiterName "Phone" .Phone}}</td>
<td class="nowrap">{{with .GSTIN}}{{.}}{{else}}<span class="secondary-text">No GSTIN</span>{{end}}</td>
<td>{{formatNumber .OpenJobCount}}</td>
<td>{{template "company_status" .}}</td>
<td>{{template "time" .CreatedAt}}</td>
{{end}}

{{define "no_rows"}}
{{if .SearchText}}
{{template "empty" buildParams "Icon" "search" "Title" "No company matches" "Text" "Try part of the name, or the whole GSTIN or mobile number."}}
{{else}}
{{template "empty" buildParams "Icon" "company" "Title" "No companies here" "Text" "A new company appears under Waiting as soon as its recruiter signs up."}}
{{end}}
{{end}}
