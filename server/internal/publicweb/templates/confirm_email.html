{{template "page" buildParams "View" . "Title" (translate .Language "web.email.title")}}

{{define "content"}}
<section class="card hero stack centered">
  {{template "heading" buildParams "Icon" "mail" "Title" (translate .Language "web.email.title") "Text" (translate .Language "web.email.text")}}
  <form class="stack" method="post"><button class="button">{{translate .Language "web.email.confirm"}}</button></form>
</section>
{{end}}
