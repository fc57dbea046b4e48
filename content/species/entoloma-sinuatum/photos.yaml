- file: entoloma-sinuatum-1.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Entoloma_sinuatum_573398400.jpg
  creditConfirmed: true
- file: entoloma-sinuatum-2.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Entoloma_sinuatum_573398401.jpg
  creditConfirmed: true
- file: entoloma-sinuatum-3.jpg
  author: Gerhard Koller
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Entoloma_sinuatum_40542.jpg
  creditConfirmed: true
