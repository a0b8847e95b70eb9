version: '2'
linters:
  default: standard
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      exhaustive,
      exhaustruct_v5,
      forbidigo,
      gosec,
      modernize,
      nilerr,
      paralleltest,
      unconvert,
      unparam,
    ]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    exhaustruct_v5:
      # The wiring sets every dependency.
      explicit-mode: true
      enforce-patterns: ['^ariya/internal/.+\.(Service|Pages|Handler|apiHandler)$']
    paralleltest:
      ignore-missing-subtests: true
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
        # A group imports only the groups below it.
        api:
          files: ['**/internal/api/**', '!$test']
          deny:
            - {pkg: ariya/internal/, desc: every group is above api}
        platform:
          files: ['**/internal/platform/**', '!$test']
          deny:
            - {pkg: ariya/internal/core/, desc: core is above platform}
            - {pkg: ariya/internal/finance/, desc: finance is above platform}
            - {pkg: ariya/internal/attendance/, desc: attendance is above platform}
            - {pkg: ariya/internal/sales/, desc: sales is above platform}
            - {pkg: ariya/internal/gifting/, desc: gifting is above platform}
            - {pkg: ariya/internal/outreach/, desc: outreach is above platform}
            - {pkg: ariya/internal/management/, desc: management is above platform}
            - {pkg: ariya/internal/web/, desc: web is above platform}
            - {pkg: ariya/internal/app, desc: app is above platform}
        core:
          files: ['**/internal/core/**', '!$test']
          deny:
            - {pkg: ariya/internal/finance/, desc: finance is above core}
            - {pkg: ariya/internal/attendance/, desc: attendance is above core}
            - {pkg: ariya/internal/sales/, desc: sales is above core}
            - {pkg: ariya/internal/gifting/, desc: gifting is above core}
            - {pkg: ariya/internal/outreach/, desc: outreach is above core}
            - {pkg: ariya/internal/management/, desc: management is above core}
            - {pkg: ariya/internal/web/, desc: web is above core}
            - {pkg: ariya/internal/app, desc: app is above core}
        finance:
          files: ['**/internal/finance/**', '!$test']
          deny:
            - {pkg: ariya/internal/attendance/, desc: attendance is above finance}
            - {pkg: ariya/internal/sales/, desc: sales is above finance}
            - {pkg: ariya/internal/gifting/, desc: gifting is above finance}
            - {pkg: ariya/internal/outreach/, desc: outreach is above finance}
            - {pkg: ariya/internal/management/, desc: management is above finance}
            - {pkg: ariya/internal/web/, desc: web is above finance}
            - {pkg: ariya/internal/app, desc: app is above finance}
        attendance:
          files: ['**/internal/attendance/**', '!$test']
          deny:
            - {pkg: ariya/internal/sales/, desc: sales is above attendance}
            - {pkg: ariya/internal/gifting/, desc: gifting is above attendance}
            - {pkg: ariya/internal/outreach/, desc: outreach is above attendance}
            - {pkg: ariya/internal/management/, desc: management is above attendance}
            - {pkg: ariya/internal/web/, desc: web is above attendance}
            - {pkg: ariya/internal/app, desc: app is above attendance}
        sales:
          files: ['**/internal/sales/**', '!$test']
          deny:
            - {pkg: ariya/internal/gifting/, desc: gifting is above sales}
            - {pkg: ariya/internal/outreach/, desc: outreach is above sales}
            - {pkg: ariya/internal/management/, desc: management is above sales}
            - {pkg: ariya/internal/web/, desc: web is above sales}
            - {pkg: ariya/internal/app, desc: app is above sales}
        gifting:
          files: ['**/internal/gifting/**', '!$test']
          deny:
            - {pkg: ariya/internal/outreach/, desc: outreach is above gifting}
            - {pkg: ariya/internal/management/, desc: management is above gifting}
            - {pkg: ariya/internal/web/, desc: web is above gifting}
            - {pkg: ariya/internal/app, desc: app is above gifting}
        outreach:
          files: ['**/internal/outreach/**', '!$test']
          deny:
            - {pkg: ariya/internal/management/, desc: management is above outreach}
            - {pkg: ariya/internal/web/, desc: web is above outreach}
            - {pkg: ariya/internal/app, desc: app is above outreach}
        management:
          files: ['**/internal/management/**', '!$test']
          deny:
            - {pkg: ariya/internal/web/, desc: web is above management}
            - {pkg: ariya/internal/app, desc: app is above management}
        web:
          files: ['**/internal/web/**', '!$test']
          deny:
            - {pkg: ariya/internal/app, desc: app is above web}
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
      - {path: '^(dev|tools)/|_test\.go$', linters: [gosec, forbidigo, exhaustruct_v5]}
      - {path: '^internal/platform/(clock|httpserver)/', linters: [forbidigo]}
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ariya]
