package: openapi
output: openapi.gen.go
generate:
  models: true
  fiber-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No route references the schemas of the directory file or of the WebSocket message.
  skip-prune: true
