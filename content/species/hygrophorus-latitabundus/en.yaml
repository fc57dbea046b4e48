description: A heavy, grey-brown woodwax coated in thick slime. It is well known in Catalonia but rare and threatened in much of central Europe.
features:
  cap: 5–15 cm, grey-brown to olive-brown, darker on the broad central bump, very slimy.
  gills: White to cream, thick, waxy and widely spaced, running slightly down the stem.
  stem: 5–12 cm, thick and spindle-shaped; white and flaky at the top, slimy with brownish bands below.
  sporePrint: White.
  flesh: White and firm, unchanging. Faintly aromatic smell.
habitat: In grassy pine woods on limestone, often in groups.
lookAlikes:
  tricholoma-pardinum: The ebony woodwax has a smooth, slimy cap and stem and widely spaced gills running down the stem. The tiger knight is dry and scaly, with notched gills and a floury smell.
  amanita-phalloides: The ebony woodwax has thick gills joined to a slimy stem that narrows at the base. An olive-brown death cap has free, crowded gills, a skirt-like ring and a bagged bulb.
