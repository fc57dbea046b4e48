- file: sparassis-crispa-1.jpg
  author: Henk Monster
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:A_huge_(some_40_cm%5E)_Sparassis_crispa_(Wood_Cauliflower,_D%3D_Krause_Gluck_or_Fette_Henne,_F%3D_Sparassis_cr%C3%A9pu_Syn._chou-fleur,_NL%3D_Grote_sponszwam)_white_spores_and_causes_white_rot,_compared_to_the_little_mushroom_left_-_panoramio.jpg
  creditConfirmed: true
- file: sparassis-crispa-2.jpg
  author: Henk Monster
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:A_young_Sparassis_crispa_(Wood_Cauliflower,_D%3D_Krause_Gluck_or_Fette_Henne,_F%3D_Sparassis_cr%C3%A9pu_Syn._chou-fleur,_NL%3D_Grote_sponszwam)_white_spores_and_causes_white_rot,_at_the_foot_of_a_firtree_at_Warnsborn_forest_-_panoramio.jpg
  creditConfirmed: true
