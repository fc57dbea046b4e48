- file: morchella-esculenta-1.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-04-30_Morchella_esculenta.jpg
  creditConfirmed: true
- file: morchella-esculenta-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Speise-Morchel_Morchella_esculenta.jpg
  creditConfirmed: true
- file: morchella-esculenta-3.jpg
  author: Bernd Haynold
  licence: CC BY-SA 2.5
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Morchella_esculenta_300405.jpg
  creditConfirmed: true
