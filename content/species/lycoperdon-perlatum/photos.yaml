- file: lycoperdon-perlatum-1.jpg
  author: Daniel Ullrich (Threedots)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Single_lycoperdon_perlatum.jpg
  creditConfirmed: true
