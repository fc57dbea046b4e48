description: A stout, bitter bolete with a clay-grey cap, yellow pores and a carmine stem. It shows that a bolete without red pores can still be poisonous.
features:
  cap: 6–15 cm, dry and velvety, pale grey to clay or olive buff, with an inrolled edge.
  gills: Fine lemon-yellow pores, later olive, bruising blue-green.
  stem: 5–15 cm, yellow at the top and carmine below, with a distinct net. The red can fade with age.
  sporePrint: Olive brown.
  flesh: Whitish to pale yellow, turning light blue when cut; faint sour smell.
habitat: On poor, acid soil with spruce, fir and beech, mainly in hills and mountains.
toxicity:
  effect: Causes stomach pain, vomiting and diarrhoea, above all when raw and possibly also when cooked.
  onset: Usually within a few hours.
lookAlikes:
  boletus-edulis: The bitter beech bolete has a greyish cap, red on the stem, and pores and flesh that turn blue. The cep has a brown cap and no red on the stem, and never turns blue.
  imleria-badia: Both have yellow pores that bruise blue. The bitter beech bolete has a pale cap and a red, netted stem; the bay bolete has a dark brown cap and a brown stem without a net.
  neoboletus-erythropus: The bitter beech bolete has a pale cap, yellow pores and a netted stem. The scarletina bolete has a dark brown cap, red pores and a dotted stem.
  rubroboletus-satanas: The bitter beech bolete keeps yellow pores and grows on acid soil. Satan's bolete soon has red pores and grows on lime. Both are poisonous.
