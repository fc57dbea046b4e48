- file: lactarius-indigo-2.jpg
  author: Bernard Dupont
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Indigo_Milk_Cap_(Lactarius_indigo)_(52381890978).jpg
  creditConfirmed: true
