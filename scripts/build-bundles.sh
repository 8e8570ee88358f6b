#!/usr/bin/env bash
# Usage: build-bundles.sh [ios|android]
# Writes the release bundle and source map of one platform, or of both, to build/bundles.
set -euo pipefail

output_directory=build/bundles

mkdir -p "$output_directory"
for platform in ${1:-ios android}; do
  bundle_path=$output_directory/$platform.js
  # android/app/build.gradle and ios/.xcode.env pass the same --minify to release builds.
  npx react-native bundle --platform "$platform" --dev false --minify true --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$output_directory/$platform-assets"
done
