version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      exhaustive,
      misspell,
      modernize,
      nilerr,
      revive,
      unconvert,
      unparam,
      usestdlibvars,
    ]
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**']
          deny:
            - pkg: aaspaas/dev
              desc: production code must not depend on dev tooling
    exhaustive:
      default-signifies-exhaustive: true
    misspell:
      ignore-rules: [centre]
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the methods of the generated interface.
      - path: internal/httpapi/
        linters: [revive]
        text: exported method Server\.

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [aaspaas]
