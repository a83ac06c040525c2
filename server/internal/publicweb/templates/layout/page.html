{{/* Takes View, Title and Description, and frames the page's "content" template. */}}
{{define "page"}}{{$view := .View}}<!doctype html>
<html lang="{{$view.Language}}">
<head>
  {{template "head"}}
  <link rel="stylesheet" href="/assets/public.css">
  <script type="module" src="/assets/copy.js"></script>
  <title>{{.Title}} · Aaspaas</title>
  {{with .Description}}
  <meta name="description" content="{{.}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Aaspaas">
  <meta property="og:title" content="{{$.Title}}">
  <meta property="og:description" content="{{.}}">
  <meta property="og:url" content="{{$view.GetAbsoluteURL}}">
  <meta property="og:image" content="{{$view.PublicURL}}/assets/preview.png">
  <meta name="twitter:card" content="summary_large_image">
  {{end}}
</head>
<body>
  <header class="ring-pattern">
    <div><span class="brand">{{template "icon" "home"}}Aaspaas</span><p>{{translate $view.Language "web.tagline"}}</p></div>
  </header>
  <main class="stack">{{block "content" $view}}{{end}}</main>
  <footer>
    {{range listLanguages}}
    <a href="{{$view.GetURLInLanguage .}}" lang="{{.}}" {{if eq . $view.Language}}aria-current="true"{{end}}>{{translate . "web.language"}}</a>
    {{end}}
  </footer>
</body>
</html>
{{end}}

{{/* Takes Icon, Title and Text. */}}
{{define "heading"}}
{{template "rings" .Icon}}
<div class="stack tight"><h1>{{.Title}}</h1><p class="secondary-text">{{.Text}}</p></div>
{{end}}
