{{/* Takes the title. */}}
{{define "document_start"}}<!doctype html>
<html lang="en">
<head>
  {{template "head"}}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="/assets/backoffice.css">
  <title>{{.}} · Aaspaas back office</title>
</head>
{{end}}

{{/* Takes View and Section, and frames the page's "content" template. */}}
{{define "shell"}}
{{template "document_start" .Section}}
<body class="shell">
  <aside class="sidebar">
    <div>
      <span class="brand">{{template "icon" "home"}}<span>Aaspaas<small>Back office</small></span></span>
      <nav aria-label="Sections">
        {{$waiting := .View.Waiting}}
        {{template "section_link" buildParams "Current" .Section "Label" "Companies" "Path" "/companies" "Icon" "company" "Count" $waiting.CompanyCount}}
        {{template "section_link" buildParams "Current" .Section "Label" "Payouts" "Path" "/payouts" "Icon" "wallet" "Count" $waiting.PayoutCount}}
        {{template "section_link" buildParams "Current" .Section "Label" "Referrals" "Path" "/referrals" "Icon" "gift"}}
        {{template "section_link" buildParams "Current" .Section "Label" "Disputes" "Path" "/disputes" "Icon" "flag" "Count" $waiting.DisputeCount}}
        {{template "section_link" buildParams "Current" .Section "Label" "Audit log" "Path" "/audit" "Icon" "clock"}}
      </nav>
      <form class="account" method="post" action="/sign-out">
        <small>{{.View.Member.Email}}</small>
        <button>Sign out</button>
      </form>
    </div>
  </aside>
  <main class="stack">
    {{with .View.Confirmation}}<p class="notice success" role="status">{{template "icon" "check"}}{{.}}</p>{{end}}
    {{block "content" .View.Content}}{{end}}
  </main>
</body>
</html>
{{end}}

{{define "section_link"}}
<a href="{{.Path}}" {{if eq .Current .Label}}aria-current="page"{{end}}>
  {{template "icon" .Icon}}{{.Label}}{{with .Count}}<span class="count" title="Waiting">{{if gt . 99}}99+{{else}}{{.}}{{end}}</span>{{end}}
</a>
{{end}}
