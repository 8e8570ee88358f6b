#!/usr/bin/env bash
# Usage: build-bundle.sh <ios|android>
# Writes the platform's release bundle and its source map to build/bundles.
set -euo pipefail

platform=$1
output_directory=build/bundles
bundle_path=$output_directory/$platform.js

mkdir -p "$output_directory"
# android/app/build.gradle and ios/.xcode.env pass the same --minify to release builds.
# Each worker loads and warms up Babel, so more than two cost more CPU time than they save.
npx react-native bundle --platform "$platform" --dev false --minify true --entry-file index.js \
  --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
  --assets-dest "$output_directory/$platform-assets" --max-workers 2
