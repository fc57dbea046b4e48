- file: amanita-bisporigera-1.jpg
  author: Dan Molter (shroomydan)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_bisporigera_17932.jpg
  creditConfirmed: true
- file: amanita-bisporigera-2.jpg
  author: Eli T. (mythical_mold)
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_bisporigera_destroying_angel_skirt.jpg
  creditConfirmed: true
