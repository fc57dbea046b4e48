description: A rosette of many small grey-brown fronds, like a ruffled hen at the foot of an old oak. It returns to the same tree for years.
features:
  cap: A clump 20–50 cm across, of spoon-shaped fronds each 2–7 cm wide, grey-brown and radially streaked.
  gills: Small white pores running down the branches; they do not blacken.
  stem: A thick white base that branches repeatedly.
  sporePrint: White.
  flesh: White and fibrous, unchanging; smells yeasty, and sour when old.
habitat: At the base of old living oaks and their stumps, less often with sweet chestnut, beech or maple.
lookAlikes:
  meripilus-giganteus: The giant polypore has much broader fans, and its pores turn black where handled. Hen-of-the-woods has small fronds and pores that stay pale.
