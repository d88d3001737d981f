#!/bin/bash
# Xcode build phase: bundles index.js with Expo's CLI, which inlines the build settings.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi
export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
