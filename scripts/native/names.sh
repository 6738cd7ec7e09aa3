#!/bin/sh
# Finds a misspelt variable or function in the Swift that cannot be compiled without Apple's SDK.
# With its imports taken out, the compiler misses the platform's types and these few names, and no others.
set -eu
cd "$(dirname "$0")/../.."
platform='os|clock_gettime_nsec_np|continueInForeground'

rm -rf build/names
for module in modules/*/; do
  copy="build/names/$(basename "$module")"
  mkdir -p "$copy"
  for file in $(find "$module" -name '*.swift'); do
    sed -E 's/^(internal )?import .*/import Foundation/' "$file" >"$copy/$(basename "$file")"
  done
  if sh scripts/native/with.sh swift swiftc -typecheck -wmo "$copy"/*.swift 2>&1 |
    grep -E "^build.*cannot find '[a-z]\w*' in scope" | grep -vE "'($platform)'"; then
    exit 1
  fi
done
