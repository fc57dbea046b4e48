- file: imleria-badia-1.jpg
  author: Karelj
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:H%C5%99ib_hn%C4%9Bd%C3%BD_1.jpg
  creditConfirmed: true
