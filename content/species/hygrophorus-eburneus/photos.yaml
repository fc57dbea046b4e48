- file: hygrophorus-eburneus-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Elfenbeinschneckling_Hygrophorus_eburneus.jpg
  creditConfirmed: true
- file: hygrophorus-eburneus-2.jpg
  author: Ron Pastorino
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_eburneus-pastorino.JPG
  creditConfirmed: true
