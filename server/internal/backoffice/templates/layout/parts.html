{{/* Takes a list request. */}}
{{define "tabs"}}
<nav class="chips" aria-label="Filter">
  {{range .Tabs}}
  <a class="tab" href="?tab={{.}}" {{if eq . $.Tab}}aria-current="true"{{end}}>{{formatEnum .}}</a>
  {{end}}
</nav>
{{end}}

{{/* Takes Text and Label. A search covers every status. */}}
{{define "search"}}
<form class="search" role="search">
  <input type="hidden" name="tab" value="all">
  <input type="search" name="q" value="{{.Text}}" maxlength="100" placeholder="{{.Label}}" aria-label="{{.Label}}">
  <button class="button plain compact" aria-label="Search">{{template "icon" "search"}}</button>
</form>
{{end}}

{{/* Takes a list. The page defines "headings", "cells", which takes a row, and "no_rows", which takes the list. */}}
{{define "table"}}
{{if .Rows}}
<div class="card table">
  <table>
    <thead><tr>{{template "headings"}}</tr></thead>
    <tbody>{{range .Rows}}<tr>{{template "cells" .}}</tr>{{end}}</tbody>
  </table>
</div>
{{else}}{{template "no_rows" .}}{{end}}
{{if or .PreviousURL .NextURL}}
<nav class="pager" aria-label="Pages">
  {{with .PreviousURL}}<a class="button outlined compact" href="{{.}}">Previous</a>{{end}}
  <span class="secondary-text">Page {{.PageNumber}}</span>
  {{with .NextURL}}<a class="button outlined compact" href="{{.}}">Next</a>{{end}}
</nav>
{{end}}
{{end}}

{{/* Takes Icon, Title and Text. */}}
{{define "empty"}}
<section class="card empty stack centered">
  {{template "rings" .Icon}}
  <div><h2>{{.Title}}</h2><p class="secondary-text">{{.Text}}</p></div>
</section>
{{end}}

{{define "status"}}<span class="badge {{getTone .}}">{{formatEnum .}}</span>{{end}}

{{/* Takes a company. */}}
{{define "company_status"}}{{if .ReturnReason}}{{template "status" "returned"}}{{else}}{{template "status" .Status}}{{end}}{{end}}

{{define "time"}}<span class="nowrap">{{formatDate .}}<small>{{formatTime .}} IST</small></span>{{end}}

{{/* Takes Name and Phone. */}}
{{define "person"}}{{with .Name}}{{.}}{{else}}<span class="secondary-text">Deleted account</span>{{end}}{{with .Phone}}<small>{{formatPhone .}}</small>{{end}}{{end}}

{{/* A button that confirms before it posts to Path. Takes Path, Label, Style, Icon, Title and Text, and optionally ReasonLabel and IsDestructive. */}}
{{define "confirm"}}
<button class="button compact {{.Style}}" popovertarget="{{.Path}}">{{.Label}}</button>
<div class="dialog" id="{{.Path}}" popover role="dialog" aria-label="{{.Title}}">
  <form class="stack" method="post" action="{{.Path}}">
    {{template "icon" .Icon}}
    <div><h2>{{.Title}}</h2><p class="secondary-text">{{.Text}}</p></div>
    {{with .ReasonLabel}}
    <label class="field">{{.}}<textarea name="reason" rows="3" maxlength="{{getMaxNoteLength}}" required autofocus></textarea></label>
    {{end}}
    <div class="stack tight">
      <button class="button {{if .IsDestructive}}danger{{end}}">{{.Label}}</button>
      <button class="button plain" type="button" popovertarget="{{.Path}}" popovertargetaction="hide">Cancel</button>
    </div>
  </form>
</div>
{{end}}
