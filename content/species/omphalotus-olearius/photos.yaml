- file: omphalotus-olearius-1.jpg
  author: Antonio Abbatiello
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Omphalotus_olearius.JPG
  creditConfirmed: true
- file: omphalotus-olearius-2.jpg
  author: Papypierre1
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Champignon_de_l%27olivier.jpg
  creditConfirmed: true
