- file: amanita-pantherina-2.jpg
  author: George Chernilevsky
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_pantherina_2013_G1.jpg
  creditConfirmed: true
- file: amanita-pantherina-1.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_pantherina_342115529.jpg
  creditConfirmed: true
- file: amanita-pantherina-3.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_pantherina_342115533.jpg
  creditConfirmed: true
