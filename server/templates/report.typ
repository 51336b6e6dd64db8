// The PDF report. Every input is a string or bytes, so no user's text is read as markup.
// Colors equal those of the light theme in src/theme/palettes.js.
#let (proof, words, language, paper, images, logo, seal, qr_code, verification_url) = sys.inputs

#let blue = rgb("#006EC2")
#let ink = rgb("#040B11")
#let secondary = rgb("#5E5E5E")
#let surface = rgb("#F1F2F3")
#let border = rgb("#E3E3ED")
#let tones = (
  success: (fill: rgb("#34D399"), label: ink, text: rgb("#08753A"), tint: rgb("#E3F8EE")),
  danger: (fill: rgb("#D50A0A"), label: white, text: rgb("#C50909"), tint: rgb("#FDEBEB")),
)
#let fallback-fonts = ("Nunito", "Noto Sans", "Noto Sans Arabic", "Noto Color Emoji")
#let margin = 42pt
#let gap = 12pt
#let paper-width = if paper == "a4" { 210mm } else { 8.5in }
#let column-width = (paper-width - 2 * margin - gap) / 2

// A word wider than its column would run into the next one, and line breaks could push a field off its page.
#let long-word = regex("\\S{25,}")
#let wrap(string) = string.replace("\n", " ").replace(long-word, word => word.text.clusters().join("\u{200B}"))

#let display = text.with(font: ("Poppins", ..fallback-fonts), weight: 600)
#let caption = display.with(size: 8pt, weight: 500, fill: secondary)
#let get-tone(is-verified) = if is-verified { tones.success } else { tones.danger }

// A shield with a check mark or an exclamation mark, on a grid of 24 units.
#let draw-shield(size, is-verified, fill, mark-color) = {
  let at(x, y) = (x * size / 24, y * size / 24)
  let mark = if is-verified {
    (curve.move(at(7.5, 12)), curve.line(at(10.7, 15.2)), curve.line(at(16.5, 9)))
  } else {
    (curve.move(at(12, 7)), curve.line(at(12, 12.3)), curve.move(at(12, 16.3)), curve.line(at(12, 16.5)))
  }
  box(width: size, height: size, {
    place(curve(
      fill: fill,
      curve.move(at(12, 1)), curve.line(at(21, 5)), curve.line(at(21, 11)),
      curve.cubic(at(21, 16.5), at(17.2, 21.7), at(12, 23)),
      curve.cubic(at(6.8, 21.7), at(3, 16.5), at(3, 11)),
      curve.line(at(3, 5)), curve.close(),
    ))
    place(curve(stroke: (paint: mark-color, thickness: size / 10, cap: "round", join: "round"), ..mark))
  })
}

#let draw-badge(label, is-verified) = {
  let tone = get-tone(is-verified)
  box(fill: tone.fill, radius: 3pt, inset: (left: 15pt, right: 6pt, y: 4pt), {
    place(left + horizon, dx: -11.5pt, draw-shield(9pt, is-verified, tone.label, tone.fill))
    caption(fill: tone.label, label)
  })
}
#let badges = (success: draw-badge(words.verified, true), danger: draw-badge(words.failed, false))

#let measure-row(items, max-height) = {
  let ratios = items.map(item => images.at(item.id)).filter(it => it != none).map(it => it.ratio)
  calc.min(max-height, column-width * calc.max(0.6, ..ratios))
}

// "contain" keeps the stamp band, which a crop would cut off.
#let draw-picture(item, height) = block(width: 100%, height: height, fill: surface, radius: 7pt, clip: true, {
  let picture = images.at(item.id)
  if picture == none {
    align(center + horizon, caption(item.placeholder))
  } else {
    image(picture.data, format: "pdf", width: 100%, height: 100%, fit: "contain", alt: item.label)
  }
  if item.video_tag != none {
    let tag = caption(fill: white, box(polygon(fill: white, (0pt, 0pt), (5pt, 3pt), (0pt, 6pt))) + h(4pt) + item.video_tag)
    place(top + left, dx: 7pt, dy: 7pt, box(fill: ink, radius: 3pt, inset: (x: 6pt, y: 4pt), tag))
  }
})

#let draw-item(item, height, title, ..lines) = stack(
  spacing: 6pt,
  draw-picture(item, height),
  block(width: 100%, height: 15pt, {
    place(left + horizon, title)
    place(right + horizon, if item.is_verified { badges.success } else { badges.danger })
  }),
  ..lines,
)

#let draw-fact(label, value) = stack(spacing: 6pt, caption(label), text(size: 10.5pt, weight: 600, wrap(value)))

#let draw-note() = block(width: 100%, stroke: (left: 2.5pt + blue), inset: (left: gap, y: 3pt), {
  block(sticky: true, below: 6pt, caption(words.note))
  text(size: 10pt, proof.completion_note.split("\n").map(wrap).join("\n"))
})
// A longer note goes to the second page, where it takes no room from the pair.
#let is-note-short = (
  proof.completion_note != none
    and (proof.completion_note + proof.site_address + proof.business_contact).len() <= 480
    and proof.completion_note.split("\n").len() <= 3
)

#set document(title: words.report + ": " + proof.title, author: proof.business_name)
#set text(font: fallback-fonts, size: 9pt, fill: rgb("#2E2929"), lang: language, hyphenate: false, overhang: false)
#set par(leading: 0.6em, spacing: 16pt)
#show heading: it => display(size: 15pt, it.body)
#set page(
  paper: paper,
  margin: (x: margin, top: 38pt, bottom: 54pt),
  footer-descent: 14pt,
  footer: {
    set text(size: 8pt, fill: secondary)
    grid(
      columns: (auto, 1fr, auto),
      align: horizon,
      stroke: (top: 0.75pt + border),
      inset: (top: 7pt),
      image(seal, format: "svg", width: 13pt, alt: "Fieldseal"),
      h(5pt) + words.sealed + " · " + proof.edition,
      context words.pdf_page.replace("{page}", str(here().page())).replace("{total}", str(counter(page).final().first())),
    )
  },
)

// The first page: who, where, when, whether it is intact, one pair, and the link.
#grid(
  columns: (auto, 1fr),
  align: horizon,
  if logo != none {
    let height = calc.min(42pt, 150pt * logo.ratio)
    pad(right: gap, image(logo.data, format: "png", height: height, alt: proof.business_name))
  },
  {
    block(display(size: 15pt, wrap(proof.business_name)))
    if proof.business_contact != "" {
      block(above: 7pt, text(fill: secondary, wrap(proof.business_contact)))
    }
  },
)

#block(above: 16pt, radius: 12pt, clip: true, fill: surface, stack(
  block(width: 100%, fill: blue, inset: (x: 18pt, y: 16pt), stack(
    spacing: 10pt,
    caption(size: 9pt, fill: white, words.report + h(1fr) + proof.edition),
    display(size: if proof.title.len() > 44 { 15pt } else { 22pt }, fill: white, wrap(proof.title)),
  )),
  pad(x: 18pt, y: 15pt, grid(
    columns: (1.25fr, 1.1fr, 1.1fr, 0.7fr),
    column-gutter: gap,
    row-gutter: 15pt,
    draw-fact(words.customer, proof.customer_name),
    grid.cell(colspan: 3, draw-fact(words.site, proof.site_address)),
    draw-fact(words.assignee, proof.assignee_name),
    draw-fact(words.started, proof.started_at),
    draw-fact(words.completed, proof.completed_at),
    draw-fact(words.duration, proof.duration),
  )),
))

#{
  let is-intact = proof.failed_count == 0
  let tone = get-tone(is-intact)
  block(width: 100%, fill: tone.tint, radius: 12pt, inset: (x: 16pt, y: 12pt), grid(
    columns: (auto, 1fr),
    column-gutter: 10pt,
    align: horizon,
    draw-shield(26pt, is-intact, tone.text, white),
    stack(
      spacing: 7pt,
      display(size: 12pt, fill: tone.text, proof.verdict),
      (proof.checked_at, proof.deletions, proof.time_zone).join(" "),
    ),
  ))
}

#if is-note-short { draw-note() }

#let rows = proof.items.chunks(2)
#block(height: 1fr, layout(size => {
  let pair = rows.at(0, default: ())
  let height = measure-row(pair, size.height - 21pt)
  let draw-cell(item) = draw-item(item, height, display(size: 10pt, item.label) + h(6pt) + text(fill: secondary, item.captured_at))
  grid(columns: (1fr, 1fr), column-gutter: gap, ..pair.map(draw-cell))
}))

#block(width: 100%, stroke: 0.75pt + border, radius: 12pt, inset: (left: 5pt, right: 18pt, y: 5pt), grid(
  columns: (auto, 1fr),
  column-gutter: 8pt,
  align: horizon,
  image(qr_code, format: "svg", width: 96pt, alt: words.pdf_qr_code),
  stack(
    spacing: 9pt,
    display(size: 12pt, words.pdf_verify_title),
    text(size: 9.5pt, fill: secondary, words.pdf_verify_message),
    link(verification_url, text(size: 9.5pt, weight: 600, fill: blue, verification_url)),
  ),
))

// The following pages: every item.
#pagebreak()

#if proof.completion_note != none and not is-note-short { block(below: 22pt, draw-note()) }

#block(sticky: true, below: 14pt, grid(
  columns: (1fr, auto),
  align: bottom,
  heading(words.items),
  text(size: 10pt, fill: secondary, proof.counts),
))

#for row in rows {
  let height = measure-row(row, 232pt)
  let draw-cell(item) = draw-item(
    item,
    height,
    display(size: 10pt, item.label),
    wrap(item.stamp_text),
    ..item.details.map(line => text(fill: secondary, wrap(line))),
    text(size: 6pt, fill: secondary, item.sha256),
  )
  block(breakable: false, below: 20pt, grid(columns: (1fr, 1fr), column-gutter: gap, ..row.map(draw-cell)))
}

#block(breakable: false, width: 100%, fill: surface, radius: 12pt, inset: (x: 16pt, y: 13pt), grid(
  columns: (auto, 1fr),
  column-gutter: 10pt,
  row-gutter: 8pt,
  align: horizon,
  grid.cell(colspan: 2, display(size: 10pt, words.guide)),
  badges.success, words.guide_verified,
  ..if proof.failed_count > 0 { (badges.danger, words.guide_failed) },
  caption("SHA-256"), words.pdf_guide_hash,
))
