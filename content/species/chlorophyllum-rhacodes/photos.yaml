- file: chlorophyllum-rhacodes-1.jpg
  author: S. Rae
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chlorophyllum_rhacodes_-_Flickr_-_S._rae.jpg
  creditConfirmed: false
- file: chlorophyllum-rhacodes-2.jpg
  author: Lukas Large
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chlorophyllum_rhacodes_-_Shaggy_Parasol_(51524909573).jpg
  creditConfirmed: false
