{{template "shell" buildParams "View" . "Section" "Disputes"}}

{{define "content"}}
<a class="back" href="/disputes">{{template "icon" "back"}}Disputes</a>
<div><h1>{{formatEnum .Reason}}</h1><p class="secondary-text">A report on a {{.SubjectType}}.</p></div>
<div class="columns">
  <div class="stack">
    {{if gt .OpenReportCount 1}}
    <p class="notice warning">{{template "icon" "alert"}}{{.OpenReportCount}} people have an open report on this job.</p>
    {{end}}
    <section class="card stack">
      <h2>Report</h2>
      <dl class="facts">
        <div><dt>Reporter</dt><dd>{{template "person" buildParams "Name" .ReporterName "Phone" .ReporterPhone}}</dd></div>
        <div><dt>Reported</dt><dd>{{template "time" .CreatedAt}}</dd></div>
      </dl>
      {{with .Note}}<p class="quote paragraphs">{{.}}</p>{{end}}
    </section>
    <section class="card stack">
      {{if .JobTitle}}{{template "job_subject" .}}{{else if .PayoutStatus}}{{template "payout_subject" .}}{{else}}{{template "referral_subject" .}}{{end}}
    </section>
  </div>
  <section class="card stack">
    <h2>Outcome</h2>
    {{with .Outcome}}
    <p><strong>{{(getOutcomeText .).Label}}</strong><small>Resolved on {{formatDate $.ResolvedAt}}. The reporter was told.</small></p>
    {{else}}{{template "outcome_form" .}}{{end}}
  </section>
</div>
{{end}}

{{define "job_subject"}}
<div class="toolbar"><h2>{{.JobTitle}}</h2>{{template "status" .JobStatus}}</div>
<dl class="facts">
  <div><dt>Company</dt><dd><a href="/companies/{{.CompanyID}}">{{.CompanyName}}</a><small>{{formatEnum .CompanyStatus}}</small></dd></div>
  <div>
    <dt>Reporter's application</dt>
    <dd>{{with .ApplicationStage}}{{formatEnum .}}{{else}}None{{end}}{{with .FeedbackRating}}<small>Rated {{.}} of 5 by the company</small>{{end}}</dd>
  </div>
</dl>
<p class="paragraphs">{{.JobDescription}}</p>
{{end}}

{{define "payout_subject"}}
<div class="toolbar"><h2>Payout of {{formatRupees .AmountINR}}</h2>{{template "status" .PayoutStatus}}</div>
<dl class="facts">
  <div><dt>Destination</dt><dd>{{.DestinationMasked}}</dd></div>
  <div><dt>Gateway reference</dt><dd>{{with .ProviderRef}}{{.}}{{else}}None{{end}}</dd></div>
</dl>
{{end}}

{{define "referral_subject"}}
<div class="toolbar"><h2>Referral</h2>{{template "status" .ReferralStatus}}</div>
<dl class="facts">
  <div><dt>Reward date</dt><dd>{{with .RewardAt}}{{formatDate .}}{{else}}None{{end}}</dd></div>
  {{with .ReporterCode}}<div><dt>Reporter's referrals</dt><dd><a href="/referrals?tab=all&amp;q={{.}}">See all</a></dd></div>{{end}}
</dl>
{{end}}

{{define "outcome_form"}}
<form class="stack" method="post" action="/disputes/{{.ID}}/resolve">
  <div class="stack tight" role="radiogroup" aria-label="Outcome">
    {{range .Outcomes}}
    {{$text := getOutcomeText .}}
    <label class="choice"><input type="radio" name="outcome" value="{{.}}" required><span>{{$text.Label}}<small>{{$text.Effect}}</small></span></label>
    {{end}}
  </div>
  <label class="field">Note for the audit log (optional)<textarea name="reason" rows="2" maxlength="{{getMaxNoteLength}}"></textarea></label>
  <button class="button">Resolve and tell the reporter</button>
</form>
{{end}}
