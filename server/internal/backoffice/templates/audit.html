{{template "shell" buildParams "View" . "Section" "Audit log"}}

{{define "content"}}
<div><h1>Audit log</h1><p class="secondary-text">Every staff action, newest first.</p></div>
{{template "table" .}}
{{end}}

{{define "headings"}}{{template "audit_headings"}}{{end}}
{{define "cells"}}{{template "audit_cells" .}}{{end}}
{{define "no_rows"}}{{template "audit_no_rows"}}{{end}}
