- file: amanita-citrina-1.jpg
  author: George Chernilevsky
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_citrina_2010_G1.jpg
  creditConfirmed: true
