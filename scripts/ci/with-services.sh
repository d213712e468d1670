#!/usr/bin/env bash
# Runs a command with a throwaway PostgreSQL in TEST_DATABASE_URL and SeaweedFS's `weed` on PATH.
# Installs either if it is missing: PostgreSQL with apt, SeaweedFS from conda-forge with micromamba.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

as_root() { if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi; }

# PostgreSQL refuses to run as root.
as_database_user() {
  if [ "$(id -u)" -eq 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

find_initdb() {
  command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -n 1 || true
}

if [ -z "$(find_initdb)" ]; then
  as_root apt-get update -qq
  as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql >/dev/null
fi
postgres_bin=$(dirname "$(find_initdb)")

if ! command -v weed >/dev/null; then
  seaweed="${XDG_CACHE_HOME:-$HOME/.cache}/job-photo-evidence/seaweedfs"
  if [ ! -x "$seaweed/bin/weed" ]; then
    if ! command -v micromamba >/dev/null; then
      echo "Put SeaweedFS's weed on PATH, or install micromamba so that it can be fetched." >&2
      exit 1
    fi
    micromamba create -y -q -p "$seaweed" -c conda-forge seaweedfs
  fi
  PATH="$PATH:$seaweed/bin"
fi

folder=$(mktemp -d /tmp/job-photo-postgres.XXXXXX)
stop() {
  as_database_user "$postgres_bin/pg_ctl" stop -s -D "$folder/data" -m immediate || true
  rm -rf "$folder"
}
trap stop EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(probe.address().port));
  probe.close();
})")
echo "$password" >"$folder/password"
if [ "$(id -u)" -eq 0 ]; then chown -R postgres "$folder"; fi

as_database_user "$postgres_bin/initdb" -D "$folder/data" -U postgres -E UTF8 --no-locale --no-sync \
  -A scram-sha-256 --pwfile "$folder/password" >/dev/null
as_database_user "$postgres_bin/pg_ctl" start -s -w -D "$folder/data" -l "$folder/log" \
  -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=200"

export TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres"
export PATH="$PATH:$postgres_bin"
"$@"
