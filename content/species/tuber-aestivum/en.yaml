description: A black, coarsely warted truffle with hazel-brown marbling, lying just under the soil. Wild truffles are protected in Germany, and collecting them needs a permit in Italy.
features:
  cap: A tuber 2–9 cm across, brown-black, covered in large pyramidal warts.
  gills: None; the solid interior is beige to hazel brown with a maze of white veins.
  stem: None, and no root-like cords.
  sporePrint: No print; the spores are yellow-brown to dark brown.
  flesh: Hard and never powdery; smells of hazelnuts and malt when ripe.
habitat: Underground in well-drained, lime-rich soil with oak, hazel, hornbeam and beech.
lookAlikes:
  scleroderma-citrinum: The common earthball has a thick yellowish rind, basal cords and a purple-black interior that turns to powder. The summer truffle has black warts and a solid, hazel-brown marbled interior.
