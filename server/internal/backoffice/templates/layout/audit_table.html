{{/* Takes a list of audit entries. */}}
{{define "audit_table"}}
{{if .Rows}}
<div class="card table">
  <table>
    <thead><tr><th>Action</th><th>Subject</th><th>Note</th><th>Staff</th><th>When</th></tr></thead>
    <tbody>
      {{range $entry := .Rows}}
      <tr>
        <td>
          <strong class="nowrap">{{getActionLabel .Action}}</strong>
          {{with .Outcome}}<small><a href="/disputes/{{$entry.SubjectID}}">{{(getOutcomeText .).Label}}</a></small>{{end}}
        </td>
        <td>
          {{if .CompanyID}}<a href="/companies/{{.CompanyID}}">{{.CompanyName}}</a>{{else}}{{template "person" buildParams "Name" .SeekerName}}{{end}}
          {{with .AmountINR}}<small>{{formatRupees .}}</small>{{end}}
        </td>
        <td class="secondary-text">{{with .Note}}{{.}}{{end}}</td>
        <td>{{.StaffEmail}}</td>
        <td>{{template "time" .CreatedAt}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
{{template "empty" buildParams "Icon" "clock" "Title" "No staff actions yet" "Text" "Each decision appears here, with who made it and why."}}
{{end}}
{{template "pager" .}}
{{end}}
