- file: coprinopsis-picacea-1.jpg
  author: Muck
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Coprinopsis_picacea_(Specht-Tintling).jpg
  creditConfirmed: true
- file: coprinopsis-picacea-2.jpg
  author: Lukas Large from Stourbridge, United Kingdom
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Coprinopsis_picacea_(Magpie_Inkcap)_(50476263012).jpg
  creditConfirmed: true
