#!/usr/bin/env bash
# Builds one platform's release bundle, and runs the given journey files on it.
set -euo pipefail

if [ $# -lt 2 ]; then
  echo 'Usage: npm run test:journey -- <ios|android> <journey file>...' >&2
  exit 2
fi

platform=$1
shift
bash scripts/build-bundles.sh "$platform"
PLATFORM=$platform node --test --test-reporter=spec "$@"
