- file: cantharellus-formosus-1.jpg
  author: Sava Krstic
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2004-10-24_Cantharellus_formosus_Corner_133063.jpg
  creditConfirmed: false
