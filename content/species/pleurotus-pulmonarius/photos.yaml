- file: pleurotus-pulmonarius-1.jpg
  author: wearethechampignons
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pleurotus_pulmonarius_133642508.jpg
  creditConfirmed: false
