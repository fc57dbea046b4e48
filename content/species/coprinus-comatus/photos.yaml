- file: coprinus-comatus-1.jpg
  author: Raphaël Blo.
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Coprinus_comatus_(1).JPG
  creditConfirmed: true
- file: coprinus-comatus-2.jpg
  author: Lukas from London, England
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Coprinus_comatus_(49264153071).jpg
  creditConfirmed: true
