{{template "shell" buildParams "View" . "Section" "Referrals"}}

{{define "content"}}
<div><h1>Referrals</h1><p class="secondary-text">You can void a referral until its reward is credited.</p></div>
<div class="toolbar">
  {{template "tabs" .}}
  {{template "search" buildParams "Text" .SearchText "Label" "Referrer's code or mobile number"}}
</div>
{{template "table" .}}
{{end}}

{{define "headings"}}<th>Referrer</th><th>New seeker</th><th>Reward</th><th>Status</th><th>Joined</th><th aria-label="Action"></th>{{end}}

{{define "cells"}}
<td>{{template "person" buildParams "Name" .ReferrerName "Phone" .ReferrerPhone}}</td>
<td>{{template "person" buildParams "Name" .RefereeName "Phone" .RefereePhone}}</td>
<td class="nowrap"><strong>{{formatRupees .RewardINR}}</strong>{{with .RewardAt}}<small>on {{formatDate .}}</small>{{end}}</td>
<td>{{template "status" .Status}}</td>
<td>{{template "time" .CreatedAt}}</td>
<td>
  {{if eq .Status "joined" "qualified"}}
  <div class="actions">
    {{template "confirm" buildParams "Path" (printf "/referrals/%s/void" .ID) "Label" "Void" "Style" "outlined danger" "IsDestructive" true
      "Icon" "gift" "Title" "Void this referral?" "Text" "No reward is paid for it. This cannot be undone." "ReasonLabel" "Reason, for the audit log"}}
  </div>
  {{end}}
</td>
{{end}}

{{define "no_rows"}}
{{if .SearchText}}
{{template "empty" buildParams "Icon" "search" "Title" "No referral matches" "Text" "Search by the referrer's whole code or mobile number."}}
{{else}}
{{template "empty" buildParams "Icon" "gift" "Title" "No referrals here" "Text" "A referral qualifies when the new seeker first applies for a job."}}
{{end}}
{{end}}
