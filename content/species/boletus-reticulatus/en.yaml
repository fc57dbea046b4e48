description: The earliest of the ceps, with a dry, suede-like cap that cracks in hot weather. Its net usually covers the whole stem.
features:
  cap: 7–20 cm, evenly pale brown, matt and finely felty, often cracked.
  gills: Fine pores, white, later greenish yellow; no blue bruising.
  stem: 7–18 cm, pale brown, with a raised whitish to brownish net down to the base.
  sporePrint: Olive brown.
  flesh: White, also under the cap skin, unchanging and soon soft; mild smell.
habitat: Warm, light oak and beech woods, wood edges and old parks.
lookAlikes:
  tylopilus-felleus: The bitter bolete's net is darker than its stem, and its pores turn pink. The summer cep's net is usually paler than its stem, and its pores turn greenish yellow.
  rubroboletus-satanas: Satan's bolete has red on its pores and stem, and flesh that turns blue. The summer cep can be almost as pale on top, but has no red and never turns blue.
  boletus-edulis: The summer cep has a dry, felty cap and a net down the whole stem. The cep has a greasy cap with a whitish rim and a net mainly near the top.
