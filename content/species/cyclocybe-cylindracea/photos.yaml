- file: cyclocybe-cylindracea-1.jpg
  author: Ramiro Barreiro
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agrocybe_aegerita.jpg
  creditConfirmed: true
- file: cyclocybe-cylindracea-2.jpg
  author: Maandh123
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Een_afbeelding_van_een_groep_populierleemhoeden%2C_aangetroffen_op_dood_hout_van_een_populier_in_natuurgebied_bourgoyen-ossenmeersen_(Oost-Vlaanderen)_(2022).jpg
  creditConfirmed: true
- file: cyclocybe-cylindracea-3.jpg
  author: gailhampshire
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Poplar_Fieldcap_(Cyclocybe_cylindracea)_(35207347644).jpg
  creditConfirmed: true
