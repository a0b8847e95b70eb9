# Prometheus alerting rules for a scrape job named ariya. docs/monitoring.md says what to do about each.
groups:
  - name: ariya
    rules:
      - alert: AriyaDown
        expr: up{job="ariya"} == 0 or absent(up{job="ariya"})
        for: 2m
        annotations:
          summary: An instance does not answer scrapes

      - alert: AriyaDatabaseUnreachable
        expr: up{job="ariya"} == 1 unless on (instance) ariya_backlog_rows
        for: 2m
        annotations:
          summary: '{{ $labels.instance }} cannot query PostgreSQL'

      - alert: AriyaServerErrors
        expr: |
          sum by (route) (rate(ariya_http_responses_total{status=~"5.."}[5m]))
            / sum by (route) (rate(ariya_http_responses_total[5m])) > 0.05
        for: 5m
        annotations:
          summary: Over 5% of requests to {{ $labels.route }} fail

      - alert: AriyaSlowScansOrWebhooks
        expr: |
          histogram_quantile(0.99, sum by (route, le) (
            rate(ariya_http_request_duration_seconds_bucket{route=~"/checkins/sync|/webhooks/paystack"}[5m])
          )) > 0.5
        for: 10m
        annotations:
          summary: The p99 of {{ $labels.route }} is over 500 ms

      - alert: AriyaPoolSaturated
        expr: rate(ariya_database_wait_seconds_total[5m]) > 1
        for: 10m
        annotations:
          summary: Requests on {{ $labels.instance }} queue for a database connection

      - alert: AriyaJobsLate
        expr: max by (work) (ariya_backlog_lag_seconds{work!~"sms|email|push"}) > 300
        for: 5m
        annotations:
          summary: Work on {{ $labels.work }} is over 5 minutes late

      - alert: AriyaMessagesLate
        expr: max by (work) (ariya_backlog_lag_seconds{work=~"sms|email"}) > 900
        for: 5m
        annotations:
          summary: Messages by {{ $labels.work }} are over 15 minutes late

      - alert: AriyaTaskFailing
        expr: sum by (task) (increase(ariya_task_runs_total{result="failure"}[15m])) > 1
        for: 15m
        annotations:
          summary: '{{ $labels.task }} keeps failing'

      - alert: AriyaPaystackErrors
        expr: |
          sum by (operation) (rate(ariya_paystack_calls_total{status=~"0|401|403|429|5.."}[5m]))
            / sum by (operation) (rate(ariya_paystack_calls_total[5m])) > 0.1
        for: 5m
        annotations:
          summary: Over 10% of calls to {{ $labels.operation }} fail
