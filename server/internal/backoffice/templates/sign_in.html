{{template "document_start" "Sign in"}}
<body class="sign-in ring-pattern">
  <span class="brand">{{template "icon" "home"}}Aaspaas</span>
  <main class="card">
    <form class="stack" method="post" action="/sign-in">
      <div><h1>Back office</h1><p class="secondary-text">Sign in with your staff account.</p></div>
      {{template "error" .Error}}
      <label class="field">E-mail<input type="email" name="email" value="{{.Email}}" autocomplete="username" required {{if not .Email}}autofocus{{end}}></label>
      <label class="field">Password<input type="password" name="password" autocomplete="current-password" required {{if .Email}}autofocus{{end}}></label>
      <button class="button">Sign in</button>
    </form>
  </main>
</body>
</html>
