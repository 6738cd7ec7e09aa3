#!/bin/sh
# Lints all Swift and Kotlin, then runs both cores behind the real store and the real screens.
set -eu
cd "$(dirname "$0")/../.."
with="sh scripts/native/with.sh"

$with swift swift format lint --strict --recursive modules targets test/native/programs
find modules targets -name '*.swift' -print0 | $with swift xargs -0 -n 1 swiftc -parse
sh scripts/native/names.sh
$with kotlin ktlint --relative 'modules/*/android/src/**/*.kt' 'test/native/programs/*.kt'

for phone in android ios; do
  sh scripts/native/core.sh $phone </dev/null
  PHONE=$phone npx jest --config test/native/jest.config.js
done
