#!/usr/bin/env bash
# Cuts the core subset of each font of the guest pages: English, Yoruba, Igbo, Hausa and the naira sign.
# Its characters are the unicode-range of base.css. Needs fonttools with brotli.
set -euo pipefail
cd "$(dirname "$0")/../server/internal/web/site"

for name in Inter-Regular Inter-Bold Playfair-ExtraBold; do
  unicodes=$(sed -n "s/.*$name-core.woff2.*unicode-range: \(.*\);.*/\1/p" styles/base.css)
  pyftsubset "static/fonts/$name.woff2" --unicodes="$unicodes" --flavor=woff2 \
    --layout-features=ccmp,kern,lnum,mark,mkmk,tnum --output-file="static/fonts/$name-core.woff2"
done
