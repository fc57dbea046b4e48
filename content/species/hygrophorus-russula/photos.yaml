- file: hygrophorus-russula-1.jpg
  author: Jean.claude
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrophorus_russula_(Moselle,_France).jpg
  creditConfirmed: true
- file: hygrophorus-russula-2.jpg
  author: Matt Sherman
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-10-09_Hygrophorus_russula_(Schaeff.)_Kauffman_175022.jpg
  creditConfirmed: true
