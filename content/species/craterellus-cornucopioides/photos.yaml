- file: craterellus-cornucopioides-1.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Craterellus_cornucopioides_JPG1.jpg
  creditConfirmed: true
- file: craterellus-cornucopioides-2.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:0_Craterellus_cornucopioides_-_Trompette_de_la_mort_(1).JPG
  creditConfirmed: true
