#!/usr/bin/env bash
# Compiles the bundles of build-bundles.sh to Hermes bytecode and checks it.
set -euo pipefail

hermesc=node_modules/hermes-compiler/hermesc/$([ "$(uname)" = Darwin ] && echo osx-bin || echo linux64-bin)/hermesc

for platform in ios android; do
  bundle_path=build/bundles/$platform.js
  bytecode_path=build/bundles/$platform.hbc
  # -output-source-map moves debug information out of the bytecode, as the Gradle release build does.
  "$hermesc" -w -O -emit-binary -output-source-map -out "$bytecode_path" "$bundle_path"
  node scripts/checkBundle.mjs "$bytecode_path" "$bundle_path.map"
done
