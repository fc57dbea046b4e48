description: A smooth, pale truffle with a penetrating smell of garlic and cheese. It lies deep in the soil and is found with trained dogs, under local licensing rules. The similar Choiromyces meandriformis can cause stomach poisoning.
features:
  cap: A lobed tuber 2–12 cm across, smooth, pale ochre, sometimes with a greenish cast.
  gills: None; the solid interior is cream to pinkish brown with very fine white veins.
  stem: None, and no root-like cords.
  sporePrint: No print; the spores are pale yellow-brown.
  flesh: Firm and slightly soapy to the touch; very strong garlicky smell.
habitat: Underground in moist, chalky marl along streams and valley floors, mainly in Italy, Istria and the Balkans.
lookAlikes:
  scleroderma-citrinum: The common earthball has a scaly rind, a blackening interior and a rubbery smell, and sits on the surface. The white truffle is smooth, pale and marbled inside, smells of garlic and lies buried.
