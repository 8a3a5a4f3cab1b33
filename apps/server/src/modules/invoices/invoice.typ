#let data = json("data.json")
#let color(name) = rgb(data.colors.at(name))
#let quiet(body) = text(fill: color("muted"), body)
#let is-credit = data.corrects != none
#let has-vat = data.vatExemption == none and not data.isOutsideVat
#let kind = if is-credit { "Avoir" } else { "Facture" }

#set document(title: kind + " " + data.number, author: data.issuer.name)
#set text(font: ("Inter", "Noto Emoji"), size: 10pt, fill: color("ink"), lang: "fr")
#set page(
  paper: "a4",
  margin: (x: 20mm, top: 22mm, bottom: 28mm),
  footer: text(8.5pt, quiet[Document établi par Vigie au nom et pour le compte de #data.issuer.name, en vertu d’un mandat de facturation.]),
)
#show regex("\S{30,}"): word => word.text.clusters().join(sym.zws)

#stack(
  spacing: 12pt,
  [#text(26pt, weight: "bold", kind) #h(1fr) #text(14pt, weight: "bold", fill: color("brand"))[Vigie]],
  [
    #text(12pt, weight: "semibold")[N° #data.number]
    #if is-credit [\ #quiet[Rectifie la facture n° #data.corrects]]
  ],
)

#if data.test {
  block(width: 100%, fill: color("brandSoft"), radius: 8pt, inset: 10pt, above: 14pt, text(fill: color("brand"))[
    *Document de test.* Le paiement a été simulé~: aucun argent n’a circulé.
  ])
}

#let party(role, name, lines) = [#quiet(role) \ #text(weight: "semibold", name) \ #lines.join(linebreak())]
#v(6mm)
#grid(
  columns: (1fr, 1fr),
  gutter: 12mm,
  party(
    "Prestataire",
    data.issuer.name + if data.issuer.soleTrader { " EI" },
    data.issuer.lines + ("SIRET " + data.issuer.siret,) + if data.issuer.vatNumber != none { ("N° de TVA " + data.issuer.vatNumber,) },
  ),
  party("Client", data.customer.name, data.customer.lines),
)

#let dated(label, day) = [#quiet(label) \ #day]
#v(6mm)
#grid(
  columns: (1fr,) * 3,
  dated("Date d’émission", data.issuedOn),
  dated("Date de la prestation", data.servedOn),
  dated(if is-credit { "Remboursé le" } else { "Payée par carte le" }, data.paidOn),
)

#v(8mm)
#table(
  columns: (1fr, auto, auto, auto),
  align: (left, right, right, right),
  stroke: (_, y) => (bottom: 0.6pt + color(if y == 0 { "outline" } else { "fill" })),
  inset: (x, _) => (y: 9pt, left: if x == 0 { 0pt } else { 18pt }),
  ..("Prestation de services", "Quantité", "Prix HT", "TVA").map(quiet),
  [
    #text(weight: "semibold", if is-credit [Remboursement de commission] else [Inspection d’un véhicule et négociation de son prix]) \
    #quiet[#data.service.car · réservation #data.service.reference]
    #if not is-credit [\ #quiet[Commission de #data.service.rate TTC sur une économie de #data.service.saving]]
  ],
  [1], data.beforeVat, if has-vat { data.vatRate } else [–],
)

#align(right, grid(
  columns: (auto, 32mm),
  row-gutter: 10pt,
  align: (left, right),
  quiet[Total HT], data.beforeVat,
  ..if has-vat { (quiet[TVA à #data.vatRate], data.vat) },
  ..([Total TTC], data.total).map(text.with(13pt, weight: "bold")),
))

#v(8mm)
#if data.vatExemption != none { data.vatExemption }
#if data.isOutsideVat [TVA non applicable sur le territoire où le prestataire est établi.]

#if not is-credit { quiet[Facture acquittée. Pas d’escompte pour paiement anticipé.] }
