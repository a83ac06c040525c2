{{template "page" buildParams "View" . "Title" (translate .Language .Content.TitleID)}}

{{define "content"}}
<section class="card hero stack centered">
  {{template "heading" buildParams "Icon" .Content.Icon "Title" (translate .Language .Content.TitleID) "Text" .Content.Text}}
</section>
{{end}}
