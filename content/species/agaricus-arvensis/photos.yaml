- file: agaricus-arvensis-1.jpg
  author: Luridiformis (Frank Gardiner)
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:A._arvensis_showing_cogwheel.jpg
  creditConfirmed: true
