{{define "head"}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#2563EB">
<link rel="icon" href="/assets/favicon.svg">
<link rel="stylesheet" href="/assets/theme.css">
<link rel="stylesheet" href="/assets/parts.css">
{{end}}

{{/* Takes the id of a symbol in icons.svg. */}}
{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#{{.}}"></use></svg>{{end}}

{{/* Takes a name. */}}
{{define "avatar"}}<span class="avatar hue-{{getAvatarHue .}}" aria-hidden="true">{{getInitials .}}</span>{{end}}

{{/* Takes the id of the icon in the centre of the rings. */}}
{{define "rings"}}<span class="rings" aria-hidden="true"><span>{{template "icon" .}}</span></span>{{end}}

{{/* Takes a message, and shows nothing for an empty one. */}}
{{define "error"}}{{with .}}<p class="notice error" role="alert">{{template "icon" "alert"}}<span>{{.}}</span></p>{{end}}{{end}}
