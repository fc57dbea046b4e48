- file: inonotus-obliquus-1.jpg
  author: Björn S...
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chaga_Mushroom_-_Inonotus_obliquus_(30222675437).jpg
  creditConfirmed: true
- file: inonotus-obliquus-2.jpg
  author: JBouchez
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chaga_(Inonotus_obliquus)_de_4,2_kg.jpg
  creditConfirmed: true
