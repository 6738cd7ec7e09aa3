#!/bin/sh
# with.sh swift|kotlin COMMAND...
# Runs a command with the toolchain that .ci/run installed or, without one, with what is on PATH.
set -eu
tools="${XDG_CACHE_HOME:-$HOME/.cache}/surerise/$1"
language=$1
shift

if [ ! -d "$tools" ]; then
  exec "$@"
elif [ "$language" = kotlin ]; then
  # The Kotlin launchers find their libraries through CONDA_PREFIX.
  CONDA_PREFIX="$tools" PATH="$tools/bin:$PATH" exec "$@"
fi

# The mounts are private to this command, and end with it.
exec unshare -m sh -c '
  mount -t proc proc "$0/proc" && mount --bind . "$0/mnt" && exec chroot "$0" env -C /mnt "$@"
' "$tools" "$@"
