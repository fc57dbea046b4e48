- file: fistulina-hepatica-1.jpg
  author: Jiří Berkovec
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Fistulina_hepatica.JPG
  creditConfirmed: true
- file: fistulina-hepatica-2.jpg
  author: Dan Molter (shroomydan) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2010-06-26_Fistulina_hepatica_47685.jpg
  creditConfirmed: true
