package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # These operations stream, so they are plain Gin handlers.
  exclude-tags: [streaming]
  exclude-operation-ids: [pushChanges]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
