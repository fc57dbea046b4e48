description: Ein harter, braunschuppiger Ritterling mit gestiefeltem Stiel und durchdringend würzigem Geruch. In Europa wächst er vor allem in alten nordischen Kiefernwäldern; weltweit geht er zurück.
features:
  cap: 6–20 cm, auf cremefarbenem Grund anliegend braun faserschuppig; Rand lange eingerollt.
  gills: Weiß bis creme, gedrängt und ausgebuchtet, im Alter braunfleckig.
  stem: 7–15 cm, hart und tief eingesenkt, über dem wolligen Ring weiß, darunter braun gebändert. Ohne Knolle und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, dicht und faserig. Riecht stark nach Zimt und Obst.
habitat: In trockenen, flechtenreichen Kiefernwäldern auf magerem Sandboden; in Mitteleuropa sehr selten.
lookAlikes:
  tricholoma-pardinum: Der Matsutake hat braune Schuppen, einen Ring und würzigen Geruch. Der Tigerritterling hat graue Schuppen, einen ringlosen Stiel und Mehlgeruch.
  amanita-pantherina: Der Matsutake hat festsitzende Faserschuppen, ausgebuchtete Lamellen und eine verjüngte Basis. Der Pantherpilz hat abwischbare weiße Flocken, freie Lamellen und eine gerandete Knolle.
