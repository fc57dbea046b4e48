- file: russula-brevipes-1.jpg
  author: The High Fin Sperm Whale
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Russula_brevipes.JPG
  creditConfirmed: false
