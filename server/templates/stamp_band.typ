// The stamp band of a video, at one point per pixel.
// Colors and proportions equal those of a photo's band in src/domain/stampBand.js.
#let (stamp_text, frame_width, frame_height) = sys.inputs
#let font-size = calc.min(frame_width, frame_height) * 1pt / 32

#set page(
  width: frame_width * 1pt,
  height: auto,
  fill: rgb("#040B11"),
  margin: (x: font-size, y: font-size * 0.625),
)
// The edges give a line height of 1.375 em.
#set text(
  font: "Nunito",
  weight: "semibold",
  size: font-size,
  fill: white,
  dir: ltr,
  top-edge: 1.016em,
  bottom-edge: -0.359em,
  overhang: false,
)
#set par(leading: 0pt)
// A word wider than the band would run off the frame.
#show regex("[^\\s\u{200B}]{28,}"): word => word.text.clusters().join(sym.zws)

// A left-to-right mark ends each part, or an Arabic address would reverse the date after it.
#stamp_text.replace(" · ", "\u{200E} · ")
