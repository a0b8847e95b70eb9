version: '2'
linters:
  default: standard
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      exhaustive,
      forbidigo,
      gosec,
      modernize,
      nilerr,
      unconvert,
      unparam,
    ]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/ariya/**', '!$test']
          deny:
            - {pkg: ariya/dev, desc: stand-ins are handed in by an entry point}
        asynq:
          files: ['$all', '!**/internal/platform/jobs/**']
          deny:
            - {pkg: github.com/hibiken/asynq, desc: use internal/platform/jobs}
    forbidigo:
      analyze-types: true
      forbid:
        - {
            pattern: '^gorm\.DB\.(Save|AutoMigrate)$',
            msg: Save upserts and ignores guards; the schema comes from migrations,
          }
        - {pattern: '^time\.Now$', msg: use the injected clock}
  exclusions:
    presets: [std-error-handling]
    rules:
      - {path: '^(dev|tools)/|_test\.go$', linters: [gosec, forbidigo]}
      - {path: '^internal/platform/(clock|httpserver)/', linters: [forbidigo]}
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ariya]
