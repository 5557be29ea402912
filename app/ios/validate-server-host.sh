#!/bin/sh
# Xcode build phase: fails a release build that has no valid server host.
[ "$CONFIGURATION" = Debug ] && exit 0

if ! printf '%s\n' "$PUTLOG_SERVER_HOST" | LC_ALL=C grep -Eqx '[a-z0-9-]+(\.[a-z0-9-]+)+'; then
  echo "error: PUTLOG_SERVER_HOST must be a lowercase host name such as putlog.example.com, received '$PUTLOG_SERVER_HOST'" >&2
  exit 1
fi
