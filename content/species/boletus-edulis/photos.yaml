- file: boletus-edulis-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:(Gemeine_Steinpilz)_Boletus_edulis.jpg
  creditConfirmed: true
- file: boletus-edulis-2.jpg
  author: Tocekas
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_edulis1.jpg
  creditConfirmed: true
- file: boletus-edulis-3.jpg
  author: ReddishClover
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_edulis_IT.jpg
  creditConfirmed: true
