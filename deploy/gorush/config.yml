core:
  enabled: true
  # gorush has no authentication, so it must not listen on a public address.
  address: 127.0.0.1
  port: '8088'
  mode: release
  # Reports failures in the response, from which the server deletes dead tokens.
  sync: true
  max_notification: 100

api:
  push_uri: /api/push
  stat_go_uri: /api/stat/go
  stat_app_uri: /api/stat/app
  config_uri: /api/config
  sys_stat_uri: /sys/stats
  metric_uri: /metrics
  health_uri: /healthz

queue:
  engine: local

stat:
  engine: memory

ios:
  enabled: true
  key_path: /etc/gorush/apns.p8
  key_type: p8
  key_id: YOUR_KEY_ID
  team_id: YOUR_TEAM_ID
  production: true
  max_concurrent_pushes: 100

android:
  enabled: true
  key_path: /etc/gorush/firebase-service-account.json

log:
  format: json
  access_log: stdout
  access_level: error
  error_log: stderr
  error_level: error
  hide_token: true
  hide_messages: true
