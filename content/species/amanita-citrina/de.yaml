description: Ein blass zitronengelber oder weißer Wulstling mit großer runder Knolle und Kartoffelkellergeruch. Seine größte Gefahr ist die Ähnlichkeit mit den tödlichen Knollenblätterpilzen.
features:
  cap: 4–10 cm, blass zitronengelb oder weiß, mit flachen cremefarbenen bis bräunlichen Schollen; Rand ungerieft.
  gills: Weiß bis schwach gelblich, gedrängt und frei.
  stem: 6–12 cm, weißlich, mit hängendem Ring und abgesetzter, runder, kantig gerandeter Knolle.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Riecht deutlich nach rohen Kartoffeln.
habitat: Häufig auf saurem, sandigem Boden unter Buchen, Eichen und Nadelbäumen.
toxicity:
  effect: 'Schwach giftig: Er enthält Bufotenin und kann Magen-Darm-Beschwerden auslösen. Jeder Verzehr gilt als mögliche Amatoxinvergiftung, bis Fachleute sie ausgeschlossen haben.'
  onset: Etwaige Magenbeschwerden treten binnen weniger Stunden auf; eine Vergiftung durch die tödlichen Doppelgänger zeigt sich erst nach 6–24 Stunden.
lookAlikes:
  amanita-virosa: Die weiße Form des Gelben Knollenblätterpilzes hat Hüllreste auf dem Hut, eine gerandete Knolle und Kartoffelgeruch. Der Kegelhütige Knollenblätterpilz hat einen kahlen, kegeligen Hut, einen faserschuppigen Stiel und eine häutige Scheide.
  agaricus-arvensis: Der Gelbe Knollenblätterpilz hat weiße Lamellen und Sporen, eine gerandete Knolle und Kartoffelgeruch. Der Schafchampignon hat braun reifende Lamellen, dunkle Sporen und Anisgeruch.
