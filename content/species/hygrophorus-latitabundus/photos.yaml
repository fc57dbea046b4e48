- file: hygrophorus-latitabundus-1.jpg
  author: Paffka
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_latitabundus1.JPG
  creditConfirmed: true
- file: hygrophorus-latitabundus-2.jpg
  author: Pau Cabot
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_latitabundus.JPG
  creditConfirmed: true
