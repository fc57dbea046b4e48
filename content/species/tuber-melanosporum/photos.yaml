- file: tuber-melanosporum-1.jpg
  author: sgillies
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Diamant_noir_Tuber_melanosporum.jpg
  creditConfirmed: true
