- file: pholiotina-rugosa-2.jpg
  author: Nathan Wilson (nathan) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Conocybe_filaris_10151.jpg
  creditConfirmed: true
