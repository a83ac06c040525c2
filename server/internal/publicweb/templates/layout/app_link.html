{{/* Both templates take the view of a shared link. */}}
{{define "app_buttons"}}
<a class="button" href="{{.Content.AppURL}}">{{translate .Language "web.open_app"}}</a>
{{with .Content.PlayStoreURL}}<a class="button outlined" href="{{.}}">{{translate $.Language "web.get_app" "Store" "Google Play"}}</a>{{end}}
{{with .Content.AppStoreURL}}<a class="button outlined" href="{{.}}">{{translate $.Language "web.get_app" "Store" "App Store"}}</a>{{end}}
{{end}}

{{define "referral_code"}}
{{with .Content.ReferralCode}}
<section class="card stack">
  <div><h2>{{translate $.Language "web.code.title"}}</h2><p class="secondary-text">{{translate $.Language "web.code.text"}}</p></div>
  <div class="code">
    <strong>{{.}}</strong>
    <button class="button outlined compact" data-copy-text="{{.}}" data-copied-label="{{translate $.Language "web.code.copied"}}" aria-live="polite" hidden>
      {{translate $.Language "web.code.copy"}}
    </button>
  </div>
</section>
{{end}}
{{end}}
