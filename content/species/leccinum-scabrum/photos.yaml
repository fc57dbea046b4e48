- file: leccinum-scabrum-1.jpg
  author: vesna maric (kalipso) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2007-10-13_Leccinum_scabrum_(Bull.)_Gray_12300_crop.jpg
  creditConfirmed: true
- file: leccinum-scabrum-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Birken-R%C3%B6hrling_Leccinum_scabrum.JPG
  creditConfirmed: true
- file: leccinum-scabrum-3.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Leccinum_scabrum_JPG7.jpg
  creditConfirmed: true
