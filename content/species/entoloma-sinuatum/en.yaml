description: A large, firm, pale mushroom whose yellowish gills ripen salmon pink. It is behind many severe stomach poisonings in southern and central Europe.
features:
  cap: 6–20 cm, ivory to grey-ochre, finely silky, with a blunt bump and a wavy margin.
  gills: Notched and fairly widely spaced; pale yellow, then salmon pink.
  stem: 5–15 cm, white and stout, often swollen at the base, without ring or bag.
  sporePrint: Salmon pink to brownish pink.
  flesh: White and firm, unchanging. Smells of flour, later rancid.
habitat: In open oak and beech woods and parks on clay or lime-rich soil; occasionally as early as spring.
toxicity:
  effect: An unidentified toxin causes violent vomiting, diarrhoea and headache that can last for days. The fluid loss can endanger the lives of children and frail people.
  onset: Usually after 30 minutes to 4 hours.
lookAlikes:
  lepista-nuda: Both drop pinkish spores. The livid pinkgill has yellowish to salmon gills, a white stem and a floury smell; a faded wood blewit keeps some lilac in gills and stem and smells perfumed.
