#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the Kotlin that needs no Android.
# Needs ktlint, kotlinc and java on PATH, and JUnit 4 with Hamcrest in JUNIT_CLASSPATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

junit=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
missing() {
  echo "$1 was not found. docs/android.md lists what these checks need." >&2
  exit 1
}
for tool in ktlint kotlinc java; do command -v "$tool" >/dev/null || missing "$tool"; done
[ -f "${junit%%:*}" ] || missing "JUnit 4 (${junit%%:*})"

ktlint --relative 'modules/*/android/src/**/*.kt'

plain=()
suites=()
for file in $(find modules/*/android/src -name '*.kt' | sort); do
  grep -qE '^import (android|androidx|expo|com\.facebook)\.' "$file" && continue
  plain+=("$file")
  if [[ $file == */src/test/*Test.kt ]]; then
    suites+=("$(sed -n 's/^package //p' "$file").$(basename "$file" .kt)")
  fi
done

out=$(mktemp -d)
trap 'rm -rf "$out"' EXIT
# React Native builds with Kotlin 2.1.
kotlinc -language-version 2.1 -api-version 2.1 -cp "$junit" -include-runtime -d "$out/tests.jar" "${plain[@]}"
java -cp "$out/tests.jar:$junit" org.junit.runner.JUnitCore "${suites[@]}"
