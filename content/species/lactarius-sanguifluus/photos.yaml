- file: lactarius-sanguifluus-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Weinroter_Kiefern-Reizker_Lactarius_sanguifluus.jpg
  creditConfirmed: true
- file: lactarius-sanguifluus-2.jpg
  author: Irene Andersson
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lactarius_sanguifluus_64507.jpg
  creditConfirmed: true
