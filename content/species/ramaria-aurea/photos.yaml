- file: ramaria-aurea-1.jpg
  author: Böhringer Friedrich (cropped by Ak ccm)
  licence: CC BY-SA 2.5
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2012-09-03_Ramaria_aurea_crop.jpg
  creditConfirmed: true
