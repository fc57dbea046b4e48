description: Ein kleiner, flamingoroter Pfifferling des östlichen Nordamerika. Nach Sommergewittern sprenkelt er moosige Böschungen.
features:
  cap: 1–5 cm, gewölbt bis flach trichterförmig, trocken, zinnoberrot, zu Rosaorange ausblassend.
  gills: Entfernt stehende, gegabelte und queraderige Leisten, rosarot, herablaufend.
  stem: 1–4 cm, schlank, meist voll, hutfarben.
  sporePrint: Weiß bis rosacreme.
  flesh: Dünn, weißlich und faserig, unveränderlich; Geruch schwach fruchtig.
habitat: Verstreut auf moosigem Boden unter Eiche, Buche und Hickory, oft an Wegen und Bächen.
lookAlikes:
  omphalotus-illudens: Der Leuchtende Ölbaumpilz ist viel größer, hat scharfe Lamellen und oranges Fleisch und bildet Büschel an Holz. Cantharellus cinnabarinus hat stumpfe, queraderige Leisten und weißliches Fleisch und wächst auf dem Boden.
  hygrophoropsis-aurantiaca: Der Falsche Pfifferling ist orange, mit filzigem Hut und dünnen, gedrängten Lamellen. Cantharellus cinnabarinus ist rosarot, mit kahlem Hut und entfernt stehenden Leisten.
  hygrocybe-coccinea: Der Kirschrote Saftling hat breite, wachsartige echte Lamellen und einen hohlen, brüchigen Stiel. Cantharellus cinnabarinus hat niedrige, gegabelte Leisten, die an einem faserigen Stiel herablaufen.
