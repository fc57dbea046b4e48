description: Eine im Winter reifende Trüffel, deren schwarzes Fleisch fein weiß geadert ist. Ihr Myzel unterdrückt den Bewuchs, sodass um den Wirtsbaum ein wie verbrannter Kreis entsteht.
features:
  cap: Knolle von 2–9 cm, rotschwarz bis schwarz, mit kleinen eckigen Warzen.
  gills: Keine; das volle Innere ist violettschwarz mit dünnen weißen, an der Luft leicht rötenden Adern.
  stem: Fehlt, ebenso wurzelartige Stränge.
  sporePrint: Kein Abdruck; die Sporen sind schwarzbraun.
  flesh: Fest und nie pulverig; Geruch intensiv erdig und moschusartig.
habitat: Unterirdisch in steinigem, sonnigem Kalkboden bei Flaumeiche, Steineiche und Hasel in Frankreich, Spanien und Italien.
lookAlikes:
  scleroderma-citrinum: Der Kartoffelbovist ist innen ebenfalls schwarz und hell geadert, hat aber eine dicke gelbliche Schale, Myzelstränge und Gummigeruch. Die Périgordtrüffel hat eine dünne, schwarze, warzige Rinde und keine Stränge.
