{{template "page" buildParams "View" . "Title" (translate .Language "web.delete.title")}}

{{define "content"}}
{{$form := .Content}}{{$language := .Language}}
<section class="card stack">
  <h1>{{translate $language "web.delete.title"}}</h1>
  <ul class="stack tight">
    <li class="line">{{template "icon" "trash"}}{{translate $language "web.delete.removed"}}</li>
    <li class="line">{{template "icon" "briefcase"}}{{translate $language "web.delete.applications"}}</li>
    <li class="line">{{template "icon" "shield"}}{{translate $language "web.delete.kept"}}</li>
  </ul>
  <p class="notice warning">{{template "icon" "wallet"}}{{translate $language "web.delete.balance"}}</p>
  <form class="stack" method="post">
    {{if $form.IsCodeSent}}
    <input type="hidden" name="phone" value="{{$form.Phone}}">
    <label class="field">
      {{translate $language "web.delete.code" "Phone" (formatPhone $form.Phone)}}
      <input name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required autofocus {{if $form.Error}}aria-invalid="true"{{end}}>
    </label>
    {{template "error" $form.Error}}
    <button class="button danger">{{translate $language "web.delete.confirm"}}</button>
    <a class="button plain" href="{{.GetURLInLanguage $language}}">{{translate $language "web.delete.restart"}}</a>
    {{else}}
    <label class="field">
      {{translate $language "field.phone"}}
      <input type="tel" name="phone" value="{{$form.Phone}}" autocomplete="tel" maxlength="40" required {{if $form.Error}}aria-invalid="true" autofocus{{end}}>
    </label>
    {{template "error" $form.Error}}
    <button class="button">{{translate $language "web.delete.get_code"}}</button>
    {{end}}
  </form>
</section>
{{end}}
