- file: cerioporus-squamosus-1.jpg
  author: George Chernilevsky
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Polyporus_squamosus_2013_G1.jpg
  creditConfirmed: false
- file: cerioporus-squamosus-2.jpg
  author: George Chernilevsky
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Polyporus_squamosus_2010_G4.jpg
  creditConfirmed: false
