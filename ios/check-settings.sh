#!/bin/sh
# An Xcode build phase. Fails the build if .env lacks a value that the app needs at launch.
set -eu

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^GOOGLE_MAPS_IOS_API_KEY=[\"']?[A-Za-z0-9]" "$env_file"; then
  echo "error: GOOGLE_MAPS_IOS_API_KEY is not set in $env_file. See docs/phone-build.md." >&2
  exit 1
fi

if [ "$CONFIGURATION" = Release ] && ! grep -Eq "^API_BASE_URL=[\"']?https://" "$env_file"; then
  echo "error: API_BASE_URL in $env_file must use HTTPS in a release build." >&2
  exit 1
fi
