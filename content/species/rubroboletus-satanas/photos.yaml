- file: rubroboletus-satanas-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Satans-R%C3%B6hrling_Boletus_satanas.jpg
  creditConfirmed: true
- file: rubroboletus-satanas-2.jpg
  author: Archenzo
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_satanas.JPG
  creditConfirmed: true
- file: rubroboletus-satanas-3.jpg
  author: Irene Andersson
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:1999-09-20_Boletus_satanas_Lenz_60561.jpg
  creditConfirmed: true
