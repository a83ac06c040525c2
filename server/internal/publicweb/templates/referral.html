{{template "page" buildParams "View" . "Title" (translate .Language "web.referral.title") "Description" (translate .Language "web.referral.text")}}

{{define "content"}}
<section class="card hero stack centered">
  {{template "heading" buildParams "Icon" "home" "Title" (translate .Language "web.referral.title") "Text" (translate .Language "web.referral.text")}}
  {{if not .Content.ReferralCode}}<p class="notice warning">{{template "icon" "alert"}}{{translate .Language "web.referral.inactive"}}</p>{{end}}
  {{template "app_buttons" .}}
</section>
{{template "referral_code" .}}
{{end}}
