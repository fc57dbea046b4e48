description: A tawny-orange webcap with a pointed cap that destroys the kidneys. It grows in the same moss as chanterelles and ends up in baskets among them.
features:
  cap: 3–8 cm, tawny orange to reddish brown, dry and finely felted; conical, later spreading with a pointed centre.
  gills: Thick, broad and widely spaced, ochre-orange then rust brown.
  stem: 5–12 cm, coloured like the cap, with yellowish zigzag bands. A cobweb veil when young, but no ring.
  sporePrint: Rust brown.
  flesh: Pale ochre to orange-brown. Faint smell of radish.
habitat: On wet, acid soil under spruce and pine, among bog moss and bilberry.
toxicity:
  effect: Orellanine causes kidney failure that can be fatal or need lifelong dialysis or a transplant. Cooking and drying do not destroy it.
  onset: 'Very late: nausea may start after a day or so, but thirst, back pain and kidney failure take 2 days to 3 weeks. Call emergency services without waiting for symptoms.'
lookAlikes:
  cortinarius-orellanus: The deadly webcap has a pointed cap and a yellow-banded stem and favours wet conifer woods. The fool's webcap has a blunter cap and an unbanded stem and favours warm broadleaf woods. Both destroy the kidneys.
  armillaria-mellea: The deadly webcap grows from soil and has rusty gills, rust-brown spores and yellowish bands instead of a ring. Honey fungus grows in tufts from wood, which may be buried, and has a thick ring and whitish spores.
  boletus-edulis: The deadly webcap has rusty gills and a slim, tawny stem. The cep has sponge-like pores, never gills, and a fat, netted stem. People who went by the brown cap alone have lost their kidneys.
  psilocybe-semilanceata: The deadly webcap is fleshy and dry, with rusty gills and spores, and grows with conifers. The liberty cap is tiny and sticky when moist, with purple-black gills, and grows in grassland. Both are poisonous, and the webcap can kill.
