#!/bin/sh
# An Xcode build phase. Info.plist forbids plain HTTP; only a debug build may
# use it, for Metro and a server on the local network.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

case "$SERVER_URL" in
  https://*) ;;
  *)
    echo "error: A release needs an https SERVER_URL in .env, not \"$SERVER_URL\"." >&2
    exit 1
    ;;
esac
