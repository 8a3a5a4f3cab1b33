#let data = json("data.json")
#let color(name) = rgb(data.colors.at(name))
#let strong-of(result) = color(if result == "not_checked" { "muted" } else { result })
#let soft-of(result) = color(if result == "not_checked" { "fill" } else { result + "Soft" })
#let quiet(body) = text(fill: color("muted"), body)

#set document(title: data.title + " · " + data.car, author: "Vigie")
#set text(font: ("Inter", "Noto Emoji"), size: 9.5pt, fill: color("ink"), lang: data.language)
#set par(leading: 0.55em)
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 20mm),
  footer: context text(8pt, quiet[Vigie · #data.reference #h(1fr) #counter(page).display("1 / 1", both: true)]),
)
#show heading.where(level: 1): set text(13pt, weight: "bold")
#show heading.where(level: 1): set block(above: 20pt, below: 10pt)
#show heading.where(level: 2): set text(10.5pt, weight: "semibold", fill: color("brand"))
#show heading.where(level: 2): set block(above: 15pt, below: 6pt)
// A link or a long number has nowhere to break, and would run off the page.
#show regex("\S{30,}"): word => word.text.clusters().join(sym.zws)

#let pin(number, result, size: 16pt) = box(
  width: size, height: size, radius: size, fill: strong-of(result), stroke: 1pt + white,
  align(center + horizon, text(size * 0.5, weight: "bold", fill: white, str(number))),
)

#let photos(files) = if files.len() > 0 {
  grid(
    columns: (1fr,) * 3,
    gutter: 5pt,
    ..files.map(file => box(
      fill: color("canvas"), radius: 5pt, clip: true,
      image(file, width: 100%, height: 41mm, fit: "contain"),
    )),
  )
}

#let rule = line(length: 100%, stroke: 0.5pt + color("fill"))
#let word(point) = text(weight: "semibold", fill: strong-of(point.result), point.word)

#let finding(point) = {
  block(above: 8pt, below: 6pt, sticky: point.photos.len() > 0, breakable: point.detail.len() > 600, grid(
    columns: (24pt, 1fr),
    if "number" in point { pin(point.number, point.result) } else { pin("–", point.result) },
    [#text(weight: "semibold", point.label) \ #word(point)#if point.detail != "" { quiet(" · " + point.detail) }],
  ))
  pad(left: 24pt, photos(point.photos))
}

#let checkpoint(point) = {
  block(above: 5pt, below: 5pt, sticky: point.photos.len() > 0, grid(
    columns: (1fr, 26mm),
    [#point.label#if point.detail != "" { quiet(" · " + point.detail) }],
    align(right, word(point)),
  ))
  if point.photos.len() > 0 { block(spacing: 5pt, photos(point.photos)) }
  block(spacing: 0pt, rule)
}

#let verdict(body) = block(
  width: 100%, fill: soft-of(data.verdict.result), radius: 12pt, inset: 14pt,
  breakable: data.verdict.summary.len() > 1500,
  [#text(15pt, weight: "bold", fill: strong-of(data.verdict.result), data.verdict.title)#body],
)

#text(13pt, weight: "bold", fill: color("brand"))[Vigie] #h(1fr) #quiet(data.title)
#v(2mm)
#block(below: 9pt, text(24pt, weight: "bold", data.car))
#quiet(data.facts)
#v(2mm)

#verdict(none)
#grid(
  columns: (1fr,) * 4,
  gutter: 6pt,
  ..data.counts.map(tally => block(width: 100%, fill: color("canvas"), radius: 10pt, inset: 10pt, align(center)[
    #text(17pt, weight: "bold", fill: strong-of(tally.result), str(tally.count)) \ #quiet(tally.label)
  ])),
)

#let unit = 1.05pt
#align(center, box(width: data.diagram.width * unit, height: data.diagram.height * unit, {
  image(bytes(data.diagram.svg), width: 100%)
  for at in data.diagram.pins {
    place(top + left, dx: at.x * unit - 10pt, dy: at.y * unit - 10pt, pin(at.number, at.result, size: 20pt))
  }
}))

= #data.findings.title
#if data.findings.lines.len() == 0 { quiet(data.findings.none) }
#for point in data.findings.lines { finding(point) }

#if data.notChecked.lines.len() > 0 [
  = #data.notChecked.title
  #for point in data.notChecked.lines { finding(point) }
]

#if data.questions.lines.len() > 0 [
  = #data.questions.title
  #for (question, reply) in data.questions.lines {
    block[#text(weight: "semibold", question) \ #reply]
  }
]

= #data.allPoints
#for section in data.sections [
  == #section.title
  #for point in section.lines { checkpoint(point) }
]

#if data.scans.pages.len() > 0 or data.scans.leftOut != none [
  = #data.scans.title
  #if data.scans.leftOut != none { quiet(data.scans.leftOut) }
  #for scan in data.scans.pages {
    block(breakable: false)[
      == #scan.label
      #layout(page => {
        let wide = measure(image(scan.file, width: page.width)).height <= 200mm
        if wide { image(scan.file, width: 100%) } else { image(scan.file, height: 200mm) }
      })
    ]
  }
]

= #data.limits.title
#quiet(data.limits.text)
#v(4mm)

#verdict[
  #parbreak()
  #text(10.5pt, data.verdict.summary)
  #parbreak()
  #text(weight: "semibold", data.verdict.signature) #h(1fr) #data.verdict.guarantee
]
