description: Eine hohle weißliche Kugel, die im Boden heranwächst und zu einem innen violetten Stern aufreißt. Sie erscheint zur Morchelzeit; ihr wird ein Todesfall zugeschrieben.
features:
  cap: 5–15 cm, halb eingesenkte Kugel, die sich zu einem Becher mit spitzen Zacken öffnet; außen schmutzig weiß.
  gills: Keine; die Sporen reifen auf der glatten, lila bis violettbraunen Innenseite.
  stem: Fehlt oder ist nur ein kurzer Ansatz im Boden.
  sporePrint: Weiß bis blassgelblich.
  flesh: Weiß, brüchig und 2–5 mm dick; kaum Geruch.
habitat: Gesellig in der Nadelstreu auf Kalk, unter Kiefer, Fichte und Tanne, manchmal Buche.
toxicity:
  effect: Verursacht schwere Brechdurchfälle; mindestens ein Todesfall wurde berichtet. Er reichert sehr große Mengen an Arsenverbindungen an, die Kochen nicht beseitigt.
  onset: Kaum dokumentiert; nach etwa einer Stunde bis zu einem Tag.
lookAlikes:
  tuber-magnatum: Ein geschlossener Kronenbecherling liegt wie eine helle Trüffel im Boden, ist aber hohl. Die Weiße Trüffel ist innen voll und marmoriert.
  lycoperdon-perlatum: Ein geschlossener Kronenbecherling ist eine brüchige, halb im Boden steckende Hohlkugel. Der Flaschenstäubling steht über der Erde, ist stachelig und mit weichem Fleisch gefüllt.
