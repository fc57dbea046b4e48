- file: verpa-bohemica-1.jpg
  author: Jason Hollinger
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Verpa_bohemica1.jpg
  creditConfirmed: true
- file: verpa-bohemica-2.jpg
  author: Jason Hollinger
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Verpa-bohemica-Xsection.jpg
  creditConfirmed: true
