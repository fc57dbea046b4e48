- file: gyromitra-esculenta-1.jpg
  author: Lukas Large
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lukas_Large_-_Gyromitra_esculenta_(53590247585).jpg
  creditConfirmed: true
- file: gyromitra-esculenta-2.jpg
  author: Lukas Large
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lukas_Large_-_Gyromitra_esculenta_(53590233600).jpg
  creditConfirmed: true
