#!/bin/sh
# Fails a release build that lacks a setting of docs/phone.md. Xcode shows lines that start with "error:".
[ "$CONFIGURATION" = Release ] || exit 0

case "$AASPAAS_API_URL" in
  https://?*) ;;
  *) echo "error: AASPAAS_API_URL must start with https://, but is \"$AASPAAS_API_URL\"" >&2; exit 1 ;;
esac

if [ -z "$AASPAAS_LINK_HOST" ]; then
  echo "error: a release build needs AASPAAS_LINK_HOST" >&2
  exit 1
fi
