#!/bin/sh
# core.sh ios|android
# Runs that platform's core as a test program, building it first if its sources have changed.
set -eu
cd "$(dirname "$0")/../.."
with="sh scripts/native/with.sh"
gson=${GSON:-/usr/share/java/gson.jar}

if [ "$1" = ios ]; then
  sources=$(ls modules/surerise-alarm/ios/Core/*.swift test/native/programs/*.swift)
else
  sources=$(ls modules/surerise-alarm/android/src/main/java/app/surerise/alarm/core/*.kt test/native/programs/*.kt)
fi
program="build/$1-$(cat $sources scripts/native/core.sh | cksum | cut -d ' ' -f 1)"

# Test workers start together, and one of them builds.
mkdir -p build
(
  flock 9
  [ ! -e "$program" ] || exit 0
  rm -rf build/"$1"-*
  if [ "$1" = ios ]; then
    $with swift swiftc -O -wmo -swift-version 5 -warnings-as-errors $sources -o "$program.new"
  else
    # React Native builds with Kotlin 2.1, so nothing newer may pass here.
    $with kotlin kotlinc -language-version 2.1 -api-version 2.1 -Werror -cp "$gson" $sources -d "$program.new"
  fi
  mv "$program.new" "$program"
) 9>"build/$1.lock" </dev/null >&2

if [ "$1" = ios ]; then
  exec $with swift "$program"
fi
exec $with kotlin kotlin -J-XX:+UseSerialGC -J-XX:TieredStopAtLevel=1 -cp "$program:$gson" app.surerise.alarm.core.MainKt
