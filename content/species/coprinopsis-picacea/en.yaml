description: A tall inkcap whose white veil breaks into patches over a near-black cap. It usually stands alone among fallen beech leaves.
features:
  cap: 3–8 cm, oval then bell-shaped; white at first, then glossy dark brown with felty white patches.
  gills: Crowded and free; white, then pinkish grey, finally black and dissolving.
  stem: 10–25 cm, white, hollow and finely woolly, with a slight bulb and no ring.
  sporePrint: Black.
  flesh: Thin and watery. Smells of tar or mothballs.
habitat: In beech and oak woods on lime-rich soil, sometimes on woodchip.
toxicity:
  effect: Can cause nausea, vomiting and diarrhoea. The toxin has not been identified.
  onset: Poorly documented; stomach symptoms are to be expected within a few hours.
lookAlikes:
  coprinus-comatus: The magpie inkcap has white patches that rub off a dark cap, no ring and a tarry smell. The shaggy inkcap is white beneath its fixed, upturned scales and has a loose ring.
