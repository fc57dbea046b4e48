- file: paxillus-involutus-1.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kahler-Krempling-Paxillus-involutus.jpg
  creditConfirmed: true
- file: paxillus-involutus-2.jpg
  author: DidierFy
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Paxillus_involutus_10.2025_(6).jpg
  creditConfirmed: true
- file: paxillus-involutus-3.jpg
  author: Lutz Blohm
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2021-11-14_Paxillus_involutus_(Flickr_51690952401).jpg
  creditConfirmed: true
