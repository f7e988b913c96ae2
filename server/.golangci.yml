version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - unconvert
  settings:
    gosec:
      excludes:
        - G115 # IPFIX fields are narrower than int; their values are validated on upload.
        - G404 # math/rand only picks observation ids and load test data.
  exclusions:
    rules:
      - path: _test\.go
        linters: [gosec]
formatters:
  enable: [gofmt]
