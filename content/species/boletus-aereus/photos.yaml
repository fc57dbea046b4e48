- file: boletus-aereus-1.jpg
  author: Aereus646
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_aereus_(neigro).jpg
  creditConfirmed: true
- file: boletus-aereus-2.jpg
  author: Emiliano Burzagli
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Aereus.JPG
  creditConfirmed: true
