- file: laetiporus-sulphureus-1.jpg
  author: George Chernilevsky
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Laetiporus_sulphureus_2023_G1.jpg
  creditConfirmed: true
