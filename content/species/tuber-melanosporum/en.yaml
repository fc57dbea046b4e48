description: A winter-ripening truffle whose black flesh is laced with fine white veins. Its mycelium suppresses plants, leaving a scorched-looking circle around the host tree.
features:
  cap: A tuber 2–9 cm across, reddish black to black, with small angular warts.
  gills: None; the solid interior is violet-black with thin white veins that redden slightly in air.
  stem: None, and no root-like cords.
  sporePrint: No print; the spores are blackish brown.
  flesh: Firm and never powdery; intense earthy, musky smell.
habitat: Underground in stony, sunny limestone soil with downy oak, holm oak and hazel in France, Spain and Italy.
lookAlikes:
  scleroderma-citrinum: The common earthball is also black with pale veins inside, but has a thick yellowish rind, basal cords and a rubbery smell. The Périgord truffle has a thin, black, warty skin and no cords.
