version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errname
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - nilnil
    - noctx
    - revive
    - rowserrcheck
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - kolkehila.app/server
