description: Ein dünnfleischiger, fuchsbrauner Trichterling, der spät im Jahr in dichten Ringen wächst. Er gleicht dem Parfümierten Trichterling so sehr, dass viele Pilzführer heute vom Sammeln abraten.
features:
  cap: 4–10 cm, trichterförmig, orange- bis rotbraun, glatt, oft mit dunkleren Wasserflecken.
  gills: Creme bis blass fuchsig, sehr gedrängt, weit herablaufend.
  stem: 3–6 cm, heller als der Hut, mit filziger Basis, ohne Ring.
  sporePrint: Weiß bis creme.
  flesh: Dünn, biegsam und blass ocker. Riecht schwach säuerlich.
habitat: In Ringen und Gruppen in Nadel- und Laubstreu.
lookAlikes:
  paralepistopsis-amoenolens: Der Fuchsige Röteltrichterling ist tief trichterförmig und riecht schwach säuerlich. Der Parfümierte Trichterling ist flacher und riecht stark nach Jasmin oder reifen Birnen. Zuverlässig trennt sie nur das Mikroskop.
