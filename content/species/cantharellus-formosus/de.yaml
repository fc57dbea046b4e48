description: Der häufige Pfifferling des pazifischen Nordwestens, langstielig und unterseits oft rosa getönt. Ein einzelner Fruchtkörper kann über einen Monat lang wachsen.
features:
  cap: 3–14 cm, wellig und trichterförmig, matt orangegelb, bei Trockenheit mit winzigen dunkleren Schüppchen.
  gills: Kräftige, gegabelte und queraderige Leisten, blassorange mit Rosaschimmer, weit herablaufend.
  stem: 4–10 cm, voll, nach unten verjüngt, auf Druck langsam ockerfarben.
  sporePrint: Gelblich weiß.
  flesh: Weißlich, fest und faserig; riecht schwach nach Aprikosen.
habitat: Auf moosigem Boden unter Douglasie, Hemlocktanne und Sitkafichte, von Nordkalifornien bis British Columbia.
lookAlikes:
  omphalotus-olivascens: Omphalotus olivascens hat dünne Lamellen und oranges bis olivfarbenes Fleisch und bildet Büschel an Laubholz. Cantharellus formosus hat stumpfe Leisten und weißliches Fleisch und wächst auf dem Boden.
  hygrophoropsis-aurantiaca: Der Falsche Pfifferling ist schmächtig, mit dünnen, gedrängten, leuchtend orangen Lamellen. Cantharellus formosus ist festfleischig, mit dicken, blassen, queraderigen Leisten.
  turbinellus-floccosus: Turbinellus floccosus ist ein tiefer, hohler Trichter mit groben orangen Schuppen. Cantharellus formosus ist vollfleischig und hat einen fast glatten Hut.
  cortinarius-rubellus: Der Spitzgebuckelte Raukopf hat einen spitzen orangebraunen Hut, rostbraune echte Lamellen und Schleierbänder am Stiel. Cantharellus formosus hat einen Trichterhut, helle herablaufende Leisten und keinen Schleier.
