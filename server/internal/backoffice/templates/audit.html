{{template "shell" buildParams "View" . "Section" "Audit log"}}

{{define "content"}}
<div><h1>Audit log</h1><p class="secondary-text">Every staff action, newest first.</p></div>
{{template "audit_table" .}}
{{end}}
