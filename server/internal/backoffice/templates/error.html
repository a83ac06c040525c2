{{template "document_start" "Error"}}
<body class="sign-in ring-pattern">
  <span class="brand">{{template "icon" "home"}}Aaspaas</span>
  <main class="card stack centered">
    {{template "rings" "alert"}}
    <div><h1>That did not work</h1><p class="secondary-text" role="alert">{{.Message}}</p></div>
    <a class="button" href="{{.BackURL}}">Go back</a>
  </main>
</body>
</html>
