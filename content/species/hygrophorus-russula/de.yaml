description: Ein kompakter, rosa und weinrot gefleckter Schneckling von der Gestalt eines Täublings. Unter mediterranen Eichen ist er häufig, weiter nördlich selten.
features:
  cap: 5–15 cm, blassrosa, weinrot geflammt und gefleckt, nur feucht klebrig.
  gills: Weißlich, bald weinrot gefleckt; wachsartig, recht gedrängt, breit angewachsen.
  stem: 4–8 cm, kräftig und trocken, weiß mit rötlichen Flecken, ohne Ring.
  sporePrint: Weiß.
  flesh: Weiß bis rosalich, fest und faserig. Fast geruchlos.
habitat: In Bögen und Gruppen unter Eichen und Buchen, oft auf Kalk und halb vom Laub verdeckt.
lookAlikes:
  russula-emetica: Der Purpurschneckling hat einen fleckigen Hut, rot gefleckte Lamellen und einen faserigen Stiel. Der Speitäubling hat einen gleichmäßig roten Hut, ungefleckte weiße Lamellen und einen Stiel, der wie Kreide bricht.
  entoloma-sinuatum: Der Purpurschneckling hat weinrote Flecken, weiße Sporen und kaum Geruch. Der Riesenrötling hat keine roten Flecken, reif gleichmäßig lachsrosa Lamellen, rosa Sporen und Mehlgeruch.
