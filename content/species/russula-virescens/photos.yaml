- file: russula-virescens-1.jpg
  author: Björn Sothmann
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Green-cracking_Russula_-_Russula_virescens_(37432136886).jpg
  creditConfirmed: true
- file: russula-virescens-2.jpg
  author: Paffka
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Russula_virescens3.JPG
  creditConfirmed: true
- file: russula-virescens-3.jpg
  author: Lukas Large
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lukas_Large_-_Russula_virescens_(53128534256).jpg
  creditConfirmed: true
