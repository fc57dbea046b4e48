description: A hard, scaly ball like a potato lying on the ground. Its inside darkens to purple-black while it is still young and firm.
features:
  cap: A ball 3–10 cm across, with a thick, leathery ochre-yellow rind cracked into coarse scales.
  gills: None; the interior is briefly whitish, soon purple-black with fine pale veins, and finally powdery.
  stem: None; attached by a tuft of root-like cords.
  sporePrint: Spore mass purple-black to dark olive brown.
  flesh: The rind is 2–5 mm thick and often flushes pink when cut; sharp, metallic or rubbery smell.
habitat: On acid, sandy or peaty soil in woods and heaths, especially on banks and beside paths.
toxicity:
  effect: Unidentified toxins cause vomiting, stomach pain and fainting, and sometimes temporary disturbance or loss of vision.
  onset: From 30 minutes to 3 hours.
lookAlikes: {}
