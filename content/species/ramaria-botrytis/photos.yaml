- file: ramaria-botrytis-1.jpg
  author: Jason Hollinger (cropped by Ak ccm)
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2010-09-17_Ramaria_botrytis_crop.jpg
  creditConfirmed: true
- file: ramaria-botrytis-2.jpg
  author: John Kirkpatrick (natashadak)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ramaria_botrytis_299869.jpg
  creditConfirmed: true
