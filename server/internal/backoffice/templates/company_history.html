{{template "shell" buildParams "View" . "Section" "Companies"}}

{{define "content"}}
{{template "company_summary" .}}
{{template "table" .History}}
{{end}}

{{define "headings"}}{{template "audit_headings"}}{{end}}
{{define "cells"}}{{template "audit_cells" .}}{{end}}
{{define "no_rows"}}{{template "audit_no_rows"}}{{end}}
