- file: hygrophorus-marzuolus-1.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_marzuolus_485550048.jpg
  creditConfirmed: true
- file: hygrophorus-marzuolus-2.jpg
  author: Matej Frančeškin
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_marzuolus_485550068.jpg
  creditConfirmed: true
