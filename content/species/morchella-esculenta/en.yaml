description: A spring fungus with a honeycomb head on a pale stem. Cut lengthwise, it shows one hollow chamber from tip to base.
features:
  cap: 4–12 cm tall, round to egg-shaped, honey yellow to grey-brown; its lower edge is fused to the stem.
  gills: None; spores form in deep, irregular pits separated by pale ridges.
  stem: 3–9 cm, cream, finely granular and hollow, swollen and furrowed at the base.
  sporePrint: Cream to ochre yellow.
  flesh: Thin, waxy and brittle, whitish; earthy smell.
habitat: On lime-rich soil in riverside woods with ash and elm, and in old orchards.
toxicity:
  effect: Raw or undercooked morels cause severe vomiting and diarrhoea, and deaths are on record. Even cooked, large amounts can cause dizziness, tremor and unsteadiness, and stomach upset is reported with alcohol. The toxins are unknown.
  onset: Stomach symptoms usually within 5 hours, often in the first; nervous symptoms after about 12 hours.
lookAlikes:
  gyromitra-esculenta: The false morel has a red-brown cap folded like a brain and is chambered inside. The common morel has a honeycomb of pits and one continuous hollow.
  verpa-bohemica: The cap of the wrinkled thimble morel hangs free from the very top of a stem stuffed with cottony fibres. The common morel's pitted cap is fused to an empty stem along its lower edge.
