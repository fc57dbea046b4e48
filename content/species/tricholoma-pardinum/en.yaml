description: A heavy grey knight with a scaly cap and a floury smell. It is a leading cause of poisoning in the Alps and the Jura, where it is taken for other grey knights.
features:
  cap: 5–15 cm, silvery with rings of broad, darker grey scales, dry.
  gills: Whitish to cream, broad and notched, often weeping droplets when young.
  stem: 4–12 cm, thick, solid and club-shaped, whitish, browning at the base. No ring.
  sporePrint: White.
  flesh: Whitish, thick and firm. Smells of flour.
habitat: With beech and fir on limestone, mainly in hills and mountains.
toxicity:
  effect: An unidentified toxin causes violent vomiting, cramps and diarrhoea for up to several days, often needing hospital care.
  onset: Usually after 15 minutes to 2 hours.
lookAlikes:
  tricholoma-terreum: The tiger knight is heavy, with coarse scales, a thick, solid stem and a floury smell. The grey knight is slight and fragile, with a felted cap, greyish gills and almost no smell.
  tricholoma-portentosum: Both smell of flour. The tiger knight has a dry, scaly cap; the charbonnier has a smooth, greasy cap with fine black streaks and a yellow tinge on stem and gills.
