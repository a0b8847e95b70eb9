#!/usr/bin/env bash
# Renders design/*.svg into the app's and the guest pages' assets. Needs rsvg-convert and pngquant.
# The patterns have hundreds of nodes, so both draw pre-rendered tiles.
set -euo pipefail
cd "$(dirname "$0")/.."

theme_colors=(3434A8 9C1C47 0C7552 C2480F 7229A0 0A6E85 C92A6E 87591A)
static_directory=server/internal/web/site/static
pattern_directory=server/internal/core/patterns/static

# Moves each channel of the hex colour $1 towards the value $2 by $3 percent.
mix_color() {
  for offset in 0 2 4; do
    printf '%02X' $(((16#${1:offset:2} * (100 - $3) + $2 * $3 + 50) / 100))
  done
}

# Renders the SVG on standard input at width $1, with at most $2 colours, to the file $3.
render_png() {
  rsvg-convert --width "$1" | pngquant --nofs --strip "$2" - >"$3"
}

# Repeats the 240-wide SVG tile $1 across a link preview, with one tile centred.
build_preview_svg() {
  echo '<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">'
  echo "<g id=\"centre\" transform=\"translate(285) scale(2.625)\">$1</g>"
  echo '<use href="#centre" x="-630"/><use href="#centre" x="630"/></svg>'
}

# Crops the SVG tile $1 to the proportions of .pass-art in pass.css.
build_pass_strip_svg() {
  echo "<svg xmlns=\"http://www.w3.org/2000/svg\" width=\"176\" height=\"92\" viewBox=\"0 0 240 240\" preserveAspectRatio=\"xMidYMin slice\">$1</svg>"
}

for source_path in design/pattern-*.svg; do
  pattern=$(basename "$source_path" .svg)
  for color in "${theme_colors[@]}"; do
    tile=$(sed -e "s/#3434A8/#$color/gI" -e "s/#7B7BC6/#$(mix_color "$color" 255 35)/gI" \
      -e "s/#242476/#$(mix_color "$color" 0 30)/gI" -e "s/#151543/#$(mix_color "$color" 0 60)/gI" "$source_path")
    render_png 720 48 "src/assets/patterns/${pattern#pattern-}-$color.png" <<<"$tile"
    render_png 480 24 "$pattern_directory/patterns/${pattern#pattern-}-$color.png" <<<"$tile"
    build_pass_strip_svg "$tile" | render_png 352 12 "$pattern_directory/pass-strips/${pattern#pattern-}-$color.png"
    build_preview_svg "$tile" | render_png 1200 24 "$pattern_directory/previews/${pattern#pattern-}-$color.png"
  done
done

for source_path in design/illustration-*.svg; do
  name=$(basename "$source_path" .svg)
  render_png 780 128 "src/assets/illustrations/${name#illustration-}.png" <"$source_path"
done
render_png 192 128 src/assets/illustrations/app-icon.png <design/app-icon.svg
cp design/{app-icon,illustration-error,illustration-gifts,note-*}.svg "$static_directory"

# The launcher icons. An adaptive icon shows the middle two thirds of its foreground layer.
rounded_icon=$(sed 's/<rect x="0"/<rect rx="230" x="0"/' design/app-icon.svg)
icon_foreground=$(sed -e 's/<rect x="0"[^>]*>//' -e 's/viewBox="[^"]*"/viewBox="-256 -256 1536 1536"/' design/app-icon.svg)
for density in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  directory=android/app/src/main/res/mipmap-${density%:*}
  rsvg-convert --width "${density#*:}" <<<"$rounded_icon" >"$directory/ic_launcher.png"
  rsvg-convert --width $((${density#*:} * 9 / 4)) <<<"$icon_foreground" >"$directory/ic_launcher_foreground.png"
done
rsvg-convert --width 288 <<<"$rounded_icon" >ios/Ariya/Images.xcassets/LaunchIcon.imageset/icon.png
# A palette image of an opaque icon has no alpha channel, which the App Store requires.
render_png 1024 256 ios/Ariya/Images.xcassets/AppIcon.appiconset/icon.png <design/app-icon.svg
