{{/* Takes a companyPage. It is the part of that page above the selected tab. */}}
{{define "company_summary"}}
{{$company := .Company}}
<a class="back" href="/companies">{{template "icon" "back"}}Companies</a>
<section class="card stack">
  <div class="toolbar">
    <div class="row profile">
      {{if $company.LogoID}}<img class="avatar" src="/companies/{{$company.ID}}/logo" alt="Logo">{{else}}{{template "avatar" $company.Name}}{{end}}
      <div><h1>{{$company.Name}}</h1>{{template "company_status" $company}}</div>
    </div>
    <div class="chips">
      {{template "suspension_actions" $company}}
      {{if and (eq $company.Status "pending") .RecruiterName}}{{template "verification_actions" $company}}{{end}}
    </div>
  </div>
  {{with $company.ReturnReason}}<p class="notice info">{{template "icon" "clock"}}<span>Returned to the recruiter: {{.}}</span></p>{{end}}
  {{if .SameGSTINCount}}
  <p class="notice warning">{{template "icon" "alert"}}<span>Another company uses this GSTIN. <a href="/companies?tab=all&amp;q={{$company.GSTIN}}">Compare them</a></span></p>
  {{end}}
  <dl class="facts">
    <div><dt>GSTIN</dt><dd>{{with $company.GSTIN}}{{.}}{{else}}Not given{{end}}</dd></div>
    <div><dt>Recruiter</dt><dd>{{template "person" buildParams "Name" .RecruiterName "Phone" .Phone}}</dd></div>
    <div><dt>Office</dt><dd>{{$company.OfficeLabel}}<small>{{printf "%.4f, %.4f" $company.OfficeLat $company.OfficeLng}}</small></dd></div>
    <div><dt>Joined</dt><dd>{{template "time" $company.CreatedAt}}</dd></div>
  </dl>
</section>
<section class="totals">
  <p class="card"><strong>{{formatNumber .Totals.OpenJobCount}}</strong><small>Open jobs</small></p>
  <p class="card"><strong>{{formatNumber .Totals.UnreviewedApplicantCount}}</strong><small>Applicants to review</small></p>
  <p class="card">
    <strong>{{with .Totals.Feedback.Mean}}{{formatScore .}}{{else}}–{{end}}</strong>
    <small>Feedback score · ratings: {{formatNumber .Totals.Feedback.RatingCount}}</small>
  </p>
</section>
{{template "tabs" .Request}}
{{end}}

{{define "suspension_actions"}}
{{$path := printf "/companies/%s" .ID}}
{{if eq .Status "suspended"}}
{{template "confirm" buildParams "Path" (print $path "/reinstate") "Label" "Reinstate" "Icon" "shield"
  "Title" "Reinstate this company?" "Text" (printf "Its status goes back to %s." .ReinstatedStatus)}}
{{else}}
{{template "confirm" buildParams "Path" (print $path "/suspend") "Label" "Suspend" "Style" "outlined danger" "IsDestructive" true "Icon" "alert"
  "Title" "Suspend this company?" "Text" "Its jobs are hidden and it loses access to candidates at once." "ReasonLabel" "Reason, for the audit log"}}
{{end}}
{{end}}

{{define "verification_actions"}}
{{$path := printf "/companies/%s" .ID}}
{{template "confirm" buildParams "Path" (print $path "/return") "Label" "Return" "Style" "outlined" "Icon" "mail"
  "Title" "Return to the recruiter?" "Text" "The company stays pending, and rejoins the queue when they edit it." "ReasonLabel" "What should they fix?"}}
<form method="post" action="{{$path}}/verify">
  <input type="hidden" name="name" value="{{.Name}}">
  <input type="hidden" name="gstin" value="{{with .GSTIN}}{{.}}{{end}}">
  <button class="button compact">{{template "icon" "shield"}}Verify</button>
</form>
{{end}}
