#!/usr/bin/env bash
# Tests the Swift package, and checks the syntax and style of every Swift file.
# Needs Swift 6 on PATH and no Apple SDK, so only the package is type-checked.
set -euo pipefail

if ! command -v swift >/dev/null; then
  echo 'check-swift.sh: swift is not on PATH; see docs/ios.md.' >&2
  exit 1
fi

cd "$(dirname "$0")/../ios"

swift_files=()
while IFS= read -r swift_file; do
  swift_files+=("$swift_file")
done < <(find . \( -name Pods -o -name build -o -name .build \) -prune -o -name '*.swift' -print)

swift test --package-path ZometeenCore --disable-swift-testing
# DEBUG includes the previews.
swiftc -parse -D DEBUG "${swift_files[@]}"
swift format lint --strict --parallel "${swift_files[@]}"

echo "Checked the syntax and style of ${#swift_files[@]} Swift files."
