#!/bin/sh
# An Xcode build phase. A release build needs a real server and may not use cleartext HTTP.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

case "$ARIYA_SERVER_HOST" in
  '' | *.example)
    echo 'error: set serverHost in app.json and run `pod install`' >&2
    exit 1
    ;;
esac
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
