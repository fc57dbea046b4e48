description: Ein Frühlingspilz mit wabenartigem Hut auf hellem Stiel. Im Längsschnitt zeigt er von der Spitze bis zur Basis einen einzigen Hohlraum.
features:
  cap: 4–12 cm hoch, rundlich bis eiförmig, honiggelb bis graubraun; der untere Rand ist mit dem Stiel verwachsen.
  gills: Keine; die Sporen reifen in tiefen, unregelmäßigen Waben zwischen hellen Rippen.
  stem: 3–9 cm, cremefarben, fein kleiig und hohl, an der Basis verdickt und gefurcht.
  sporePrint: Cremefarben bis ockergelb.
  flesh: Dünn, wachsartig und brüchig, weißlich; Geruch erdig.
habitat: Auf kalkreichen Böden in Auwäldern mit Esche und Ulme sowie auf alten Streuobstwiesen.
toxicity:
  effect: Rohe oder ungenügend gegarte Morcheln verursachen schwere Brechdurchfälle, auch Todesfälle sind bekannt. Selbst gegart können größere Mengen Schwindel, Zittern und Gangstörungen auslösen, und zusammen mit Alkohol werden Magen-Darm-Beschwerden berichtet. Die Gifte sind unbekannt.
  onset: Magen-Darm-Beschwerden meist innerhalb von 5 Stunden, oft schon in der ersten; neurologische Beschwerden nach etwa 12 Stunden.
lookAlikes:
  gyromitra-esculenta: Die Frühjahrslorchel hat einen rotbraunen, hirnartig gewundenen Hut und ist innen gekammert. Die Speisemorchel hat wabenartige Gruben und einen durchgehenden Hohlraum.
  verpa-bohemica: Der Hut der Böhmischen Verpel hängt frei von der Spitze eines wattig ausgestopften Stiels. Der wabige Hut der Speisemorchel ist am unteren Rand mit dem hohlen Stiel verwachsen.
