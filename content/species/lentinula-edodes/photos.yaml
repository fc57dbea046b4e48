- file: lentinula-edodes-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Shiitake_Lentinula_edodes.jpg
  creditConfirmed: false
