{{template "page" buildParams "View" . "Title" (translate .Language "web.unavailable.title") "Description" (translate .Language "web.unavailable.text")}}

{{define "content"}}
<section class="card hero stack centered">
  {{template "heading" buildParams "Icon" "briefcase" "Title" (translate .Language "web.unavailable.title") "Text" (translate .Language "web.unavailable.text")}}
  {{template "app_buttons" .}}
</section>
{{template "referral_code" .}}
{{end}}
