description: Die am weitesten verbreitete gelbe Morchel Nordamerikas, jung grau und später strohfarben. Ihre Saison wandert mit dem Frühling nordwärts, vom März im Süden bis zum Juni in Kanada.
features:
  cap: 4–12 cm hoch, eiförmig, grau, später gelbbraun; der untere Rand ist mit dem Stiel verwachsen.
  gills: Keine; die Sporen reifen in unregelmäßigen Waben zwischen hell bleibenden Rippen.
  stem: 3–12 cm, weißlich, fein kleiig und hohl, an der Basis oft verdickt.
  sporePrint: Cremefarben bis orangegelb.
  flesh: Dünn und brüchig, umschließt einen durchgehenden Hohlraum; Geruch erdig.
habitat: Um absterbende Ulmen, unter Eschen, Pappeln und Tulpenbäumen sowie in alten Apfelgärten.
toxicity:
  effect: Rohe oder ungenügend gegarte Morcheln verursachen schwere Brechdurchfälle, auch Todesfälle sind bekannt. Größere Mengen können selbst gegart Gangstörungen auslösen, und zusammen mit Alkohol werden Magen-Darm-Beschwerden berichtet. Funde aus alten Obstplantagen können Blei und Arsen enthalten.
  onset: Magen-Darm-Beschwerden meist innerhalb von 5 Stunden, oft schon in der ersten; neurologische Beschwerden nach etwa 12 Stunden.
lookAlikes:
  gyromitra-esculenta: Die Frühjahrslorchel ist rotbraun, hirnartig gewunden und innen gekammert. Morchella americana ist grau bis gelb, wabig wie ein Schwamm und durchgehend hohl.
  verpa-bohemica: Die Böhmische Verpel hat einen runzeligen Hut, der frei über dem wattig gefüllten Stiel hängt. Morchella americana hat einen wabigen Hut, der mit dem hohlen Stiel verwachsen ist.
