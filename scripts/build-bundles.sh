#!/usr/bin/env bash
# Builds the release bundle of each platform, compiles it to Hermes bytecode and checks it.
set -euo pipefail

output_directory=build/bundles
hermesc=node_modules/hermes-compiler/hermesc/$([ "$(uname)" = Darwin ] && echo osx-bin || echo linux64-bin)/hermesc

mkdir -p "$output_directory"
for platform in ios android; do
  bundle_path=$output_directory/$platform.js
  bytecode_path=$output_directory/$platform.hbc
  # android/app/build.gradle and ios/.xcode.env pass the same --minify to release builds.
  npx react-native bundle --platform "$platform" --dev false --minify true --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$output_directory/$platform-assets"
  # -output-source-map moves debug information out of the bytecode, as the Gradle release build does.
  "$hermesc" -w -O -emit-binary -output-source-map -out "$bytecode_path" "$bundle_path"
  node scripts/checkBundle.mjs "$bytecode_path" "$bundle_path.map"
done
