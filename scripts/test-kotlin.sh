#!/bin/sh
# Lints all Kotlin, then compiles and tests the part that has no Android imports.
# Needs kotlinc, kotlin and ktlint on PATH.
set -eu
cd "$(dirname "$0")/.."

ktlint --relative 'modules/*/android/src/**/*.kt' 'test/native/kotlin/*.kt'

classes=$(mktemp -d)
trap 'rm -rf "$classes"' EXIT

# Package managers put the compiler's own libraries at different depths under their prefix.
prefix=$(dirname "$(dirname "$(realpath "$(command -v kotlinc)")")")
assertions=$(find "$prefix" -maxdepth 4 -name kotlin-test.jar | head -n 1)

# React Native builds with Kotlin 2.1, so nothing newer may pass here.
kotlinc -language-version 2.1 -api-version 2.1 -Werror -cp "$assertions" -d "$classes" \
  modules/surerise-alarm/android/src/main/java/app/surerise/alarm/rules test/native/kotlin
kotlin -cp "$classes:$assertions" app.surerise.alarm.rules.MainKt
