- file: morchella-elata-1.jpg
  author: czech_mushrooms
  licence: CC0
  licenceUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Morchella_elata_two.jpg
  creditConfirmed: false
- file: morchella-elata-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Morchella_elata_Spitzmorchel_Morchella_conica.jpg
  creditConfirmed: false
