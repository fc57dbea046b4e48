- file: amanita-verna-1.jpg
  author: Sinisa Radic
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_verna_2.jpg
  creditConfirmed: true
