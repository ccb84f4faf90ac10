#!/bin/sh
# Renders the bitmap icons and launch images from assets/icon/mark.svg.
# Needs rsvg-convert and ImageMagick. The Android vector drawables repeat the SVG's paths.
set -eu
cd "$(dirname "$0")/../.."

BACKGROUND='#09090A'
DARK_ACCENT='#F2B632'
LIGHT_ACCENT='#845C00'
ANDROID_RESOURCES=android/app/src/main/res
IOS_ASSETS=ios/Satglass/Images.xcassets

# Arguments: size in pixels, stroke colour. Writes a PNG to standard output.
render_mark() {
  sed "s/$DARK_ACCENT/$2/" assets/icon/mark.svg | rsvg-convert --width "$1" --height "$1"
}

# Arguments: size in pixels, ImageMagick shape on a canvas of 768 pixels, output file.
render_legacy_icon() {
  render_mark 512 "$DARK_ACCENT" |
    convert -size 768x768 xc:none -fill "$BACKGROUND" -draw "$2" png:- -gravity center -composite \
      -resize "$1x$1" -strip "PNG32:$3"
}

for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  size=${density_and_size#*:}
  output_directory=$ANDROID_RESOURCES/mipmap-${density_and_size%:*}
  render_legacy_icon "$size" 'roundrectangle 48,48 719,719 140,140' "$output_directory/ic_launcher.png"
  render_legacy_icon "$size" 'circle 383.5,383.5 383.5,32' "$output_directory/ic_launcher_round.png"
done

# The App Store rejects an icon with an alpha channel.
render_mark 760 "$DARK_ACCENT" |
  convert -size 1024x1024 "xc:$BACKGROUND" png:- -gravity center -composite \
    -strip "PNG24:$IOS_ASSETS/AppIcon.appiconset/AppIcon.png"

for scale in 2 3; do
  render_mark $((96 * scale)) "$LIGHT_ACCENT" >"$IOS_ASSETS/LaunchMark.imageset/light@${scale}x.png"
  render_mark $((96 * scale)) "$DARK_ACCENT" >"$IOS_ASSETS/LaunchMark.imageset/dark@${scale}x.png"
done
