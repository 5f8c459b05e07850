#!/usr/bin/env bash
# Checks the syntax and style of every Kotlin file, then compiles and tests
# android/core without Gradle or the Android SDK.
#
# Requires java, kotlinc and ktlint on PATH, and gson.jar, junit4.jar and
# hamcrest.jar in JAR_DIRECTORY.
set -euo pipefail
cd "$(dirname "$0")/.."

for program in java kotlinc ktlint; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is not on PATH; see docs/android.md" >&2
    exit 1
  fi
done

jar_directory=${JAR_DIRECTORY:-/usr/share/java}
kotlin_home=${KOTLIN_HOME:-$(dirname "$(realpath "$(command -v kotlinc)")")/..}
classpath=dev/companion/fixtures
for jar in "$jar_directory"/{gson,junit4,hamcrest}.jar \
  "$kotlin_home"/lib/{kotlin-stdlib,kotlinx-coroutines-core-jvm}.jar; do
  if [[ ! -f $jar ]]; then
    echo "$jar does not exist; set JAR_DIRECTORY or KOTLIN_HOME" >&2
    exit 1
  fi
  classpath+=":$jar"
done

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'android/*/src/**/*.kt'

# The language version is that of kotlinVersion in android/build.gradle.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -jvm-target 17 \
  -classpath "$classpath" -d "$output_directory" android/core/src

test_classes=()
for test_file in android/core/src/test/kotlin/nl/zometeen/core/*Test.kt; do
  test_classes+=("nl.zometeen.core.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory:$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
