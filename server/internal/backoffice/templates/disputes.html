{{template "shell" buildParams "View" . "Section" "Disputes"}}

{{define "content"}}
<div><h1>Disputes</h1><p class="secondary-text">Reports on jobs, referrals and payouts. The reporter is told the outcome.</p></div>
{{template "tabs" .}}
{{template "table" .}}
{{end}}

{{define "headings"}}<th>Report</th><th>Subject</th><th>Reporter</th><th>Reported</th><th aria-label="Outcome"></th>{{end}}

{{define "cells"}}
<td><a href="/disputes/{{.ID}}"><strong>{{formatEnum .Reason}}</strong></a><small>{{formatEnum .SubjectType}}</small></td>
<td>
  {{if .JobTitle}}{{.JobTitle}}<small>{{.CompanyName}}</small>
  {{else if .PayoutStatus}}{{formatRupees .AmountINR}}<small>{{formatEnum .PayoutStatus}}</small>
  {{else}}Referral reward<small>{{formatEnum .ReferralStatus}}</small>{{end}}
</td>
<td>{{template "person" buildParams "Name" .ReporterName "Phone" .ReporterPhone}}</td>
<td>{{template "time" .CreatedAt}}</td>
<td>
  <div class="actions">
    {{with .Outcome}}<span class="badge">{{(getOutcomeText .).Label}}</span>
    {{else}}<a class="button outlined compact" href="/disputes/{{.ID}}">Review</a>{{end}}
  </div>
</td>
{{end}}

{{define "no_rows"}}
{{template "empty" buildParams "Icon" "flag" "Title" "No disputes here" "Text" "A report appears under Open as soon as a seeker sends it."}}
{{end}}
