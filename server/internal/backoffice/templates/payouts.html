{{template "shell" buildParams "View" . "Section" "Payouts"}}

{{define "content"}}
<div><h1>Payouts</h1><p class="secondary-text">Money leaves only after you approve it. A refusal returns it to the wallet.</p></div>
{{template "tabs" .}}
{{template "table" .}}
{{end}}

{{define "headings"}}<th>Seeker</th><th>Amount</th><th>Destination</th><th>Requested</th><th aria-label="Action"></th>{{end}}

{{define "cells"}}
{{$isShared := gt .DestinationAccountCount 1}}
<td>{{template "person" buildParams "Name" .SeekerName "Phone" .Phone}}</td>
<td>
  <strong>{{formatRupees .AmountINR}}</strong>
  {{with .ReferralCode}}<small><a href="/referrals?tab=all&amp;q={{.}}">See referrals</a></small>{{end}}
</td>
<td>
  {{.DestinationMasked}}<small>{{if eq .Method "upi"}}UPI{{else}}Bank account{{end}}{{with .ProviderRef}} · {{.}}{{end}}</small>
  {{if $isShared}}<span class="badge error">{{template "icon" "alert"}}Shared by {{.DestinationAccountCount}} accounts</span>{{end}}
</td>
<td>{{template "time" .CreatedAt}}</td>
<td>
  {{if eq .Status "requested"}}
  <div class="actions">
    {{template "confirm" buildParams "Path" (printf "/payouts/%s/refuse" .ID) "Label" "Refuse" "Style" "outlined danger" "IsDestructive" true
      "Icon" "alert" "Title" (printf "Refuse %s?" (formatRupees .AmountINR))
      "Text" "The amount goes back to the wallet." "ReasonLabel" "Reason, which the seeker reads"}}
    {{$text := "A payment cannot be called back."}}
    {{if $isShared}}{{$text = printf "%d accounts use this destination. %s" .DestinationAccountCount $text}}{{end}}
    {{template "confirm" buildParams "Path" (printf "/payouts/%s/approve" .ID) "Label" "Approve" "Icon" "wallet"
      "Title" (printf "Pay %s to %s?" (formatRupees .AmountINR) .DestinationMasked) "Text" $text}}
  </div>
  {{else}}
  {{template "status" .Status}}{{with .FailureReason}}<small>{{.}}</small>{{end}}
  {{end}}
</td>
{{end}}

{{define "no_rows"}}
{{template "empty" buildParams "Icon" "wallet" "Title" "No payouts here" "Text" "A withdrawal appears under Requested as soon as a seeker makes it."}}
{{end}}
